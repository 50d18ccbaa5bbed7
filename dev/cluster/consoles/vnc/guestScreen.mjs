import { nowSeconds } from '../../units.mjs';
import { guestTerminal, hostNameOf } from '../guestTerminals.mjs';
import { createTextScreen } from './textScreen.mjs';

const BOOT_LOG = [
  ['Finished', 'systemd-remount-fs.service', 'Remount Root File System'],
  ['Started', 'systemd-journald.service', 'Journal Service'],
  ['Mounted', 'boot-efi.mount', '/boot/efi'],
  ['Reached target', 'local-fs.target', 'Local File Systems'],
  ['Finished', 'apparmor.service', 'Load AppArmor profiles'],
  ['Reached target', 'sysinit.target', 'System Initialization'],
  ['Started', 'logrotate.timer', 'Daily rotation of log files'],
  ['Started', 'dbus.service', 'D-Bus System Message Bus'],
  ['Started', 'qemu-guest-agent.service', 'QEMU Guest Agent'],
  ['Finished', 'networking.service', 'Raise network interfaces'],
  ['Reached target', 'network.target', 'Network'],
  ['Started', 'ssh.service', 'OpenBSD Secure Shell server'],
  ['Started', 'getty@tty1.service', 'Getty on tty1'],
  ['Reached target', 'multi-user.target', 'Multi-User System'],
].map(([deed, unit, name]) => `[\x1b[32m  OK  \x1b[0m] ${deed} \x1b[1m${unit}\x1b[0m - ${name}.`);

/** A guest's monitor, which lasts as long as the login that it shows. */
export function guestScreen(world, guest, password) {
  const terminal = guestTerminal(world, guest, password);
  const greeting = ['', `Debian GNU/Linux 13 ${hostNameOf(guest)} tty1`, '', ''];
  terminal.screen ??= createTextScreen(terminal, {
    banner: [...(guest.type === 'qemu' ? BOOT_LOG : []), ...greeting].join('\r\n'),
    isHalted: () => guest.status !== 'running',
    onCtrlAltDel() {
      if (guest.status !== 'running') return;
      guest.bootedAt = nowSeconds();
      terminal.kill('SIGHUP');
    },
  });
  return terminal.screen;
}
