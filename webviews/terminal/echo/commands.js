// A script can turn echo off and show the shell's own prompt, byte for byte. No output gives that
// away, so a prompt is trusted in advance only after programs that are known not to do it.
const EVERYDAY_PROGRAMS = new Set(
  `cd pwd ls cat head tail less more grep find sort uniq wc cut awk sed diff stat file tree jq
  cp mv rm ln mkdir rmdir touch chmod chown tar echo true sleep clear history which man git
  date uptime hostname uname whoami id who w last free ps top htop kill lsof dmesg sensors
  df du lsblk blkid lscpu lspci lsusb mount umount findmnt smartctl lvs vgs pvs zfs zpool
  ip ss ping dig curl bridge ethtool ifreload systemctl journalctl apt dpkg docker nano vi vim
  qm pct pvecm pvesm pvesh pvesr pveum pveam pvenode pveversion pveceph ha-manager vzdump
  ceph rbd`.split(/\s+/),
);

/** Whether the next prompt after this command line is sure to be the shell's, and to echo. */
export const keepsEchoOn = (commandLine) =>
  commandLine
    .split(/[;|`(]|(?<!>)&/)
    .map((command) => /^\s*(?:sudo +)?(\S*)/.exec(command)[1])
    .every((program) => program === '' || EVERYDAY_PROGRAMS.has(program));
