import { joinFacts } from '@/src/domain/format';
import { t } from '@/src/strings';

const tones = {
  connecting: 'warning',
  connected: 'good',
  stalled: 'warning',
  resuming: 'warning',
  ending: 'muted',
  detached: 'muted',
  ended: 'muted',
  failed: 'danger',
};

export const shellTone = ({ status }) => tones[status];

export const shellStatus = ({ status, attached }) =>
  joinFacts(t(`shells.status.${status}`), attached && t('shells.status.resumable'));

/** The node or guest, numbered from the second tab that it has. */
export function shellTitle(shell, shells) {
  const nameOf = ({ target }) => target.name ?? target.node;
  const place = shells
    .filter((each) => nameOf(each) === nameOf(shell))
    .findIndex(({ id }) => id === shell.id);
  return place > 0 ? `${nameOf(shell)} (${place + 1})` : nameOf(shell);
}
