import assert from 'node:assert/strict';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { PassThrough } from 'node:stream';
import { test } from 'node:test';
import { constants, createGzip, gzipSync } from 'node:zlib';

const WRITES = [{ method: 'POST', body: 'a=1' }, { method: 'POST' }, { method: 'DELETE' }];
const hasIpv6 = Object.values(networkInterfaces())
  .flat()
  .some(({ address }) => address === '::1');

const gzipped = (text) => (_request, reply) =>
  reply.setHeader('Content-Encoding', 'gzip').end(gzipSync(text));

export function requestTests(serve) {
  test('a request and its reply arrive as they were sent', async (t) => {
    const server = await serve(t, {
      onRequest: (_request, reply) =>
        reply.writeHead(595, 'No route to host', { 'X-Node': 'pve2' }).end('"größe" 🙂\n'),
    });
    const path = '/nodes/a/tasks/UPID%3Aa%3Aroot%40pam!ci%3A?x=%2B%2F+y';
    const type = 'application/x-www-form-urlencoded';
    const headers = { 'Content-Type': type, CSRFPreventionToken: '1:a+/=' };
    const reply = await server.request({ method: 'POST', path, headers, body: 'name=é' });

    assert.deepEqual(
      [reply.status, reply.reason, reply.headers['x-node'], reply.body],
      [595, 'No route to host', 'pve2', '"größe" 🙂\n'],
    );
    const [{ url, body, headers: sent }] = server.seen;
    assert.deepEqual(
      [url, body, sent['content-type'], sent.csrfpreventiontoken, sent.host],
      [path, 'name=é', type, '1:a+/=', `127.0.0.1:${server.port}`],
    );
  });

  test('no write is chunked, which Proxmox refuses', async (t) => {
    const server = await serve(t);
    for (const write of WRITES) await server.request(write);
    assert.deepEqual(
      server.seen.map(({ headers }) => headers['transfer-encoding'] ?? headers['content-length']),
      ['3', '0', undefined],
    );
  });

  test('plain HTTP works', async (t) => {
    const server = await serve(t, { certificate: null });
    assert.equal((await server.request()).body, 'ok');
    assert.ok((await server.open()).peer);
  });

  test('IPv6 works', { skip: !hasIpv6 && 'this machine has no ::1' }, async (t) => {
    const server = await serve(t, { address: '::1' });
    await server.request({ host: '[::1]' });
    await server.open({ host: '[::1]' });
    const hosts = server.seen.map(({ headers }) => headers.host);
    assert.deepEqual(hosts, Array(2).fill(`[::1]:${server.port}`));
  });

  test('no redirect is followed', async (t) => {
    const server = await serve(t, {
      onRequest: ({ url }, reply) =>
        reply.writeHead(Number(url.slice(1)), { Location: '/200' }).end(),
    });
    for (const status of [301, 302, 303, 307, 308]) {
      assert.equal((await server.request({ path: `/${status}` })).status, status);
    }
    assert.equal(server.seen.length, 5);
  });

  test('no cookie is kept and nothing is cached', async (t) => {
    const server = await serve(t, {
      onRequest: (_request, reply) =>
        reply.writeHead(200, { 'Set-Cookie': 'a=theirs', 'Cache-Control': 'max-age=600' }).end(),
    });
    for (const headers of [{}, { Cookie: 'a=ours' }, {}]) await server.request({ headers });
    const cookies = server.seen.map(({ headers }) => headers.cookie);
    assert.deepEqual(cookies, [undefined, 'a=ours', undefined]);
  });

  test('gzip is asked for, and the size limit counts what it unpacks to', async (t) => {
    const text = 'x'.repeat(200_000);
    const server = await serve(t, { onRequest: gzipped(text) });
    assert.equal((await server.request({ maxBytes: text.length })).body, text);
    assert.match(server.seen[0].headers['accept-encoding'], /gzip/);
    await assert.rejects(server.request({ maxBytes: text.length - 1 }), { kind: 'tooLarge' });
  });

  test('a reply that is cut short is a failure', async (t) => {
    const server = await serve(t, {
      onRequest: ({ socket }, reply) =>
        reply.writeHead(200, { 'Content-Length': 100 }).write('half', () => socket.destroy()),
    });
    await assert.rejects(server.request(), { kind: 'unreachable' });
  });

  test('a header that cannot be sent fails without being quoted', async (t) => {
    const server = await serve(t);
    const headers = { Authorization: 'secret\r\nX-Extra: 1' };
    await assert.rejects(server.request({ headers }), { message: 'unreachable' });
    await assert.rejects(server.open({ headers }), { message: 'unreachable' });
    assert.equal(server.seen.length, 0);
  });

  test('an abort ends the call and its connection', async (t) => {
    const controller = new AbortController();
    const server = await serve(t, { onRequest: () => controller.abort() });
    const closed = server.next('connection').then(([socket]) => once(socket, 'close'));
    await assert.rejects(server.request({ signal: controller.signal }), { kind: 'cancelled' });
    await closed;
    await assert.rejects(server.request({ signal: controller.signal }), { kind: 'cancelled' });
    assert.equal(server.seen.length, 1);
  });

  test('a timeout ends a reply that stalls halfway', async (t) => {
    const server = await serve(t, { onRequest: (_request, reply) => reply.write('half') });
    const signal = AbortSignal.timeout(500);
    await assert.rejects(server.request({ signal }), { kind: 'cancelled' });
  });

  test('a write whose pooled connection dies is not sent again', async (t) => {
    const server = await serve(t, {
      onRequest: ({ method, socket }, reply) => (method === 'GET' ? reply.end() : socket.destroy()),
    });
    for (const write of WRITES) {
      await server.request();
      await assert.rejects(server.request(write), { kind: 'unreachable' });
    }
    assert.equal(server.seen.length, 2 * WRITES.length);
  });

  test('a write passes over pooled connections that the server has closed', async (t) => {
    const held = [];
    const server = await serve(t, {
      // Three at once, so that three connections are pooled.
      onRequest: (_request, reply) => held.push(reply) >= 3 && held.forEach((each) => each.end()),
    });
    await Promise.all(WRITES.map(() => server.request()));
    const closing = server.seen.splice(0).map(({ socket }) => once(socket.end(), 'finish'));
    await Promise.all(closing);
    // A whole request elsewhere, by when the client's system has seen the three ends.
    await (await serve(t)).request();
    for (const write of WRITES) assert.equal((await server.request(write)).status, 200);
    assert.equal(server.seen.length, WRITES.length);
  });

  test('a write uses a pooled connection that is still open', async (t) => {
    const server = await serve(t);
    for (const call of [{}, ...WRITES]) await server.request(call);
    assert.equal(new Set(server.seen.map(({ socket }) => socket)).size, 1);
  });

  for (const encoding of ['identity', 'gzip']) {
    test(`each part of a slow ${encoding} reply is reported as progress`, async (t) => {
      const parts = ['one', 'two', 'three'];
      const body =
        encoding === 'gzip' ? createGzip({ flush: constants.Z_SYNC_FLUSH }) : new PassThrough();
      // The server goes on only when the client has reported the last part.
      const sendNext = () => (parts.length > 0 ? body.write(parts.shift()) : body.end());
      const server = await serve(t, {
        onRequest(_request, reply) {
          body.pipe(reply.setHeader('Content-Encoding', encoding));
          sendNext();
        },
      });
      assert.equal((await server.request({ onProgress: sendNext })).body, 'onetwothree');
    });
  }

  test('a reply that has stalled reports no more progress', async (t) => {
    const server = await serve(t, { onRequest: (_request, reply) => reply.write('half') });
    const onProgress = t.mock.fn();
    const signal = AbortSignal.timeout(2200);
    await assert.rejects(server.request({ signal, onProgress }), { kind: 'cancelled' });
    assert.ok(onProgress.mock.callCount() <= 1);
  });

  test('no status makes a request go again', async (t) => {
    const invitation = { 'Retry-After': '0', 'WWW-Authenticate': 'Basic realm="gateway"' };
    const server = await serve(t, {
      onRequest: ({ url }, reply) => reply.writeHead(Number(url.slice(1)), invitation).end(),
    });
    for (const status of [401, 408, 421, 503]) {
      for (const call of [{}, ...WRITES]) {
        assert.equal((await server.request({ ...call, path: `/${status}` })).status, status);
        assert.equal(server.seen.splice(0).length, 1);
      }
    }
  });

  test('slow requests and open sockets hold up nothing else', async (t) => {
    const held = [];
    const server = await serve(t, {
      // Nothing is answered until all have arrived.
      onRequest: (_request, reply) => held.push(reply) === 70 && held.forEach((each) => each.end()),
    });
    await Promise.all(Array.from({ length: 8 }, () => server.open()));
    const replies = await Promise.all(Array.from({ length: 70 }, () => server.request()));
    assert.ok(replies.every(({ status }) => status === 200));
  });
}
