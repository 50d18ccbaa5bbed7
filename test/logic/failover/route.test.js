import { clusterStatusQuery, nodeFingerprintsQuery } from '@/src/actions/cluster/clusterQueries';
import { resourcesQuery } from '@/src/actions/cluster/resourcesQuery';
import {
  offerSavedSecret,
  offerSecondFactor,
  offerToCluster,
} from '@/src/actions/connections/signIn';
import { guessQuorum } from '@/src/actions/failover/quorumGuess';
import { clientFor } from '@/src/actions/server/clientFor';
import { serverQuery } from '@/src/actions/server/serverQuery';
import { NetworkError } from '@/src/device/network';
import { readSecret, saveSecret } from '@/src/device/secrets';
import { addedAddressSchema, fallbackAddresses } from '@/src/domain/fallbackAddresses';
import { withRememberedNames } from '@/src/domain/guestNames';
import { pause } from '@/src/domain/pause';
import { queryClient } from '@/src/proxmox/queryClient';
import { useAddresses } from '@/src/stores/addresses';
import { getConnection, patchConnection } from '@/src/stores/connections';
import { getFallback } from '@/src/stores/fallbacks';
import { useRememberedNames } from '@/src/stores/guestNames';
import { getSession } from '@/src/stores/sessions';
import { createDemoServer, dropLink, replyOf } from '../../faults/demoServer';
import { connection, setUpDevice, signIn } from '../../support/device';

const OWN = connection.host;
const never = () => new Promise(() => {});
const wrongCertificate = () =>
  Promise.reject(new NetworkError('certificateChanged', { fingerprint: 'AA' }));

let server;
let sent;

/** Gives each host a fault. atlas is at the connection's own name and at 127.0.0.1. */
function breakHosts(faults) {
  server.fault = (answer, line, call) => {
    sent.push({ line, ...call });
    return { '127.0.0.1': faults[OWN], ...faults }[call.host]?.(answer, line, call);
  };
}

async function outcomeOf(promise, ms = 20_000) {
  const outcome = promise.catch((error) => error.signInCause ?? error.kind);
  await jest.advanceTimersByTimeAsync(ms);
  return Promise.race([outcome, 'still waiting']);
}

const read = (query) => outcomeOf(queryClient.fetchQuery(serverQuery('lab', query)), 0);
const learn = () => read(clusterStatusQuery).then(() => read(nodeFingerprintsQuery));
const askVersion = (ms) => outcomeOf(clientFor('lab').get('/version'), ms);
const VERSION = { version: '9.1.9' };

beforeEach(async () => {
  jest.useFakeTimers();
  server = createDemoServer({ guests: 24 });
  (await setUpDevice()).network.request = server.request;
  sent = [];
  await learn();
});

describe.each([
  ['refuses', dropLink],
  ['is dead behind Cloudflare', () => replyOf(530, 'error code: 1033')],
  ['is silent', never],
])('when the entry node %s', (_, death) => {
  test('a read is answered by another within a third of the timeout', async () => {
    breakHosts({ [OWN]: death, '127.0.0.2': never });
    expect(await askVersion(5000)).toMatchObject(VERSION);
    expect(getFallback('lab').node).toBe('cygnus');
  });

  test('a write is sent once, and the next goes to another node', async () => {
    breakHosts({ [OWN]: death });
    const client = clientFor('lab');
    expect(await outcomeOf(client.post('/first'))).toMatch(/^(unreachable|gateway)$/);
    await outcomeOf(client.delete('/second'));
    expect(sent.filter(({ line }) => !line.startsWith('GET'))).toMatchObject([
      { line: 'POST /first', host: OWN },
      { line: 'DELETE /second', host: '127.0.0.2' },
    ]);
  });

  test.each([
    ['shows another certificate', wrongCertificate],
    ['refuses the ticket', (answer, line) => (line === 'GET /version' ? replyOf(401) : answer())],
  ])('a node that %s is skipped', async (__, fault) => {
    breakHosts({ [OWN]: death, '127.0.0.2': fault });
    await askVersion();
    expect(getFallback('lab').node).toBe('cygnus');
    expect(getSession('lab')).toBeDefined();
  });
});

test('one slow request dials no other node', async () => {
  breakHosts({ [OWN]: (answer, line) => (line === 'GET /version' ? never() : answer()) });
  expect(await askVersion()).toBe('timeout');
  expect(sent.filter(({ host }) => host !== OWN)).toEqual([]);
});

test("a gap in the phone's own signal changes no address", async () => {
  const backAt = Date.now() + 1800;
  server.fault = () => (Date.now() < backAt ? never() : undefined);
  await askVersion();
  expect(getFallback('lab')).toBeUndefined();
});

