import { fromUint8Array, toUint8Array } from 'js-base64';

/** Stands in for noVNC's WebSocket. The real one is the app's, which checks the certificate. */
export function createChannel(onSend) {
  let unsent = [];

  function flush() {
    onSend(fromUint8Array(Uint8Array.from(unsent)));
    unsent = [];
  }

  const channel = {
    binaryType: 'arraybuffer',
    protocol: 'binary',
    readyState: 'open',
    onopen: null,
    onmessage: null,
    onerror: null,
    onclose: null,

    // A key's press and release travel together, or a slow network would make the guest repeat it.
    send(bytes) {
      if (unsent.length === 0) queueMicrotask(flush);
      unsent.push(...bytes);
    },

    close() {
      channel.readyState = 'closed';
      queueMicrotask(() => channel.onclose({}));
    },

    receive: (base64) => channel.onmessage({ data: toUint8Array(base64).buffer }),
  };
  return channel;
}
