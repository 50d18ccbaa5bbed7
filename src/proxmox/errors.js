// What each kind of failure means to the code that meets it:
//   silent          no node answered at all
//   connectionLost  the request did not reach Proxmox, or something else answered for it
//   wholeNode       every request to that node fails in the same way
//   temporary       trying again later may work
//   permanent       trying again would only be refused again
//   mayHaveRun      a write may have been carried out all the same
//   fromNode        the node itself turned the request down
//   hasReason       the server's words say more than ours
//   endsSession     the user must sign in again
const TRAITS_BY_KIND = {
  unreachable: ['silent', 'connectionLost', 'temporary', 'mayHaveRun'],
  timeout: ['silent', 'connectionLost', 'temporary', 'mayHaveRun'],
  gateway: ['silent', 'connectionLost', 'temporary', 'mayHaveRun'],
  blocked: ['connectionLost', 'temporary'],
  redirected: ['connectionLost', 'temporary'],
  notProxmox: ['connectionLost', 'temporary', 'mayHaveRun'],
  nodeUnreachable: ['wholeNode', 'temporary'],
  nodeRefused: ['wholeNode', 'temporary'],
  tooSlow: ['temporary', 'mayHaveRun'],
  consoleRefused: ['temporary'],
  // Temporary, because an upgrade restarts the services that answer.
  server: ['fromNode', 'hasReason', 'temporary'],
  badRequest: ['fromNode', 'hasReason'],
  forbidden: ['fromNode', 'hasReason', 'permanent'],
  unsupported: ['fromNode', 'permanent'],
  unauthorized: ['endsSession'],
  certificateChanged: ['endsSession'],
  certificateUntrusted: ['endsSession'],
  upgradeRefused: [],
  unconfirmed: [],
  tooLarge: [],
  cancelled: [],
  noNetworkModule: [],
};

export const ERROR_KINDS = Object.keys(TRAITS_BY_KIND);

const hasTrait = (trait) => (error) => TRAITS_BY_KIND[error?.kind]?.includes(trait) ?? false;

export const isSilence = hasTrait('silent');
export const isConnectionLost = hasTrait('connectionLost');
export const failsWholeNode = hasTrait('wholeNode');
export const isTemporary = hasTrait('temporary');
export const isPermanent = hasTrait('permanent');
export const mayHaveRun = hasTrait('mayHaveRun');
export const isFromNode = hasTrait('fromNode');
export const hasServerReason = hasTrait('hasReason');
export const endsSession = hasTrait('endsSession');

/**
 * Any failure to get an answer from a server. Each `kind` has its words in strings/en/errors.json.
 * The message is only the kind, so that no host name or server text can reach a log.
 *
 * Where known: `status`, `detail` (the server's words), `parameters` (names refused with 400),
 * `missing` (`{ privilege, path }` on 403), `node` and `fingerprint`.
 */
export class ProxmoxError extends Error {
  constructor(kind, facts = {}) {
    super(kind);
    Object.assign(this, { name: 'ProxmoxError', kind, parameters: [] }, facts);
  }
}
