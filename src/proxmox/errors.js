/**
 * Any failure to get an answer from a server. `kind` names an entry of strings/en/errors.json.
 * The message is only the kind, so that no host name or server text can reach a log.
 *
 * Where known: `status`, `detail` (the server's words), `parameters` (names refused with 400),
 * `missing` (`{ privilege, path }` on 403) and `fingerprint`.
 */
export class ProxmoxError extends Error {
  constructor(kind, facts = {}) {
    super(kind);
    Object.assign(this, { name: 'ProxmoxError', kind, parameters: [] }, facts);
  }
}

const GENERIC_REASON = /^(Bad Request|Forbidden|Internal Server Error|Not Implemented|Not Found)$/i;

function kindOf(status, method) {
  if (status < 400) return 'redirected';
  if (status === 400) return 'badRequest';
  if (status === 401) return 'unauthorized';
  if (status === 403) return 'forbidden';
  // On a write these can come from a proxy, and must not pass for a feature that is merely absent.
  if ((status === 404 || status === 501) && method === 'get') return 'unsupported';
  if (status >= 502 && status <= 504) return 'gateway';
  if (status >= 595) return 'nodeUnreachable';
  return 'server';
}

function missingPrivilege(text) {
  const [, path, privileges] = /Permission check failed \((\/[^,]*), ([^)]+)\)/.exec(text) ?? [];
  return path && { path, privilege: privileges.replaceAll('|', ' or ') };
}

/** Before 8.4 the server's words are only in the reason phrase; later also in `message`. */
export function errorFromReply({ status, statusText, data, config }) {
  const refused = Object.entries(data?.errors ?? {});
  const reason = GENERIC_REASON.test(statusText) ? '' : (statusText ?? '');
  const words = typeof data?.message === 'string' ? data.message : reason;
  const detail = refused.map(([name, why]) => `${name}: ${why}`.trim()).join('; ') || words.trim();
  return new ProxmoxError(kindOf(status, config.method), {
    status,
    detail,
    parameters: refused.map(([name]) => name),
    missing: missingPrivilege(detail),
  });
}
