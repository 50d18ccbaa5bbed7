import axios from 'axios';
import { readHeaders } from '@/src/device/extraHeaders';
import { apiBaseUrl } from '@/src/domain/address';
import { errorFromReply } from './errorFromReply';
import { ProxmoxError } from './errors';
import { openPinnedSocket, pinnedAdapter, TIMEOUT_MS } from './transport';
import { versionAtLeast } from './version';

const FORM = { 'Content-Type': 'application/x-www-form-urlencoded' };

const encodeParams = (params = {}) =>
  new URLSearchParams(
    Object.entries(params)
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([name, value]) => [name, String(typeof value === 'boolean' ? Number(value) : value)]),
  ).toString();

const withQuery = (path, params) => [path, encodeParams(params)].filter(Boolean).join('?');

function credentialHeaders({ token, ticket, csrfToken } = {}, method) {
  if (token) return { Authorization: `PVEAPIToken=${token}` };
  if (!ticket) return {};
  return {
    Cookie: `PVEAuthCookie=${encodeURIComponent(ticket)}`,
    ...(method !== 'get' && { CSRFPreventionToken: csrfToken }),
  };
}

/** Only a form that is being tested has `headers` at hand. */
async function extraHeadersFor(address) {
  const headers = address.headers ?? (await readHeaders(address));
  if (!headers) throw new ProxmoxError('unauthorized', { signInCause: 'headersLost' });
  return headers;
}

function failureAt({ trustedByPhone }, thrown) {
  if (axios.isCancel(thrown)) return new ProxmoxError('cancelled');
  return trustedByPhone && thrown.kind === 'certificateUntrusted'
    ? new ProxmoxError('certificateChanged', { fingerprint: thrown.fingerprint })
    : thrown;
}

/**
 * The API at one address. Calls resolve with the reply's `data` and reject with a ProxmoxError.
 *
 * `getCredentials` gives `{ token }` or `{ ticket, csrfToken }`, and is awaited before each call.
 * `onError` sees every failure before the caller does. `onServerTime` gets each reply's date.
 */
export function createClient({
  address,
  serverVersion,
  getCredentials,
  onError,
  onServerTime,
  signal,
}) {
  const baseURL = apiBaseUrl(address);
  const pin = address.certFingerprint ?? null;
  const http = axios.create({ baseURL, pin, signal, adapter: pinnedAdapter, timeout: TIMEOUT_MS });

  let clockOffset = 0;

  function readClock({ headers }) {
    const time = Date.parse(headers.date);
    if (!time) return;
    clockOffset = time - Date.now();
    onServerTime?.(time);
  }

  async function authorized(method, call) {
    try {
      const extra = await extraHeadersFor(address);
      return await call({ ...extra, ...credentialHeaders(await getCredentials?.(), method) });
    } catch (thrown) {
      const error = failureAt(address, thrown);
      onError?.(error);
      throw error;
    }
  }

  const send = (method, path, params) =>
    authorized(method, async (headers) => {
      const reply = await http.request(
        method === 'post'
          ? { method, url: path, data: encodeParams(params), headers: { ...headers, ...FORM } }
          : { method, url: withQuery(path, params), headers },
      );
      if (reply.status >= 300) throw errorFromReply(reply);
      if (reply.data?.data === undefined) throw new ProxmoxError('notProxmox');
      readClock(reply);
      return reply.data;
    });

  const dataOf = (method) => async (path, params) => (await send(method, path, params)).data;

  return {
    get: dataOf('get'),
    post: dataOf('post'),
    delete: dataOf('delete'),
    /** For paged lists, whose `total` stands beside `data`. */
    getPage: (path, params) => send('get', path, params),
    openSocket: (path, params) =>
      authorized('get', (headers) =>
        openPinnedSocket({ url: baseURL + withQuery(path, params), headers, pin, signal }),
      ),
    /** The time on the server's clock, once it has replied. */
    now: () => Date.now() + clockOffset,
    /** Whether the server is this version or later: `since('6.2')`. */
    since: (version) => versionAtLeast(serverVersion, version),
  };
}
