import { createHash } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { Sender } from 'ws';

const HANDSHAKE_GUID = '258EAFA5-E914-47DA-95CA-C5AB0DC85B11';
const [TEXT, BINARY, PING, PONG] = [1, 2, 9, 10];

/** The header of the masked frame at the start of `bytes`, once it is all there. */
function readHeader(bytes) {
  const short = bytes[1] & 0x7f;
  const maskAt = { 126: 4, 127: 10 }[short] ?? 2;
  if (bytes.length < maskAt + 4) return undefined;
  const length =
    { 4: () => bytes.readUInt16BE(2), 10: () => bytes.readUIntBE(4, 6) }[maskAt]?.() ?? short;
  return {
    final: bytes[0] >= 0x80,
    opcode: bytes[0] & 0x0f,
    mask: bytes.subarray(maskAt, maskAt + 4),
    start: maskAt + 4,
    length,
  };
}

/**
 * The WebSocket end of pveproxy, with its faults, which a library would smooth over: a fragmented
 * or oversized frame ends the link, so does a ping before version 6, and no close frame is sent.
 * The link emits 'data' and 'close', and has `send` and `end`.
 */
export function acceptWebSocket({ headers }, socket, pve) {
  const link = new EventEmitter();
  const protocol = headers['sec-websocket-protocol'];
  const largestFrame = pve >= 8 ? 131_072 : 65_536;
  let unread = Buffer.alloc(0);

  const sendFrame = (opcode, payload) =>
    socket.writable && socket.write(Buffer.concat(Sender.frame(payload, { fin: true, opcode })));
  link.send = (bytes) => sendFrame(BINARY, Buffer.from(bytes));
  link.end = () => socket.destroySoon();

  socket.setNoDelay(true);
  socket.on('end', link.end).on('close', () => link.emit('close'));
  socket.on('data', (chunk) => {
    unread = Buffer.concat([unread, chunk]);
    for (let header; socket.writable && (header = readHeader(unread));) {
      const { final, opcode, mask, start, length } = header;
      const understood = opcode === TEXT || opcode === BINARY || (opcode === PING && pve >= 6);
      if (!final || !understood || length > largestFrame) return link.end();
      if (unread.length < start + length) return undefined;
      const payload = unread
        .subarray(start, start + length)
        .map((byte, index) => byte ^ mask[index % 4]);
      unread = unread.subarray(start + length);
      if (opcode === PING) sendFrame(PONG, payload);
      else link.emit('data', payload);
    }
    return undefined;
  });

  if (socket.destroyed) process.nextTick(() => link.emit('close'));
  if (!protocol && pve < 6) socket.destroy();
  const accept = createHash('sha1')
    .update(headers['sec-websocket-key'] + HANDSHAKE_GUID)
    .digest('base64');
  const lines = [
    'HTTP/1.1 101 Switching Protocols',
    'upgrade: websocket',
    'connection: upgrade',
    `sec-websocket-accept: ${accept}`,
  ];
  if (protocol) lines.push(`sec-websocket-protocol: ${protocol}`);
  socket.write(`${lines.join('\r\n')}\r\n\r\n`);
  return link;
}
