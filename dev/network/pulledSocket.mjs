const MAX_GATHERED_BYTES = 1024 * 1024;

/** Turns a WebSocket into the contract's `{ send, read, close }`. */
export function pulledSocket(webSocket) {
  let gathered = [];
  let gatheredBytes = 0;
  let ended = false;
  let wake;

  webSocket.on('message', (bytes) => {
    gathered.push(bytes);
    gatheredBytes += bytes.length;
    if (gatheredBytes >= MAX_GATHERED_BYTES) webSocket.pause();
    wake?.();
  });
  webSocket.on('error', () => webSocket.terminate());
  webSocket.on('close', () => {
    ended = true;
    wake?.();
  });

  return {
    send: (base64) => webSocket.send(Buffer.from(base64, 'base64')),
    close: () => webSocket.terminate(),
    async read() {
      while (gatheredBytes === 0 && !ended) await new Promise((resolve) => (wake = resolve));
      if (gatheredBytes === 0) return null;
      const bytes = Buffer.concat(gathered);
      gathered = [];
      gatheredBytes = 0;
      webSocket.resume();
      return bytes.toString('base64');
    },
  };
}
