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

function failureAt({ trustedByPhone, isFallback }, thrown) {
  if (axios.isCancel(thrown)) return new ProxmoxError('cancelled');
  // On another network, a node's private address can belong to any device.
  if (isFallback && thrown.kind === 'certificateChanged')
    return new ProxmoxError('unreachable', { fingerprintSeen: thrown.fingerprint });
  return trustedByPhone && thrown.kind === 'certificateUntrusted'
    ? new ProxmoxError('certificateChanged', { fingerprint: thrown.fingerprint })
    : thrown;
}

/**
 * The API of one cluster. Calls resolve with the reply's `data` and reject with a ProxmoxError.
 *
 * Calls go to `address`, or wherever `route(sendTo, { repeatable })` takes them by calling
 * `sendTo(address, { signal, onProgress })`.
 * `getCredentials` gives `{ token }` or `{ ticket, csrfToken }`, and is awaited before each call.
 * `onError` sees every failure before the caller does. `onServerTime` gets each reply's date.
 */
export function createClient({
  address,
  route = (sendTo) => sendTo(address, {}),
  serverVersion,
  getCredentials,
  onError,
  onServerTime,
  signal,
  timeout = TIMEOUT_MS,
}) {
  const http = axios.create({ adapter: pinnedAdapter, timeout });

  let clockOffset = 0;

  function readClock({ headers }) {
    const time = Date.parse(headers.date);
    if (!time) return;
    clockOffset = time - Date.now();
    onServerTime?.(time);
  }

  const authorized = ({ method, repeatable }, call) =>
    route(
      async (at, watch) => {
        try {
          const extra = await extraHeadersFor(at);
          return await call({
            baseURL: apiBaseUrl(at),
            pin: at.certFingerprint ?? null,
            headers: { ...extra, ...credentialHeaders(await getCredentials?.(), method) },
            signal: AbortSignal.any([signal, watch.signal].filter(Boolean)),
            onProgress: watch.onProgress,
          });
        } catch (thrown) {
          throw failureAt(at, thrown);
        }
      },
      { repeatable },
    );

  const request = (method, path, params, { repeatable = method === 'get' } = {}) =>
    authorized({ method, repeatable }, async ({ headers, ...target }) => {
      const content =
        method === 'post'
          ? { url: path, data: encodeParams(params), headers: { ...headers, ...FORM } }
          : { url: withQuery(path, params), headers };
      const reply = await http.request({ method, ...target, ...content });
      if (reply.status >= 300) throw errorFromReply(reply);
      if (reply.data?.data === undefined) throw new ProxmoxError('notProxmox');
      readClock(reply);
      return reply.data;
    });

  /** A node checks a forwarded ticket again, and its 401 looks the same as the entry node's. */
  async function nameRefusingNode(path, error) {
    const [, node] = /^\/nodes\/([^/]+)\//.exec(path) ?? [];
    if (error.status !== 401 || !node) throw error;
    await request('get', '/version');
    throw new ProxmoxError('nodeRefused', { node: decodeURIComponent(node) });
  }

  function report(error) {
    onError?.(error);
    throw error;
  }

  const send = (method, path, ...more) =>
    request(method, path, ...more)
      .catch((error) => nameRefusingNode(path, error))
      .catch(report);

  const dataOf =
    (method) =>
    async (...call) =>
      (await send(method, ...call)).data;

  return {
    get: dataOf('get'),
    /** A third argument, `{ repeatable: true }`, is for a POST that changes nothing. */
    post: dataOf('post'),
    delete: dataOf('delete'),
    /** For paged lists, whose `total` stands beside `data`. */
    getPage: (path, params) => send('get', path, params),
    openSocket: (path, params) =>
      authorized({ method: 'get', repeatable: false }, (target) =>
        openPinnedSocket({ ...target, url: withQuery(path, params) }),
      ).catch(report),
    /** The time on the server's clock, once it has replied. */
    now: () => Date.now() + clockOffset,
    /** Whether the server is this version or later: `since('6.2')`. */
    since: (version) => versionAtLeast(serverVersion, version),
  };
}
