import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { WebSocketServer } from 'ws';
import { addressedToLoopback, listenOnLoopback } from '../loopback.mjs';
import { PREVIEW_DIR } from './buildPreview.mjs';
import { relayNetwork } from './relay.mjs';

function pageWith(settings) {
  const script = `<script>window.quoratePreview = ${JSON.stringify(settings).replaceAll('<', '\\u003c')}</script>`;
  return readFileSync(path.join(PREVIEW_DIR, 'index.html'), 'utf8').replace(
    '</head>',
    () => `${script}</head>`,
  );
}

/**
 * Serves the built app with `connections` ready to tap, and relays its network calls.
 * `mayDial` is createNodeNetwork's.
 */
export async function startPreview({ port, connections = [], mayDial } = {}) {
  const key = randomUUID();
  const run = randomUUID();
  const serveFile = sirv(PREVIEW_DIR, { dev: true });
  const relays = new WebSocketServer({ noServer: true });

  const server = createServer((request, response) => {
    if (!addressedToLoopback(request)) return response.writeHead(403).end();
    if (request.url.split('?')[0] !== '/') return serveFile(request, response);
    response.writeHead(200, {
      'Content-Type': 'text/html; charset=utf-8',
      'Cache-Control': 'no-store',
      'X-Frame-Options': 'DENY',
    });
    return response.end(pageWith({ key, run, connections }));
  });

  // The demo's relay can reach any host, so only this server's own page may use it.
  server.on('upgrade', (request, socket, head) => {
    const ownPage =
      addressedToLoopback(request) && request.headers.origin === `http://${request.headers.host}`;
    if (ownPage && request.url === `/relay/${key}`)
      relays.handleUpgrade(request, socket, head, (page) => relayNetwork(page, mayDial));
    else socket.destroy();
  });

  const listener = await listenOnLoopback(server, port);
  return { url: `http://127.0.0.1:${listener.port}/`, close: listener.close };
}
