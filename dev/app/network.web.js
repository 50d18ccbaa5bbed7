import { NetworkError } from '@/src/device/network';
import { decodeFrame, encodeFrame } from '../preview/relayFrames.mjs';

const waiting = new Map();
let relay;
let lastId = 0;

function settle({ id, failure, ...answer }) {
  const call = waiting.get(id);
  waiting.delete(id);
  call?.unlisten();
  if (failure) call?.reject(new NetworkError(failure.kind, failure));
  else call?.resolve({ id, ...answer });
}

function openRelay() {
  const socket = new WebSocket(`ws://${location.host}/relay/${window.quoratePreview.key}`);
  socket.onmessage = ({ data }) => {
    const frame = decodeFrame(data);
    if (frame.progress) waiting.get(frame.id)?.onProgress?.();
    else settle(frame);
  };
  socket.onclose = () => {
    relay = undefined;
    [...waiting.keys()].forEach((id) => settle({ id, failure: { kind: 'unreachable' } }));
  };
  return new Promise((resolve) => (socket.onopen = () => resolve(socket)));
}

function tell(message, payload) {
  const id = (lastId += 1);
  relay ??= openRelay();
  relay.then((socket) => socket.send(encodeFrame({ id, ...message }, payload)));
  return id;
}

const ask = (message, signal, onProgress) =>
  new Promise((resolve, reject) => {
    const id = tell(message);
    function abort() {
      tell({ call: 'abort', target: id });
      settle({ id, failure: { kind: 'cancelled' } });
    }
    signal?.addEventListener('abort', abort);
    waiting.set(id, {
      resolve,
      reject,
      onProgress,
      unlisten: () => signal?.removeEventListener('abort', abort),
    });
  });

/** The network contract in a browser: the preview server does the work. */
export const network = {
  async request({ signal, onProgress, ...options }) {
    const { result, payload } = await ask({ call: 'request', options }, signal, onProgress);
    return { ...result, body: payload };
  },

  async openSocket({ signal, ...options }) {
    const { id: target } = await ask({ call: 'openSocket', options }, signal);
    return {
      send: (base64) => tell({ call: 'send', target }, base64),
      close: () => tell({ call: 'close', target }),
      read: () =>
        ask({ call: 'read', target }).then(
          ({ payload }) => payload || null,
          () => null,
        ),
    };
  },
};
