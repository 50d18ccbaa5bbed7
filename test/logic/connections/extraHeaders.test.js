import fc from 'fast-check';
import { deleteConnection, saveConnection } from '@/src/actions/connections/editConnections';
import { withHeaderValues } from '@/src/actions/connections/testConnection';
import { clientFor } from '@/src/actions/server/clientFor';
import { readSecret } from '@/src/device/secrets';
import { apiBaseUrl } from '@/src/domain/address';
import { draftOf, formSchema, formValuesOf } from '@/src/domain/connectionForm';
import { headerSchema } from '@/src/domain/extraHeaders';
import { fetchRealms } from '@/src/proxmox/access';
import { getConnection } from '@/src/stores/connections';
import { setUpDevice, signIn } from '../../support/device';
import { keychain, setItemAsync } from '../../support/secureStore';

const GATE = { name: 'X-Gate', value: 'sesame' };
const parse = (typed, rules) =>
  headerSchema({ others: [{ name: 'X-Taken' }], ...rules }).safeParse({
    type: 'header',
    ...GATE,
    ...typed,
  });

test.each([
  [{ name: ' X-Gate: ', value: ' sesame\n' }, GATE],
  [{ name: '“X‑Gate”', value: 'sesame\u200B' }, GATE],
  [
    { type: 'basic', username: ' jo ', password: 'grüß:' },
    { name: 'Authorization', value: 'Basic am86Z3LDvMOfOg==' },
  ],
])('%j is the header %j', (typed, header) => {
  expect(parse(typed).data).toEqual(header);
});

test.each([
  [{ value: 'a\r\nX-Other: b' }, /line break/],
  [{ value: 'é' }, /without accents/],
  [{ value: 'x'.repeat(2001) }, /at most 2000/],
  [{ value: ' ' }, /Enter the value/],
  [{ name: 'X\nGate' }, /letters, digits/],
  [{ name: 'x-taken' }, /already has/],
  [{ name: 'cookie' }, /needs this header itself/],
  [{ name: 'Sec-WebSocket-Protocol' }, /needs this header itself/],
  [{ name: 'AUTHORIZATION' }, /API token needs/],
  [{ type: 'basic', username: 'jo', password: 'x' }, /API token needs/],
])('%j is refused', (typed, reason) => {
  expect(parse(typed, { withToken: true }).error.issues[0].message).toMatch(reason);
});

test('whatever passes is one sound header', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'aaaB1-_: \r\n\0\t\u2028é'),
    minLength: 1,
    maxLength: 4,
  });
  fc.assert(
    fc.property(text, text, (name, value) => {
      const { data } = parse({ name, value });
      fc.pre(Boolean(data));
      expect(`${data.name}: ${data.value}`).toMatch(/^[\w-]+: [!-~]([ -~]*[!-~])?$/);
    }),
    { seed: 4, numRuns: 50 },
  );
});

describe('a connection with a header', () => {
  let standIn;

  async function edit(change) {
    const saved = getConnection('lab');
    const draft = draftOf({ ...formValuesOf(saved), ...change }, { id: 'lab', saved });
    await saveConnection(await withHeaderValues(draft, saved));
    signIn();
  }

  async function sent() {
    await clientFor('lab').get('/version');
    return standIn.requests.at(-1).headers['X-Gate'];
  }

  beforeEach(async () => {
    standIn = await setUpDevice();
    await edit({ headers: [GATE] });
  });

  test('sends it on requests and sockets, also after a rename', async () => {
    await edit({ name: 'Renamed' });
    standIn.network.openSocket = jest.fn();
    await clientFor('lab').openSocket('/socket');
    expect([await sent(), standIn.network.openSocket.mock.lastCall[0].headers['X-Gate']]).toEqual([
      'sesame',
      'sesame',
    ]);
  });

  test('sends it to no other address', async () => {
    await expect(fetchRealms({ ...getConnection('lab'), port: 8007 })).rejects.toMatchObject({
      signInCause: 'headersLost',
    });
    expect(standIn.requests).toEqual([]);
    await edit({ host: 'other.test' });
    expect([await sent(), await readSecret('lab', 'headers')]).toEqual([undefined, null]);
  });

  test('takes it to a new address when asked to', async () => {
    const moved = { ...getConnection('lab'), host: 'other.test' };
    await edit({ host: moved.host, headersAddress: apiBaseUrl(moved) });
    expect(await sent()).toBe('sesame');
  });

  test('keeps it when saving a new value fails, and changes it when that works', async () => {
    const change = { headers: [{ ...GATE, value: 'new' }] };
    setItemAsync.mockRejectedValueOnce(new Error('locked'));
    await expect(edit(change)).rejects.toThrow('locked');
    expect(await sent()).toBe('sesame');
    await edit(change);
    expect(await sent()).toBe('new');
  });

  test('loses it when deleted', async () => {
    await deleteConnection('lab');
    expect(keychain.size).toBe(0);
  });

  test('cannot change to a token while the gateway has Authorization', () => {
    const { error } = formSchema({ others: [] }).safeParse({
      ...formValuesOf(getConnection('lab')),
      headers: [{ name: 'Authorization' }],
      authMethod: 'token',
      tokenId: 'a@pve!b',
      tokenSecret: 'c',
    });
    expect(error.issues).toMatchObject([
      { path: ['tokenId'], message: expect.stringMatching(/API token needs/) },
    ]);
  });
});
