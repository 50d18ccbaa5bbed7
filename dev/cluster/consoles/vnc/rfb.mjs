import { createCipheriv, randomBytes } from 'node:crypto';
import { constants, deflateRawSync } from 'node:zlib';

const VERSION = 'RFB 003.008\n';
const PASSWORD_SIGN_IN = 2;
const ZLIB_ENCODING = 6;
const ZLIB_HEADER = [0x78, 0x9c];
// Red, green, blue and a spare byte: the one format that noVNC asks for.
const PIXEL_FORMAT = [32, 24, 0, 1, 0, 255, 0, 255, 0, 255, 0, 8, 16, 0, 0, 0];

const shorts = (...values) => values.flatMap((value) => [value >> 8, value & 0xff]);
const long = (value) => shorts(0, value);
const string = (text) => [...long(text.length), ...Buffer.from(text)];
const mirrored = (byte) => parseInt([...byte.toString(2).padStart(8, '0')].reverse().join(''), 2);

/** VNC's DES, with the bits of each key byte reversed. Triple DES with one key is plain DES. */
function answerTo(challenge, password) {
  const key = Buffer.from(password.padEnd(8, '\0').slice(0, 8)).map(mirrored);
  return createCipheriv('des-ede3', Buffer.concat([key, key, key]), null).update(challenge);
}

/** Each `yield` asks for that many bytes of the viewer's. */
function* converse(link, password, screen) {
  link.send(VERSION);
  yield VERSION.length;
  link.send([1, PASSWORD_SIGN_IN]);
  yield 1;
  const challenge = randomBytes(16);
  link.send(challenge);
  if (!answerTo(challenge, password).equals(yield 16)) {
    link.send([...long(1), ...string('Authentication failed')]);
    return;
  }
  link.send(long(0));
  yield 1;
  link.send([...shorts(screen.width, screen.height), ...PIXEL_FORMAT, ...string('Demo')]);

  let asked = false;
  let streamStart = ZLIB_HEADER;
  const viewer = screen.watch({ onChange: sendChanges, onEnd: link.end });
  link.on('close', viewer.leave);

  function sendChanges() {
    const bands = asked ? viewer.takeChanges() : [];
    if (bands.length === 0) return;
    asked = false;
    const rectangles = bands.flatMap(({ top, height, pixels }) => {
      const packed = deflateRawSync(pixels, { finishFlush: constants.Z_SYNC_FLUSH });
      const body = [...streamStart, ...packed];
      streamStart = [];
      const place = shorts(0, top, screen.width, height);
      return [...place, ...long(ZLIB_ENCODING), ...long(body.length), ...body];
    });
    link.send([...shorts(0, bands.length), ...rectangles]);
  }

  for (;;) {
    const [type] = yield 1;
    const name = { 0: 'format', 2: 'encodings', 3: 'update', 4: 'key', 5: 'pointer' }[type];
    if (name === 'format') {
      yield 19;
    } else if (name === 'encodings') {
      yield 4 * (yield 3).readUInt16BE(1);
    } else if (name === 'update') {
      const request = yield 9;
      if (!request[0]) viewer.forget(request.readUInt16BE(3), request.readUInt16BE(7));
      asked = true;
      sendChanges();
    } else if (name === 'key') {
      const event = yield 7;
      screen.key(event.readUInt32BE(3), Boolean(event[0]));
    } else if (name === 'pointer') {
      const event = yield 5;
      screen.point({ buttons: event[0], x: event.readUInt16BE(1), y: event.readUInt16BE(3) });
    } else {
      return;
    }
  }
}

/** Serves a screen on a link, with as much of RFB 3.8 as noVNC needs. */
export function serveRfb(link, password, screen) {
  const conversation = converse(link, password, screen);
  let step = conversation.next();
  let unread = Buffer.alloc(0);
  link.on('data', (bytes) => {
    unread = Buffer.concat([unread, bytes]);
    while (!step.done && unread.length >= step.value) {
      const wanted = unread.subarray(0, step.value);
      unread = unread.subarray(step.value);
      step = conversation.next(wanted);
    }
    if (step.done) link.end();
  });
}
