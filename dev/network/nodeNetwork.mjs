import { once } from 'node:events';
import http from 'node:http';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { WebSocket } from 'ws';
import { isTestServer } from '../loopback.mjs';
import { connect, networkFailure } from './connect.mjs';
import { pulledSocket } from './pulledSocket.mjs';

// Proxmox closes a connection after five idle seconds.
const IDLE_MS = 4000;

async function withFailureKind(signal, call) {
  try {
    return await call();
  } catch (error) {
    throw error.kind ? error : networkFailure(signal?.aborted ? 'cancelled' : 'unreachable');
  }
}

async function readBody(reply, maxBytes, onProgress) {
  const stream =
    reply.headers['content-encoding'] === 'gzip'
      ? pipeline(reply, createGunzip(), () => {})
      : reply;
  const chunks = [];
  let size = 0;
  for await (const chunk of stream) {
    size += chunk.length;
    if (size > maxBytes) throw networkFailure('tooLarge');
    chunks.push(chunk);
    onProgress?.();
  }
  return Buffer.concat(chunks).toString();
}

/**
 * The contract of src/device/network.js in Node. `trustedRoots` replaces the system's.
 * It dials only loopback, unless `mayDial(url)` says otherwise.
 */
export function createNodeNetwork({ trustedRoots, mayDial = isTestServer } = {}) {
  const agents = new Map();

  // One pool per server and pin, so that a connection checked under one pin never serves another.
  function agentFor(url, pin) {
    if (!mayDial(url)) throw networkFailure('unreachable');
    const key = `${url.origin} ${pin}`;
    if (!agents.has(key)) {
      const agent = new http.Agent({ keepAlive: true, timeout: IDLE_MS });
      agent.createConnection = ({ abandon }, done) => {
        connect(url, { pin, trustedRoots, signal: abandon }).then(
          (socket) => done(null, socket),
          done,
        );
      };
      agents.set(key, agent);
    }
    return agents.get(key);
  }

  const request = ({ url: address, method, headers, body, pin, maxBytes, signal, onProgress }) =>
    withFailureKind(signal, async () => {
      const url = new URL(address);
      const outgoing = http.request({
        method,
        path: url.pathname + url.search,
        headers: { Host: url.host, 'Accept-Encoding': 'gzip', ...headers },
        agent: agentFor(url, pin),
        signal,
        abandon: signal,
      });
      // Later failures reach the reader of the body.
      outgoing.on('error', () => {}).end(body ?? undefined);
      const [reply] = await once(outgoing, 'response', { signal });
      return {
        status: reply.statusCode,
        reason: reply.statusMessage,
        headers: reply.headers,
        body: await readBody(reply, maxBytes, onProgress),
      };
    });

  const openSocket = ({ url: address, headers, protocol, pin, signal }) =>
    withFailureKind(signal, async () => {
      const url = new URL(address);
      // The agent brings the TLS, and saves two round trips when it has a connection to spare.
      const webSocket = new WebSocket(`ws://localhost${url.pathname}${url.search}`, protocol, {
        headers: { Host: url.host, ...headers },
        perMessageDeflate: false,
        agent: agentFor(url, pin),
        abandon: signal,
      });
      const pulled = pulledSocket(webSocket);
      webSocket.on('unexpected-response', (_, { statusCode }) =>
        webSocket.emit('error', networkFailure('upgradeRefused', { status: statusCode })),
      );
      await once(webSocket, 'open', { signal }).catch((error) => {
        pulled.close();
        throw error;
      });
      return pulled;
    });

  return { request, openSocket };
}
