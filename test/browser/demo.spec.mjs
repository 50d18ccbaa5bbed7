import { once } from 'node:events';
import { WebSocket } from 'ws';
import { createNodeNetwork } from '../../dev/network/nodeNetwork.mjs';
import { startPreview } from '../../dev/preview/startPreview.mjs';
import { expect, test } from '../support/browser.mjs';

const { request } = createNodeNetwork();

async function consolePort({ port, fingerprint: pin, accounts, logins }) {
  const session = accounts.issueTicket(logins.root);
  const headers = {
    Cookie: `PVEAuthCookie=${encodeURIComponent(session.ticket)}`,
    CSRFPreventionToken: session.CSRFPreventionToken,
  };
  const base = `https://127.0.0.1:${port}/api2/json/nodes/atlas`;
  const { data } = JSON.parse(
    (await request({ url: `${base}/termproxy`, method: 'POST', headers, body: '', pin })).body,
  );
  const url = `${base}/vncwebsocket?${new URLSearchParams({ port: data.port, vncticket: data.ticket })}`;
  return {
    authLine: `${data.user}:${data.ticket}\n`,
    connect: () => new WebSocket(url, 'binary', { headers, rejectUnauthorized: false }),
  };
}

const fatalInput = {
  'a fragmented frame': (socket) => socket.send('0:1:', { fin: false }),
  'an oversized frame': (socket) => socket.send('2'.repeat(131_073)),
  'a ping on version 5': (socket) => socket.ping(),
  exit: (socket) => socket.send('0:5:exit\r'),
};

for (const [name, send] of Object.entries(fatalInput)) {
  test(`the demo ends a link without a close frame after ${name}, and its port is spent`, async ({
    startCluster,
  }) => {
    const { authLine, connect } = await consolePort(await startCluster({ pve: 5 }));
    const socket = connect().on('open', () => socket.send(authLine));
    expect(String(await once(socket, 'message'))).toMatch(/^OK/);
    send(socket);
    expect((await once(socket, 'close'))[0]).toBe(1006);
    expect((await once(connect(), 'close'))[0]).toBe(1006);
  });
}

test('the demo and the preview answer only their own names and pages', async ({ startCluster }) => {
  const cluster = await startCluster();
  const preview = await startPreview();
  const statusOf = async (url, headers) =>
    (await request({ url, headers, pin: cluster.fingerprint })).status;
  const domains = `https://127.0.0.1:${cluster.port}/api2/json/access/domains`;

  expect(await statusOf(domains)).toBe(200);
  expect(await statusOf(domains, { Host: 'other.test' })).toBe(403);
  expect(await statusOf(domains, { Origin: 'https://other.test' })).toBe(403);
  expect(await statusOf(preview.url, { Host: 'other.test' })).toBe(403);

  const [, key] = /"key":"(.*?)"/.exec((await request({ url: preview.url })).body);
  const opens = (path, origin) =>
    once(new WebSocket(`${preview.url}relay/${path}`, { origin }), 'open').then(
      () => true,
      () => false,
    );
  const own = new URL(preview.url).origin;
  expect([
    await opens(key, own),
    await opens(key, 'https://other.test'),
    await opens('guess', own),
  ]).toEqual([true, false, false]);
  preview.close();
});
