import { PROXY_PREFIX } from './cluster/startCluster.mjs';

const NAMES = {
  root: 'Home lab',
  totp: 'Home lab, two-factor',
  auditor: 'Home lab, read-only',
  token: 'Home lab, API token',
  emptyToken: 'Home lab, unprivileged token',
};

/** A saved connection for one of the cluster's logins, with its secret. Tokens go by the proxy. */
export function demoConnection(cluster, login, overrides) {
  const { id, password, secret } = cluster.logins[login];
  const [username, realm] = id.split(/[@!]/);
  return {
    id: `demo-${login}`,
    name: NAMES[login],
    host: '127.0.0.1',
    port: secret ? cluster.proxyPort : cluster.port,
    pathPrefix: secret ? PROXY_PREFIX : '',
    https: true,
    acceptSelfSigned: true,
    certFingerprint: cluster.fingerprint,
    trustedByPhone: false,
    headerNames: [],
    authMethod: secret ? 'token' : 'password',
    username,
    realm,
    tokenId: secret ? id : null,
    hasSecret: true,
    rememberPassword: !secret,
    lastSeenAt: null,
    serverVersion: null,
    secret: secret ?? password,
    ...overrides,
  };
}
