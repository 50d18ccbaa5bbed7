import { createInputParser } from './inputParser.mjs';

const REFUSAL_DELAY_MS = 3000;
const SHARED_FRAME_WAIT_MS = 30;

/** Speaks termproxy on a link. `startProgram` gives something shaped like a node-pty terminal. */
export function serveTermproxy(link, { world, authLine, startProgram }) {
  let greeting = Buffer.alloc(0);

  function runProgram() {
    const program = startProgram();
    let running = true;

    // A quick program's first output shares its frame with the OK.
    let unsent = Buffer.from('OK');
    const send = (bytes = Buffer.alloc(0)) => {
      if (unsent.length + bytes.length > 0) link.send(Buffer.concat([unsent, bytes]));
      unsent = Buffer.alloc(0);
    };
    setTimeout(send, SHARED_FRAME_WAIT_MS);
    program.onData(send);
    program.onExit(() => {
      running = false;
      link.end();
    });
    link.on('close', () => running && program.kill('SIGHUP'));

    return createInputParser({
      flavour: world.pve >= 6 ? 'rust' : 'perl',
      onData: (bytes) => running && program.write(bytes),
      onResize: (cols, rows) => running && program.resize(cols, rows),
      onFatal: link.end,
    });
  }

  link.on('data', function authenticate(bytes) {
    greeting = Buffer.concat([greeting, bytes]);
    const end = greeting.indexOf('\n');
    if (end < 0) return;
    link.off('data', authenticate);
    if (greeting.toString('utf8', 0, end) !== authLine) {
      world.after(REFUSAL_DELAY_MS, link.end);
      return;
    }
    const parse = runProgram();
    parse(greeting.subarray(end + 1));
    link.on('data', parse);
  });
}
