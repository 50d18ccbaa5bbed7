import { createNodeNetwork } from '../network/nodeNetwork.mjs';
import { decodeFrame, encodeFrame } from './relayFrames.mjs';

const PROGRESS_EVERY_MS = 500;

/** Carries out one page's network calls in Node, where certificates can be read and pinned. */
export function relayNetwork(page, mayDial) {
  const network = createNodeNetwork({ mayDial });
  const underWay = new Map();
  const sockets = new Map();

  const calls = {
    async request({ id, options }, signal) {
      let toldAt = Date.now();
      function onProgress() {
        if (Date.now() - toldAt < PROGRESS_EVERY_MS) return;
        toldAt = Date.now();
        page.send(encodeFrame({ id, progress: true }));
      }
      const { body, ...result } = await network.request({ ...options, signal, onProgress });
      return { result, payload: body };
    },
    async openSocket({ id, options }, signal) {
      sockets.set(id, await network.openSocket({ ...options, signal }));
      return {};
    },
    async read({ target }) {
      const payload = await sockets.get(target)?.read();
      if (!payload) sockets.delete(target);
      return { payload };
    },
    send: ({ target, payload }) => void sockets.get(target)?.send(payload),
    close: ({ target }) => void sockets.get(target)?.close(),
    abort: ({ target }) => void underWay.get(target)?.abort(),
  };

  page.on('message', async (frame) => {
    const message = decodeFrame(frame.toString());
    const { id } = message;
    underWay.set(id, new AbortController());
    try {
      const answer = await calls[message.call](message, underWay.get(id).signal);
      if (answer) page.send(encodeFrame({ id, result: answer.result }, answer.payload));
    } catch ({ kind = 'unreachable', fingerprint, status }) {
      page.send(encodeFrame({ id, failure: { kind, fingerprint, status } }));
    }
    underWay.delete(id);
  });

  page.on('error', () => page.terminate());
  page.on('close', () => {
    underWay.forEach((controller) => controller.abort());
    sockets.forEach((socket) => socket.close());
  });
}
