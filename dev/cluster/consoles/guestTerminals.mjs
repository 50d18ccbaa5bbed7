import { startMachineTerminal } from './machines.mjs';

/** A guest's console outlives its viewers, so a later one sees nothing until the guest writes. */
export function attachToGuest(world, guest, password) {
  if (!guest.terminal) {
    guest.terminal = startMachineTerminal(world, {
      host: guest.name.replace(/[^\w-]/g, ''),
      password,
    });
    guest.terminal.onExit(() => delete guest.terminal);
    world.onStop(() => guest.terminal?.kill('SIGHUP'));
  }
  const { terminal } = guest;
  const listeners = [];
  return {
    onData: (listener) => listeners.push(terminal.onData(listener)),
    onExit: (listener) => listeners.push(terminal.onExit(listener)),
    write: (bytes) => terminal.write(bytes),
    resize: (cols, rows) => terminal.resize(cols, rows),
    kill: () => listeners.forEach((listener) => listener.dispose()),
  };
}
