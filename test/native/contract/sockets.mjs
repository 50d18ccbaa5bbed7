import assert from 'node:assert/strict';
import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';

const KB = 1024;
const MB = 1024 * KB;

async function* outputOf(socket) {
  for (let chunk; (chunk = await socket.read()) !== null;) yield Buffer.from(chunk, 'base64');
}

async function readToEnd(socket) {
  const chunks = [];
  for await (const chunk of outputOf(socket)) chunks.push(chunk);
  return Buffer.concat(chunks).toString();
}

export function socketTests(serve) {
  test('an upgrade carries its ticket byte for byte, and a Cookie or Authorization', async (t) => {
    const server = await serve(t);
    const path = '/vncwebsocket?port=5900&vncticket=PVEVNC%3A6%3A%3Aa%2Bb%2Fc%3D%3D%25*-._%27%7e';
    await server.open({ path, headers: { Cookie: 'PVEAuthCookie=PVE%3Aroot%40pam' } });
    await server.open({ path, headers: { Authorization: 'PVEAPIToken=root@pam!ci=1-2' } });

    assert.deepEqual(
      server.seen.map(({ url, headers }) => [url, headers.cookie, headers.authorization]),
      [
        [path, 'PVEAuthCookie=PVE%3Aroot%40pam', undefined],
        [path, undefined, 'PVEAPIToken=root@pam!ci=1-2'],
      ],
    );
    assert.equal(server.seen[0].headers['sec-websocket-protocol'], 'binary');
  });

  test('an upgrade takes over the connection of the POST before it', async (t) => {
    const server = await serve(t);
    await server.request({ method: 'POST' });
    await server.open();
    assert.ok(server.seen[0].socket === server.seen[1].socket);
  });

  test('a refused upgrade gives its status, and is neither followed nor repeated', async (t) => {
    const invitations = 'Location: /\r\nRetry-After: 0';
    for (const status of [200, 302, 401, 408, 501, 503]) {
      const reply = `HTTP/1.1 ${status} No\r\n${invitations}\r\nContent-Length: 0\r\n\r\n`;
      const server = await serve(t, { onUpgrade: (socket) => socket.end(reply) });
      await assert.rejects(server.open(), { kind: 'upgradeRefused', status });
      assert.equal(server.seen.length, 1, `after ${status}`);
    }
  });

  test('an upgrade whose pooled connection dies is not sent again', async (t) => {
    const server = await serve(t, { onUpgrade: (socket) => socket.destroy() });
    await server.request();
    await assert.rejects(server.open(), { kind: 'unreachable' });
    assert.equal(server.seen.length, 2);
  });

  test('an abort ends an opening', async (t) => {
    const controller = new AbortController();
    const server = await serve(t, { onUpgrade: () => controller.abort() });
    await assert.rejects(server.open({ signal: controller.signal }), { kind: 'cancelled' });
    await once(server.seen[0].socket.resume(), 'end');
  });

  test('an abort leaves an open socket alone', async (t) => {
    const controller = new AbortController();
    const { socket, peer } = await (await serve(t)).open({ signal: controller.signal });
    controller.abort();
    socket.send(btoa('alive'));
    assert.equal(String((await once(peer, 'message'))[0]), 'alive');
  });

  test('a burst of sends arrives in order, each as one whole binary frame', async (t) => {
    const server = await serve(t);
    const { socket, peer } = await server.open();
    const wire = [];
    const received = [];
    server.seen[0].socket.prependListener('data', (bytes) => wire.push(Buffer.from(bytes)));
    peer.on('message', (bytes) => received.push(bytes.toString('base64')));

    const sent = Array.from({ length: 70 }, () => randomBytes(16 * KB).toString('base64'));
    sent.forEach((frame) => socket.send(frame));
    while (received.length < sent.length) await once(peer, 'message');

    assert.deepEqual(received, sent);
    // Final and binary; masked, with a 16-bit length. Then come the length, mask and payload.
    const [header, frameBytes, bytes] = [0x82fe, 8 + 16 * KB, Buffer.concat(wire)];
    assert.equal(bytes.length, sent.length * frameBytes);
    sent.forEach((_, index) => assert.equal(bytes.readUInt16BE(index * frameBytes), header));
  });

  test('output is still read after the link has ended without a close frame', async (t) => {
    const server = await serve(t);
    const { socket, peer } = await server.open();
    peer.send(Buffer.from('log'));
    peer.send(Buffer.alloc(0));
    peer.send('out é');
    server.seen[0].socket.end();
    await once(peer, 'close');
    socket.send(btoa('too late'));
    assert.equal(await readToEnd(socket), 'logout é');
    assert.equal(await socket.read(), null);
  });

  test("a gateway's close frame ends the link too", async (t) => {
    const { socket, peer } = await (await serve(t)).open();
    const closed = once(peer, 'close');
    peer.send('bye');
    peer.close(1001);
    assert.equal(await readToEnd(socket), 'bye');
    await closed;
  });

  test('closing ends a waiting read and the connection', async (t) => {
    const { socket, peer } = await (await serve(t)).open();
    const [reading, closed] = [socket.read(), once(peer, 'close')];
    socket.close();
    socket.close();
    assert.equal(await reading, null);
    await closed;
  });

  test('a flood waits for the reader, and then arrives whole in reads of about 1 MB', async (t) => {
    const { socket, peer } = await (await serve(t)).open();
    const [sentHash, readHash] = [createHash('sha1'), createHash('sha1')];
    let sentBytes = 0;
    (async () => {
      for (; sentBytes < 64 * MB; sentBytes += 64 * KB) {
        const frame = randomBytes(64 * KB);
        sentHash.update(frame);
        await new Promise((flushed) => peer.send(frame, flushed));
      }
      peer.close();
    })();

    for (let before; before !== sentBytes; await pause(1000)) before = sentBytes;
    // The two kernel buffers account for all but 1 MB of this.
    assert.ok(sentBytes < 48 * MB, `${sentBytes} bytes left the server unread`);

    let largest = 0;
    for await (const chunk of outputOf(socket)) {
      readHash.update(chunk);
      largest = Math.max(largest, chunk.length);
    }
    assert.equal(readHash.digest('hex'), sentHash.digest('hex'));
    assert.ok(largest >= MB && largest <= 1.25 * MB, `the largest read was ${largest} bytes`);
  });
}
