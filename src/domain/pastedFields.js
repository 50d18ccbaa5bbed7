import { splitAddress, tidyPathPrefix } from './address';
import { bareValue } from './plainText';

function splitToken(text) {
  const bare = text.replace(/^(Authorization:\s*)?PVEAPIToken[= ]/i, '');
  const [, tokenId, tokenSecret] = /^(\S+@[^\s@!]+![^\s=]+)(?:[\s=]+(.*))?$/.exec(bare) ?? [];
  return tokenId && { authMethod: 'token', tokenId, ...(tokenSecret && { tokenSecret }) };
}

/** A directory's usernames can be mail addresses, so an ending with a dot is not taken for a realm. */
function splitUser(text, chosenRealm) {
  const [, username, realm] = /^(.+)@([^@]+)$/.exec(text) ?? [];
  const isRealm = realm && (realm === chosenRealm || !realm.includes('.'));
  return isRealm ? { username, realm } : { username: text };
}

const splitters = {
  port: (text) => ({ port: text.replace(/^:/, '') }),
  pathPrefix: (text) => ({ pathPrefix: tidyPathPrefix(text) }),
  host: splitAddress,
  realm: (text) => ({ realm: text.replace(/^@/, '') }),
  username: (text, { realm }) => ({
    username: '',
    ...(splitToken(text) ?? splitUser(text, realm)),
  }),
  tokenSecret: (text) => ({ tokenSecret: '', ...(splitToken(text) ?? { tokenSecret: text }) }),
  tokenId: (text, { authMethod }) => ({ tokenId: text, ...splitToken(text), authMethod }),
};

export const PASTE_TARGETS = Object.keys(splitters);

/** The form's values, with what was pasted into the named fields moved to where it belongs. */
export const spreadPasted = (values, names = PASTE_TARGETS) =>
  names.reduce(
    (all, name) => ({ ...all, ...splitters[name]?.(bareValue(all[name]), all) }),
    values,
  );
