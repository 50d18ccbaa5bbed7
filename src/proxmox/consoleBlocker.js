/** Servers explain these refusals badly or not at all, so the cause comes from login and version. */
export function consoleBlockerOf(client, { authMethod, realm }, { vmid }, { kind }) {
  const takesTokens = vmid
    ? client.since('9.1.9') || (client.since('8.4.19') && !client.since('9'))
    : client.since('9.0.13');
  if (
    authMethod === 'token' &&
    !takesTokens &&
    (kind === 'consoleRefused' || (!vmid && ['server', 'badRequest'].includes(kind)))
  ) {
    return 'token';
  }
  if (kind !== 'forbidden') return null;
  return !vmid && realm !== 'pam' && !client.since('8.0.8') ? 'realm' : 'privilege';
}
