import { utf8Bytes } from '@/src/domain/utf8Bytes';
import { openConsoleSocket } from './consoleSocket';
import { ProxmoxError } from './errors';
import { TIMEOUT_MS } from './transport';

// Bytes are strings of one character each here, because atob and btoa are native and loops are slow.

const FRAME_BYTES = 16 * 1024;
// With its header, exactly 1,024 bytes.
const PERL_BODY_BYTES = 1017;

export const hasTermproxy = (client) => client.since('5.1-40');

const pieces = (bytes, size) =>
  Array.from({ length: Math.ceil(bytes.length / size) }, (_, index) =>
    bytes.slice(index * size, (index + 1) * size),
  );

/** Returns the output, as base64, that shared its frame with the server's OK. */
async function readGreeting(socket) {
  let greeting = '';
  while (greeting.length < 2) {
    const chunk = await socket.read();
    if (chunk === null) break;
    greeting += atob(chunk);
  }
  if (!greeting.startsWith('OK')) throw new ProxmoxError('consoleRefused');
  return btoa(greeting.slice(2));
}

/**
 * A text console. `getSize` is asked at the last moment, by when the page has been measured.
 * Gives `{ user, read, write, resize, keepAlive, close }`; `read` is the socket's.
 */
export async function openTermproxy(client, target, getSize) {
  const { socket, grant } = await openConsoleSocket(client, target, 'termproxy', {
    serial: target.serial,
  });
  const send = (bytes) => pieces(bytes, FRAME_BYTES).forEach((frame) => socket.send(btoa(frame)));
  const resizeMessage = ({ cols, rows }) => `1:${cols}:${rows}:`;

  const size = getSize();
  send(utf8Bytes(`${grant.user}:${grant.ticket}\n`) + (size ? resizeMessage(size) : ''));
  let timeout;
  const giveUp = setTimeout(() => {
    timeout = new ProxmoxError('timeout');
    socket.close();
  }, TIMEOUT_MS);
  let unread = await readGreeting(socket)
    .catch((error) => {
      socket.close();
      throw timeout ?? error;
    })
    .finally(() => clearTimeout(giveUp));

  // The Rust termproxy can lose a header, so it gets as few as possible: one message however long.
  // The Perl one, before 6.3, dies of a long message.
  const bodiesOf = (bytes) => (client.since('6.3') ? [bytes] : pieces(bytes, PERL_BODY_BYTES));

  return {
    user: grant.user,
    write: (bytes) =>
      send(
        bodiesOf(bytes)
          .map((body) => `0:${body.length}:${body}`)
          .join(''),
      ),
    resize: (newSize) => send(resizeMessage(newSize)),
    // A WebSocket ping would kill the link on servers 4 and 5.
    keepAlive: () => send('2'),
    close: socket.close,
    async read() {
      const early = unread;
      unread = '';
      return early || socket.read();
    },
  };
}
