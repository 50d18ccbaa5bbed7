const named = (realms, wanted) =>
  realms.find(({ name }) => name === wanted) ??
  realms.find(({ name }) => name.toLowerCase() === wanted.toLowerCase());

/** A `username` that ends in one of the server's `realms`, split there. Otherwise nothing. */
export function splitAtRealm(text, realms) {
  const [, username, ending] = /^(.+)@([^@]+)$/.exec(text) ?? [];
  const realm = ending && named(realms, ending);
  return realm && { username, realm: realm.name };
}

/** A realm as the server spells it, since Proxmox tells upper case from lower. */
export const spelledAsIn = (realms, realm) => named(realms, realm)?.name ?? realm;

/** Why no password could sign this user in, as far as the server's `realms` tell. */
export function realmProblem({ username, realm, serverVersion }, realms) {
  if (realms.length === 0) return undefined;
  // A login that has worked before is spelt right, whatever it looks like.
  if (!serverVersion && splitAtRealm(username, realms)) return 'realmInUsername';
  const found = realms.find(({ name }) => name === realm);
  if (!found) return 'realm';
  return found.openId ? 'openId' : undefined;
}
