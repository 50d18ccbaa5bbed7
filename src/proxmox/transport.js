import { NetworkError } from '@/src/device/network';
import { services } from '@/src/device/services';
import { ProxmoxError } from './errors';

export const TIMEOUT_MS = 15_000;
const MAX_REPLY_BYTES = 32 * 1024 * 1024;

async function withDeadline({ timeout, signal }, call) {
  if (signal?.aborted) throw new ProxmoxError('cancelled');
  const deadline = AbortSignal.any([signal, AbortSignal.timeout(timeout)].filter(Boolean));
  try {
    return await call(deadline);
  } catch (error) {
    if (deadline.aborted) throw new ProxmoxError(signal?.aborted ? 'cancelled' : 'timeout');
    if (!(error instanceof NetworkError)) throw error;
    throw new ProxmoxError(error.kind, { fingerprint: error.fingerprint, status: error.status });
  }
}

/** Carries axios over the network service, since React Native's own cannot check a pin. */
export async function pinnedAdapter(config) {
  const { status, reason, headers, body } = await withDeadline(config, (signal) =>
    services.network.request({
      url: config.baseURL + config.url,
      method: config.method.toUpperCase(),
      headers: config.headers.toJSON(true),
      body: config.data,
      pin: config.pin,
      maxBytes: MAX_REPLY_BYTES,
      signal,
    }),
  );
  return { status, statusText: reason, headers, data: body, config };
}

export const openPinnedSocket = (options) =>
  withDeadline({ timeout: TIMEOUT_MS, signal: options.signal }, (signal) =>
    services.network.openSocket({ ...options, protocol: 'binary', signal }),
  );
