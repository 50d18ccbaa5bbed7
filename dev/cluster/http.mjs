import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { addressedToLoopback } from '../loopback.mjs';
import { answerRequest } from './api.mjs';
import { ApiFailure } from './ApiFailure.mjs';
import { encodedTwice } from './encodedTwice.mjs';
import { acceptWebSocket } from './webSocket.mjs';

const REFUSAL_DELAY_MS = 3000;
const JSON_TYPE = { 'Content-Type': 'application/json;charset=UTF-8' };
const HTML_TYPE = { 'Content-Type': 'text/html' };

function failureReply(pve, { status, message, errors }) {
  // Before 8.4 the words are only in the reason phrase.
  const body = JSON.stringify({
    data: null,
    errors,
    message: pve >= 8 ? `${encodedTwice(message)}\n` : undefined,
  });
  const reason = message.replace(/[^ -~]/g, '?');
  return { status, reason, headers: JSON_TYPE, body: status === 401 || status >= 595 ? '' : body };
}

async function carryOut(cluster, request, fault) {
  try {
    if (fault.body !== undefined)
      return { status: fault.status ?? 200, headers: fault.headers ?? HTML_TYPE, body: fault.body };
    if (fault.status) throw new ApiFailure(fault.status, fault.reason ?? '');
    const { tunnel, ...reply } = answerRequest(cluster, request);
    if (fault.edit) reply.data = fault.edit(reply.data);
    return { status: 200, headers: JSON_TYPE, body: JSON.stringify(reply), tunnel };
  } catch (error) {
    if (!(error instanceof ApiFailure)) throw error;
    if (error.status === 401) await sleep(REFUSAL_DELAY_MS * cluster.world.pace);
    return failureReply(cluster.world.pve, error);
  }
}

/** The reply to send, or nothing when a fault has cut or swallowed it. */
async function replyTo(cluster, { pathPrefix = '', localNode }, incoming, form) {
  if (localNode?.online === false) return undefined;
  // The app never sends Origin, so this is a web page reaching for the developer's shell.
  if (!addressedToLoopback(incoming) || incoming.headers.origin) return { status: 403, body: '' };

  const { pathname, searchParams } = new URL(incoming.url, 'https://localhost');
  const root = `${pathPrefix}/api2/json`;
  if (!pathname.startsWith(`${pathPrefix}/`))
    return { status: 404, headers: HTML_TYPE, body: '<h1>404 Not Found</h1>' };
  if (!pathname.startsWith(`${root}/`))
    return { status: 500, reason: `no such file '${pathname}'`, body: '' };

  const { method, headers } = incoming;
  if (headers['transfer-encoding'] || (form && method !== 'POST')) return { status: 501, body: '' };
  const params = Object.fromEntries([...searchParams, ...new URLSearchParams(form)]);
  const request = {
    method,
    headers,
    params,
    localNode,
    fullPath: pathname,
    path: pathname.slice(root.length),
  };
  cluster.onRequest?.(request);

  const fault = cluster.faults.take(request);
  const stopped = fault.cut ?? fault.hang;
  const reply = stopped === 'before' ? undefined : await carryOut(cluster, request, fault);
  if (fault.delayMs) await sleep(fault.delayMs, undefined, { ref: false });
  await fault.until;
  if (stopped === 'halfway') return { ...reply, halfway: true };
  if (fault.cut) incoming.socket.destroy();
  return stopped ? undefined : reply;
}

function send(incoming, outgoing, { status, reason, headers, body, halfway }) {
  const zipped = body.length > 1024 && /gzip/.test(incoming.headers['accept-encoding']);
  const bytes = zipped ? gzipSync(body, { level: 1 }) : Buffer.from(body);
  outgoing.writeHead(status, reason || undefined, {
    ...headers,
    'Content-Length': bytes.length,
    ...(zipped && { 'Content-Encoding': 'gzip' }),
    ...(status >= 400 && { Connection: 'close' }),
  });
  if (halfway) outgoing.write(bytes.subarray(0, bytes.length >> 1), () => outgoing.destroy());
  else outgoing.end(bytes);
}

/** Makes an HTTP server speak as the pveproxy of `place.localNode`, under any `place.pathPrefix`. */
export function serveApi(server, cluster, place = {}) {
  const abandon = (socket) => (error) => {
    if (!socket.destroyed) console.error(error);
    socket.destroy();
  };

  server.keepAliveTimeout = 5000;
  server.on('request', (incoming, outgoing) =>
    text(incoming)
      .then((form) => replyTo(cluster, place, incoming, form))
      .then((reply) => reply && send(incoming, outgoing, reply))
      .catch(abandon(incoming.socket)),
  );
  server.on('upgrade', (incoming, socket) => {
    socket.on('error', () => socket.destroy());
    replyTo(cluster, place, incoming, '')
      .then((reply) => {
        if (reply?.tunnel) reply.tunnel(acceptWebSocket(incoming, socket, cluster.world.pve));
        else if (reply)
          socket.end(`HTTP/1.1 ${reply.status} ${reply.reason ?? ''}\r\nContent-Length: 0\r\n\r\n`);
      })
      .catch(abandon(socket));
  });
  return server;
}
