import { NetworkError } from '@/src/device/network';
import { services } from '@/src/device/services';
import { ProxmoxError } from './errors';

/** How long a server may stay silent. A reply that is still arriving is not silence. */
export const TIMEOUT_MS = 15_000;
const LONGEST_REQUEST_MS = 5 * 60_000;
const MAX_REPLY_BYTES = 32 * 1024 * 1024;

async function withDeadline({ timeout, signal, onProgress }, call) {
  if (signal?.aborted) throw new ProxmoxError('cancelled');
  const controller = new AbortController();
  let stoppedAs;
  const stopAs = (kind) => () => {
    stoppedAs ??= kind;
    controller.abort();
  };
  const cancel = stopAs('cancelled');
  const outerLimit = setTimeout(stopAs('tooSlow'), LONGEST_REQUEST_MS);
  let silence = setTimeout(stopAs('timeout'), timeout);
  signal?.addEventListener('abort', cancel);

  try {
    return await call({
      signal: controller.signal,
      onProgress() {
        clearTimeout(silence);
        silence = setTimeout(stopAs('timeout'), timeout);
        onProgress?.();
      },
    });
  } catch (error) {
    if (stoppedAs) throw new ProxmoxError(stoppedAs);
    if (!(error instanceof NetworkError)) throw error;
    throw new ProxmoxError(error.kind, { fingerprint: error.fingerprint, status: error.status });
  } finally {
    clearTimeout(silence);
    clearTimeout(outerLimit);
    signal?.removeEventListener('abort', cancel);
  }
}

/** Carries axios over the network service, since React Native's own cannot check a pin. */
export async function pinnedAdapter(config) {
  const { status, reason, headers, body } = await withDeadline(config, (watch) =>
    services.network.request({
      url: config.baseURL + config.url,
      method: config.method.toUpperCase(),
      headers: config.headers.toJSON(true),
      body: config.data,
      pin: config.pin,
      maxBytes: MAX_REPLY_BYTES,
      ...watch,
    }),
  );
  return { status, statusText: reason, headers, data: body, config };
}

export const openPinnedSocket = ({ baseURL, url, headers, pin, signal: cancelled }) =>
  withDeadline({ timeout: TIMEOUT_MS, signal: cancelled }, ({ signal }) =>
    services.network.openSocket({ url: baseURL + url, headers, pin, protocol: 'binary', signal }),
  );
