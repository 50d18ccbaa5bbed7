import { z } from 'zod';
import { t } from '@/src/strings';

const problem = (name) => t(`terminal.snippets.problems.${name}`);

/** After "qm unlock " the user types only the guest's ID. */
function trimKeepingFinalSpace(text) {
  const end = text.trimEnd().length;
  return text.slice(0, text[end] === ' ' ? end + 1 : end).trimStart();
}

export const snippetFields = z.object({
  name: z.string().trim().min(1, problem('noName')).max(40, problem('longName')),
  command: z
    .string()
    .overwrite(trimKeepingFinalSpace)
    .min(1, problem('noCommand'))
    .max(2000, problem('longCommand'))
    // A line break would run it, and snippets are only ever inserted.
    .regex(/^[^\0-\x1f\x7f-\x9f]*$/, problem('oneLine')),
});

const STOCK_COMMANDS = {
  cluster: 'pvecm status',
  vms: 'qm list',
  containers: 'pct list',
  storage: 'pvesm status',
  zfs: 'zpool status',
  ceph: 'ceph -s',
  ha: 'ha-manager status',
  replication: 'pvesr status',
  temperature:
    'for f in /sys/class/hwmon/*/temp1_input; do echo "$(cat "${f%/*}/name") $(($(cat "$f") / 1000)) °C"; done',
  errors: 'journalctl -p err -b -n 50 --no-pager',
  tmux: 'tmux new-session -A -s main',
};

export const STOCK_SNIPPETS = Object.entries(STOCK_COMMANDS).map(([id, command]) => ({
  id,
  command,
  name: t(`terminal.snippets.stock.${id}`),
}));
