import fc from 'fast-check';
import { apiBaseUrl } from '@/src/domain/address';
import { connectionSchema } from '@/src/domain/connection';
import { draftOf, formSchema, formValuesOf } from '@/src/domain/connectionForm';
import { spreadPasted } from '@/src/domain/pastedFields';
import { codeAfterInput, tidyRecoveryKey } from '@/src/domain/secondFactor';
import { connection } from '../../support/device';

const valid = { ...formValuesOf(), name: 'New', host: 'pve.lan' };
const token = { authMethod: 'token', tokenId: 'a@pve!phone', tokenSecret: 'ab-12' };
const parse = (typed, saved) =>
  formSchema({ saved, others: [{ name: 'Taken' }] }).safeParse(
    spreadPasted({ ...(saved ? formValuesOf(saved) : valid), ...typed }),
  );

test.each([
  [{ host: 'https://pve.lan:8006/#v1:0:18', https: false, port: '1' }, {}],
  [{ host: ' PVE.lan\u200B ' }, {}],
  [{ host: '[fd00::5]' }, { host: 'fd00::5' }],
  [{ host: 'fd00::5' }, { host: 'fd00::5' }],
  [{ host: '[FD00::5]:443' }, { host: 'fd00::5', port: '443' }],
  [
    { host: 'http://pve.lan/pve/api2/json/version?x' },
    { https: false, port: '80', pathPrefix: '/pve' },
  ],
  [{ host: '<https://pve.lan:8006/>,' }, {}],
  [{ host: '“ｐｖｅ。lan：8006”' }, {}],
  [{ host: '`pve\u20111.lan`' }, { host: 'pve-1.lan' }],
  [{ host: '192.0.2.10/24' }, { host: '192.0.2.10' }],
  [{ host: 'fd00::5/64' }, { host: 'fd00::5' }],
  [{ host: '192.0.2.10:8006/1' }, { host: '192.0.2.10', pathPrefix: '/1' }],
  [{ port: ':٨٠٠٦' }, {}],
  [{ ...token, tokenId: '│ a@pve!phone │', tokenSecret: '"ab–12"' }, token],
  [{ ...token, tokenId: "'Authorization: PVEAPIToken=a@pve!phone=ab-12'" }, token],
  [{ username: 'o’brien' }, { username: "o'brien" }],
  [{ pathPrefix: '/pve/' }, { pathPrefix: '/pve' }],
  [{ pathPrefix: '/' }, {}],
  [{ username: 'root@pam', realm: 'pve' }, {}],
  [{ username: 'jo@example.com' }, { username: 'jo@example.com' }],
  [{ username: 'jo@example.com@ldap' }, { username: 'jo@example.com', realm: 'ldap' }],
  [{ authMethod: 'token', tokenId: 'a@pve!phone=ab-12\n' }, token],
  [{ authMethod: 'token', tokenSecret: 'Authorization: PVEAPIToken=a@pve!phone=ab-12' }, token],
  [{ username: 'a@pve!phone=ab-12' }, { ...token, username: '' }],
])('pasting %j fills the right fields', (typed, filled) => {
  expect(parse(typed).data).toEqual({ ...valid, ...filled });
});

test.each([
  ['name', [' ', '\u200B', 'x'.repeat(41), ' taken ']],
  [
    'host',
    ['', 'a b', '192.168.1.300', '10.1', 'fd00:::5', '-a.lan', 'a..b', 'root@pve.lan', 'ssh://pve'],
  ],
  ['port', ['', '0', '65536', '80.5', '1e3', '-1']],
  ['pathPrefix', ['pve', '/a b', '/a?b', '/a/../b', '/%2e%2e', '//a']],
  ['username', ['', 'a b']],
  ['realm', ['']],
  ['tokenId', ['', 'phone', 'a@pve', 'a\r\nb@pve!c', 'é@pve!phone']],
  ['tokenSecret', ['', 'a\nb', 'a b']],
])('a bad %s is refused beside its field', (name, examples) => {
  for (const example of examples) {
    const { error } = parse({ ...(name in token && token), [name]: example });
    expect([example, ...new Set(error?.issues.map(({ path }) => path[0]))]).toEqual([
      example,
      name,
    ]);
  }
});

