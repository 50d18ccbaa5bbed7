const IN_TRANSIT_MS = 2;

/** A terminal as it is seen through `ssh -t`, which can lose what a program prints as it exits. */
export function overSsh(terminal) {
  let exited = false;
  terminal.onExit(() => (exited = true));
  return {
    onData: (listener) =>
      terminal.onData((bytes) => setTimeout(() => exited || listener(bytes), IN_TRANSIT_MS)),
    onExit: (listener) => terminal.onExit(listener),
    write: (bytes) => terminal.write(bytes),
    resize: (cols, rows) => terminal.resize(cols, rows),
    kill: (signal) => terminal.kill(signal),
  };
}
