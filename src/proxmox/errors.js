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
