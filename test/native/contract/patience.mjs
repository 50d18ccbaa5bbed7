import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';

// Longer than OkHttp waits by default.
const LONG_SILENCE_MS = 11_000;

export function patienceTests(serve) {
  test('a write after six idle seconds avoids the connection that Proxmox has dropped', async (t) => {
    const used = new Set();
    const server = await serve(t, {
      // The worst case: the phone never heard that the connection was closed.
      onRequest({ socket }, reply) {
        if (used.has(socket)) socket.destroy();
        else reply.end();
        used.add(socket);
      },
    });
    await server.request();
    await pause(6000);
    assert.equal((await server.request({ method: 'POST' })).status, 200);
  });

  test('a slow reply is waited for', async (t) => {
    const server = await serve(t, {
      onRequest: (_request, reply) => setTimeout(() => reply.end('late'), LONG_SILENCE_MS),
    });
    assert.equal((await server.request()).body, 'late');
  });

  test('a silent socket stays open, and is never pinged', async (t) => {
    const server = await serve(t);
    await server.request({ method: 'POST' });
    const { socket, peer } = await server.open();
    const onPing = t.mock.fn();
    peer.on('ping', onPing);
    setTimeout(() => peer.send('awake'), LONG_SILENCE_MS);
    assert.equal(await socket.read(), btoa('awake'));
    assert.equal(onPing.mock.callCount(), 0);
  });
}