test('a changed certificate ends the session only at the own address', async () => {
  breakHosts({ [OWN]: dropLink });
  await askVersion();
  breakHosts({ [OWN]: dropLink, '127.0.0.2': wrongCertificate });
  expect(await askVersion()).toMatchObject(VERSION);
  breakHosts({ [OWN]: wrongCertificate, '127.0.0.2': dropLink, '127.0.0.3': dropLink });
  expect(await askVersion()).toBe('certificateChanged');
  expect(getSession('lab')).toBeUndefined();
});

test.each([
  [6, VERSION],
  [40, 'tooSlow'],
])('a reply that arrives in %i parts, 10 seconds apart, gives %j', async (parts, outcome) => {
  server.fault = async (answer, _, { onProgress }) => {
    for (let part = 0; part < parts; part += 1) await pause(10_000).then(onProgress);
    return answer();
  };
  expect([await askVersion(400_000)]).toMatchObject([outcome]);
});

describe('signing in', () => {
  async function logInAs({ id }) {
    const [username, realm] = id.split('@');
    await patchConnection('lab', { username, realm, hasSecret: true });
    return getConnection('lab');
  }

  test('a saved Linux password that another node refuses is kept', async () => {
    const root = await logInAs({ id: 'root@pam' });
    await saveSecret('lab', 'password', 'only on atlas');
    breakHosts({ [OWN]: dropLink });
    expect(await outcomeOf(offerSavedSecret(root))).toBe('otherNode');
    expect(await readSecret('lab', 'password')).toBe('only on atlas');
  });

  test.each([
    [[], ['code', 'code']],
    [['127.0.0.3'], ['code', 'code']],
    [
      ['127.0.0.2', '127.0.0.3'],
      ['noQuorum', 'noQuorum'],
    ],
    [
      ['127.0.0.1', '127.0.0.2', '127.0.0.3'],
      ['code', 'codeAgain'],
    ],
  ])('with %j silent, two refused codes are blamed on %j', async (hosts, causes) => {
    const { totp: login } = server.logins;
    const user = await logInAs(login);
    breakHosts(Object.fromEntries(hosts.map((host) => [host, never])));
    const { challenge } = await outcomeOf(offerToCluster(user, login.password));
    const answer = () =>
      outcomeOf(offerSecondFactor(user, challenge, { factor: 'code', value: '' }));
    expect([await answer(), await answer()]).toEqual(causes);
  });

  test('addresses that the user removed are neither dialled nor taken for dead nodes', async () => {
    await useAddresses.change('lab', () => ({ removed: ['127.0.0.2', '127.0.0.3'] }));
    breakHosts({ '127.0.0.2': never, '127.0.0.3': never });
    expect(await outcomeOf(guessQuorum(connection))).toBeNull();
    expect(sent).toEqual([]);
  });
});

describe('addresses', () => {
  const learntFor = (change) =>
    fallbackAddresses({ ...connection, ...change }, useAddresses.get('lab'));

  test.each([
    [{ host: '127.0.0.1', port: 443 }, [443, 443]],
    [{ host: '127.0.0.1', port: 443, pathPrefix: '/pve' }, [8006, 8006, 8006]],
    [{ host: 'router.test', port: 18006 }, [8006, 8006, 8006]],
  ])('those learnt through %j have the ports %j', (change, ports) => {
    expect(learntFor(change)).toMatchObject(ports.map((port) => ({ port, pathPrefix: '' })));
  });

  test("none carries a gateway's headers", () => {
    const [address] = learntFor({ headerNames: ['X-Key'], headers: { 'X-Key': 'secret' } });
    for (const field of ['id', 'headers', 'headerNames']) expect(address).not.toHaveProperty(field);
  });

  test('they are forgotten with the server, and not learnt over plain HTTP', async () => {
    await patchConnection('lab', { https: false });
    signIn();
    await learn();
    expect(learntFor({})).toEqual([]);
  });

  test.each([
    [' PVE2.vpn ', { host: 'pve2.vpn', port: 8006 }],
    ['https://[::1]:443/#v1:0', { host: '::1', port: 443 }],
    ['', 'missing'],
    ['two words', 'host'],
    ['pve2:70000', 'port'],
    ['http://pve2', 'notDirect'],
    ['pve2/pve', 'notDirect'],
    [OWN, 'taken'],
  ])('adding %j gives %j', (address, outcome) => {
    const { data, error } = addedAddressSchema([connection]).safeParse({ address });
    expect(data?.address ?? error.issues[0].message).toEqual(outcome);
  });
});

test('guests keep their names, and templates stay templates, once the server forgets them', async () => {
  const names = ({ guests, templates }) =>
    [guests, templates].map((list) => list.map(({ name }) => name));
  const before = await read(resourcesQuery);
  for (const { name } of server.world.nodes) server.world.setNodeOnline(name, false).lostAt -= 600;
  await useRememberedNames.load();
  const after = await read(resourcesQuery);
  expect([before.templates.length > 0, after.templates.length]).toEqual([true, 0]);
  expect(names(withRememberedNames(after, useRememberedNames.get('lab').entries))).toEqual(
    names(before),
  );
});
