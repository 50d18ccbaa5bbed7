import { planBulkPower } from '@/src/domain/bulkPower';
import { advanceOutage, namesNode, outageImpact } from '@/src/domain/nodeOutage';

const guest = (name, status, more) => ({ name, status, node: 'a', ...more });
const guests = [
  guest('up', 'running'),
  guest('off', 'stopped'),
  guest('paused', 'paused'),
  guest('hibernated', 'stopped', { lock: 'suspended' }),
  guest('crashed', 'stopped', { lock: 'backup' }),
  guest('restoring', 'stopped', { lock: 'create' }),
  guest('saving', 'running', { lock: 'backup' }),
  guest('haUp', 'running', { haState: 'started' }),
  guest('haOff', 'stopped', { haState: 'stopped' }),
  guest('haIgnored', 'stopped', { haState: 'ignored' }),
  guest('silent', 'unknown'),
  guest('elsewhere', 'running', { node: 'b' }),
];

function planned(action) {
  const templates = [guest('base', 'stopped')];
  const { touched, skipped } = planBulkPower(action, 'a', { guests, templates });
  const groups = [{ reason: 'touched', guests: touched }, ...skipped];
  return groups.map((group) => `${group.reason}: ${group.guests.map(({ name }) => name)}`);
}

test('Start all accounts for every guest of the node', () => {
  expect(planned('startAll')).toEqual([
    'touched: off,hibernated,crashed,haIgnored',
    'ha: haOff',
    'locked: restoring',
    'unknown: silent',
    'paused: paused',
    'running: up,saving,haUp',
    'template: base',
  ]);
});

test('Stop all accounts for every guest of the node', () => {
  expect(planned('stopAll')).toEqual([
    'touched: up,paused',
    'ha: haUp',
    'locked: saving',
    'unknown: silent',
    'stopped: off,hibernated,crashed,restoring,haOff,haIgnored',
    'template: base',
  ]);
});

describe('taking node a down', () => {
  /** In `members`, a capital letter is a node that is offline. */
  function impact(members, cluster, leaving = [], votes = null) {
    const nodes = [...members].map((name) => ({
      name,
      status: /[a-z]/.test(name) ? 'online' : 'offline',
    }));
    return outageImpact('a', { resources: { nodes, guests }, cluster, votes }, leaving);
  }

  test('counts its own guests', () => {
    expect(impact('abc')).toMatchObject({ running: 3, halted: 1, unknown: 1, underHa: 1 });
  });

  test.each([
    ['a', false],
    ['ab', true],
    ['abc', false],
    ['abC', true],
    ['abcd', false],
    ['abcD', true],
    ['abcdE', false],
  ])('among %s loses quorum: %s', (members, loses) => {
    expect(impact(members).losesQuorum).toBe(loses);
  });

  test.each([
    ['ab', { a: 1, b: 2 }, null, false],
    ['abc', { a: 3, b: 1, c: 1 }, null, true],
    ['ab', { a: 1, b: 1 }, { connected: true, votes: 1 }, false],
    ['ab', { a: 1, b: 1 }, { connected: false, votes: 1 }, true],
    ['abC', { a: 1, b: 1, C: 1 }, { connected: true, votes: 2 }, false],
  ])(
    'among %s with votes %j and QDevice %j loses quorum: %s',
    (members, byNode, qdevice, loses) => {
      expect(impact(members, undefined, [], { byNode, qdevice }).losesQuorum).toBe(loses);
    },
  );

  test('counts a node already told to go down as gone, and lost quorum as lost', () => {
    expect(impact('abc', { quorate: true }, ['b']).losesQuorum).toBe(true);
    expect(impact('aBC', { quorate: false }).losesQuorum).toBe(false);
  });

  test.each([
    ['abc', { localNode: 'a' }, true],
    ['abc', { localNode: 'b' }, false],
    ['abc', undefined, null],
    ['a', undefined, true],
  ])('among %s with %j cuts the link: %s', (members, cluster, cuts) => {
    expect(impact(members, cluster).isEntryNode).toBe(cuts);
  });
});

test('a reboot that passed unseen is told by the uptime, even on a node just booted', () => {
  const outage = { phase: 'leaving', sentAt: 0, uptime: 120 };
  const tenMinutesOn = (uptime) => advanceOutage(outage, { status: 'online', uptime }, 600_000);
  expect(tenMinutesOn(500)).toBeUndefined();
  expect(tenMinutesOn(715)).toEqual(outage);
});

test.each([
  ['pve1', true],
  [' Pve1 ', true],
  ['pve１\u200B', true],
  ['pve', false],
  ['pve11', false],
  ['', false],
])('%j names pve1: %s', (typed, names) => expect(namesNode(typed, 'pve1')).toBe(names));
