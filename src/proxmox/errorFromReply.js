import { ProxmoxError } from './errors';
import { asRecord, asText } from './fields';
import { repairText } from './repairText';

const MOST_CHARACTERS = 1000;
const GENERIC_REASON = /^(Bad Request|Forbidden|Internal Server Error|Not Implemented|Not Found)$/i;

function kindOf(status, method, body) {
  if (status < 400) return 'redirected';
  if (status === 400) return 'badRequest';
  if (status === 401) return 'unauthorized';
  // Proxmox never answers with a web page.
  const isPage = typeof body === 'string' && /^\s*</.test(body);
  if (status === 403) return isPage ? 'blocked' : 'forbidden';
  // On a write these can come from a proxy, and must not be mistaken for a missing feature.
  if ((status === 404 || status === 501) && method === 'get') return 'unsupported';
  // Cloudflare reports a dead server with 520 to 530, and not always as a web page.
  if ((status >= 502 && status < 595) || (status >= 500 && isPage)) return 'gateway';
  if (status >= 595) return 'nodeUnreachable';
  return 'server';
}

const asMessage = (value) => asText(repairText(value));

function missingPrivilege(text) {
  const [, path, privileges] = /Permission check failed \((\/[^,]*), ([^)]+)\)/.exec(text) ?? [];
  return path && { path, privilege: privileges.replaceAll('|', ' or ') };
}

/** Before 8.4 the server's words are only in the reason phrase; later also in `message`. */
export function errorFromReply({ status, statusText, data, config }) {
  const refused = Object.entries(asRecord(data?.errors));
  const reason = GENERIC_REASON.test(statusText) ? '' : (statusText ?? '');
  const words = asMessage(data?.message) ?? asMessage(reason) ?? '';
  const complaints = refused.map((entry) => entry.map(asMessage).filter(Boolean).join(': '));
  const detail = (complaints.join('; ') || words).slice(0, MOST_CHARACTERS);
  return new ProxmoxError(kindOf(status, config.method, data), {
    status,
    detail,
    parameters: refused.map(([name]) => name),
    missing: missingPrivilege(detail),
  });
}
