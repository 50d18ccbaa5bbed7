import assert from 'node:assert/strict';
import { test } from 'node:test';
import { privateAuthority, publicAuthority } from '../support/servers.mjs';

/** Neither a read, a write nor an upgrade gets through. */
async function assertRefused(server, call, refusal) {
  const before = server.seen.length;
  await assert.rejects(server.request(call), refusal);
  await assert.rejects(server.request({ ...call, method: 'POST', body: 'password=x' }), refusal);
  await assert.rejects(server.open(call), refusal);
  assert.equal(server.seen.length, before);
}

const untrusted = ({ fingerprint }) => ({ kind: 'certificateUntrusted', fingerprint });
const changed = ({ fingerprint }) => ({ kind: 'certificateChanged', fingerprint });

export function trustTests(serve) {
  test('an untrusted certificate gives its fingerprint, and nothing reaches the server', async (t) => {
    const server = await serve(t);
    await assertRefused(server, { pin: null }, untrusted(server));
  });

  test('a pinned certificate passes under any name', async (t) => {
    const server = await serve(t, { certificate: await privateAuthority.issue('other.example') });
    for (const host of ['127.0.0.1', 'localhost']) {
      assert.equal((await server.request({ host, method: 'POST' })).status, 200);
      await server.open({ host });
    }
  });

  test('a changed certificate is blocked right after a good session', async (t) => {
    const server = await serve(t, {
      onRequest: (_request, reply) => reply.setHeader('Connection', 'close').end(),
    });
    await server.request();
    const replacement = await privateAuthority.issue();
    server.replaceCertificate(replacement);
    await assertRefused(server, {}, changed(replacement));
    assert.equal((await server.request({ pin: replacement.fingerprint })).status, 200);
  });

  test('a connection made under one pin serves no other', async (t) => {
    const server = await serve(t);
    const other = await privateAuthority.issue();
    await server.request();
    await assertRefused(server, { pin: other.fingerprint }, changed(server));
    await assertRefused(server, { pin: null }, untrusted(server));
  });

  test('only the leaf can match a pin', async (t) => {
    const [leaf, pinned] = [await privateAuthority.issue(), await privateAuthority.issue()];
    const server = await serve(t, {
      certificate: { ...leaf, cert: `${leaf.cert}\n${pinned.cert}` },
    });
    await assertRefused(server, { pin: pinned.fingerprint }, changed(leaf));
  });

  test('two ports on one host keep separate pins', async (t) => {
    const [first, second] = [await serve(t), await serve(t)];
    await Promise.all([first.request(), second.request()]);
    await assertRefused(second, { pin: first.fingerprint }, changed(second));
    assert.equal((await first.request()).status, 200);
  });

  test('a publicly trusted certificate needs the right name', async (t) => {
    const named = await serve(t, { certificate: await publicAuthority.issue('localhost') });
    assert.equal((await named.request({ host: 'localhost', pin: null })).status, 200);
    await assertRefused(named, { host: '127.0.0.1', pin: null }, untrusted(named));
  });

  test('public trust does not override a pin', async (t) => {
    const server = await serve(t, { certificate: await publicAuthority.issue() });
    const { fingerprint: pin } = await privateAuthority.issue();
    await assertRefused(server, { pin }, changed(server));
  });

  test('an earlier refusal is not blamed for a server that is down', async (t) => {
    const server = await serve(t);
    await assertRefused(server, { pin: null }, untrusted(server));
    server.close();
    await assertRefused(server, { pin: null }, { kind: 'unreachable', message: 'unreachable' });
  });
}