test('whatever passes the form makes a sound URL and header', () => {
  const noise = fc.string({ unit: fc.constantFrom(...'ab1.-:/@!=#?%[] \n\0é'), maxLength: 3 });
  const fieldName = fc.constantFrom('host', 'pathPrefix', 'tokenId', 'tokenSecret');
  fc.assert(
    fc.property(fieldName, noise, noise, (name, before, after) => {
      const { data } = parse({ ...token, [name]: before + { ...valid, ...token }[name] + after });
      fc.pre(Boolean(data));
      const draft = draftOf(data, { id: 'new' });
      expect(new URL(apiBaseUrl(connectionSchema.parse(draft.connection)))).toMatchObject({
        hostname: data.host,
        pathname: `${data.pathPrefix}/api2/json`,
      });
      expect(draft.connection.tokenId + draft.tokenSecret).toMatch(/^[!-~]+$/);
    }),
    { seed: 2, numRuns: 100 },
  );
});

test.each([
  [{ name: 'Renamed' }, 'AA', true],
  [{ pathPrefix: '/pve' }, 'AA', false],
  [{ host: 'other.test' }, null, false],
  [{ port: '443' }, null, false],
  [{ https: false }, null, false],
  [{ acceptSelfSigned: false }, null, true],
  [{ username: 'other' }, 'AA', false],
])('the edit %j leaves pin %s and password %s', (edit, certFingerprint, hasSecret) => {
  const saved = { ...connection, certFingerprint: 'AA', hasSecret: true };
  expect(draftOf(parse(edit, saved).data, { id: saved.id, saved }).connection).toMatchObject({
    certFingerprint,
    hasSecret,
  });
});

test('a token connection can go back to a password', () => {
  const saved = { ...connection, authMethod: 'token', tokenId: 'root@pam!phone', hasSecret: true };
  const { data } = parse({ authMethod: 'password' }, saved);
  expect(draftOf(data, { id: saved.id, saved }).connection).toMatchObject({
    authMethod: 'password',
    tokenId: null,
    hasSecret: false,
  });
});

test.each([
  ['12', '3', 2, '123'],
  ['1', '12', 0, '12'],
  ['12', 'x', 2, '12'],
  ['12', '987 654', 2, '987654'],
  ['', '٩٨٧ ۶۵４', 0, '987654'],
  ['123456', '6987654', 5, '987654'],
  ['123456', '67', 5, '123456'],
  ['123456', '', 5, '12345'],
])('the code %j with %j in box %d is %j', (code, text, index, expected) => {
  expect(codeAfterInput(code, text, index)).toBe(expected);
});

test('recovery keys are read as people copy them', () => {
  expect(tidyRecoveryKey('3: 0A1B 2c3d–4e5f6a7b\n')).toBe('0a1b-2c3d-4e5f-6a7b');
  expect(tidyRecoveryKey('“3. 0a1b-2c3d-\u200B4e5f-6a7b”')).toBe('0a1b-2c3d-4e5f-6a7b');
  expect(tidyRecoveryKey('123456')).toBeNull();
});

test.each(['name', 'host', 'pathPrefix', 'username', 'realm', 'tokenId', 'tokenSecret'])(
  'a megabyte in %s is refused with its limit',
  (name) => {
    for (const filler of ['a', ' ', '/']) {
      const { error } = parse({ ...(name in token && token), [name]: `/a${filler.repeat(1e6)}a` });
      expect(error.issues).toMatchObject([
        { path: [name], message: expect.stringMatching(/^Use at most \d+ characters/) },
      ]);
    }
  },
);

test('a built-in realm is understood in any letter case', () => {
  expect(spreadPasted({ ...formValuesOf(), username: ' oncall@PVE ' })).toMatchObject({
    username: 'oncall',
    realm: 'pve',
  });
});
