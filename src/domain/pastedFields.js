import { splitAddress, tidyPathPrefix } from './address';
import { bareValue } from './plainText';
import { splitAtRealm } from './realms';

// Anything longer is left as it is, for its field's limit to refuse.
const LONGEST_PASTE = 2000;

const BUILT_IN_REALMS = [{ name: 'pam' }, { name: 'pve' }];

function splitToken(text) {
  const bare = text.replace(/^(Authorization:\s*)?PVEAPIToken[= ]/i, '');
  const [, tokenId, tokenSecret] = /^(\S+@[^\s@!]+![^\s=]+)(?:[\s=]+(.*))?$/.exec(bare) ?? [];
  return tokenId && { authMethod: 'token', tokenId, ...(tokenSecret && { tokenSecret }) };
}

/** A directory's usernames can be mail addresses, so an ending with a dot must be a known realm. */
function splitUser(text, chosenRealm, realms) {
  const [, username, realm] = /^(.+)@([^@.]+)$/.exec(text) ?? [];
  return (
    splitAtRealm(text, [{ name: chosenRealm }, ...realms, ...BUILT_IN_REALMS]) ??
    (realm ? { username, realm } : { username: text })
  );
}

const splitters = {
  port: (text) => ({ port: text.replace(/^:/, '') }),
  pathPrefix: (text) => ({ pathPrefix: tidyPathPrefix(text) }),
  host: splitAddress,
  realm: (text) => ({ realm: text.replace(/^@/, '') }),
  username: (text, { realm }, realms) => ({
    username: '',
    ...(splitToken(text) ?? splitUser(text, realm, realms)),
  }),
  tokenSecret: (text) => ({ tokenSecret: '', ...(splitToken(text) ?? { tokenSecret: text }) }),
  tokenId: (text, { authMethod }) => ({ tokenId: text, ...splitToken(text), authMethod }),
};

export const PASTE_TARGETS = Object.keys(splitters);

/** The form's values, with what was pasted into the named fields moved to where it belongs. */
export const spreadPasted = (values, names = PASTE_TARGETS, realms = []) =>
  names.reduce(
    (all, name) =>
      all[name].length > LONGEST_PASTE
        ? all
        : { ...all, ...splitters[name]?.(bareValue(all[name]), all, realms) },
    values,
  );
