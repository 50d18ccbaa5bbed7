import { startMachineTerminal } from './machines.mjs';

// What dtach and qm write before anything of the guest's.
const GREETINGS = {
  lxc: '\x1b[H\x1b[J',
  qemu: 'starting serial terminal on interface serial0\r\n',
};

export const hostNameOf = (guest) => guest.name.replace(/[^\w-]/g, '');

/** The login on a guest's console. It outlives its viewers, but not a restart. */
export function guestTerminal(world, guest, password) {
  if (guest.terminal?.bootedAt !== guest.bootedAt) {
    guest.terminal?.kill('SIGHUP');
    const terminal = startMachineTerminal(world, { host: hostNameOf(guest), password });
    guest.terminal = Object.assign(terminal, { bootedAt: guest.bootedAt });
    terminal.onExit(() => guest.terminal === terminal && delete guest.terminal);
    world.onStop(() => guest.terminal?.kill('SIGHUP'));
  }
  return guest.terminal;
}

/** A later viewer sees nothing until the guest writes. */
export function attachToGuest(world, guest, password) {
  const terminal = guestTerminal(world, guest, password);
  const listeners = [];
  return {
    onData(listener) {
      listener(Buffer.from(GREETINGS[guest.type]));
      listeners.push(terminal.onData(listener));
    },
    onExit: (listener) => listeners.push(terminal.onExit(listener)),
    write: (bytes) => terminal.write(bytes),
    resize: (cols, rows) => terminal.resize(cols, rows),
    kill: () => listeners.forEach((listener) => listener.dispose()),
  };
}
