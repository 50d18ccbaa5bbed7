import {
  addCeph,
  addReplication,
  makeHealthy,
  PROBLEMS,
  stageProblem,
} from '../../dev/cluster/problems.mjs';
import { signIn } from '../support/device';
import { connectAs } from './demoLogin';
import { openScreen, press, readAgain, shown } from './screens';

const DAY_MS = 86_400_000;
const NOT_PROBLEMS = ['ha-maintenance', 'no-backup-job'];

const WORDS = {
  'no-quorum': /The cluster has lost quorum\nGuests cannot be started/,
  'node-offline': /cygnus is offline\nThe state of 8 guests is unknown/,
  'ha-fence': /HA is fencing cygnus\nIt will restart postgres-02 on another node/,
  'ha-recovery': /HA is recovering mail/,
  'ha-error': /k3s-control is in HA error/,
  'ha-maintenance': /borealis is in maintenance mode/,
  ceph: /Ceph reports HEALTH_WARN\n1 osds down\nDegraded data redundancy.*\nOptions/,
  'io-error': /home-assistant is paused by an I\/O error/,
  'guest-died': /opnsense is not running\nIt is set to start at boot, and no task stopped it/,
  'zfs-degraded': /Pool tank on atlas is at risk\nState DEGRADED/,
  'ssd-failing': /\/dev\/sdc on atlas may be failing\n24 pending sectors/,
  'storage-offline': /local is not available\n.* cannot reach/,
  'storage-full': /backup-nfs is 97% full\n120 GiB left/,
  'thin-metadata': /Metadata of (pve\/)?data on atlas is 93% full/,
  'container-disk': /The disk of jellyfin is 96% full\n1.3 GiB left/,
  'node-ram': /borealis is using 9\d% of its RAM/,
  'hot-cpu': /The CPU of atlas is at 91 °C/,
  replication:
    /Replication of postgres-01 to borealis is failing\nLast success: .*\n.*out of space/,
  'failed-task': /Package list update on atlas failed\n.*exit code 100/,
  certificate: /The certificate of atlas expires in 3 d/,
  'no-backup-job': /2 guests are in no backup job\npihole and jellyfin/,
};

async function openHealthyDashboard(pve) {
  const server = await connectAs('auditor', { pve, guests: 24 });
  // A token's session outlasts the day that passes between two readings of a disk.
  signIn('lab', { token: 'token' });
  [makeHealthy, addCeph, addReplication].forEach((prepare) => prepare(server.world));
  await openScreen('Dashboard', server);
  expect(shown()).toContain('All is well');
  return server.world;
}

async function expectToAppearAndClear(world, names) {
  const passADay = () => names.includes('ssd-failing') && jest.setSystemTime(Date.now() + DAY_MS);
  const seen = () => names.filter((name) => WORDS[name].test(shown()));

  passADay();
  const mends = names.map((name) => stageProblem(world, name));
  await readAgain(10);
  if (/^Show \d+ more/m.test(shown())) await press(/^Show \d+ more/);
  expect(seen()).toEqual(names);
  expect(shown().includes('All is well')).toBe(names.every((name) => NOT_PROBLEMS.includes(name)));

  passADay();
  mends.reverse().forEach((mend) => mend());
  await readAgain(10);
  expect(seen()).toEqual([]);
  expect(shown()).toContain('All is well');
}

test('a healthy cluster shows no problem, and each problem alone appears and clears', async () => {
  const world = await openHealthyDashboard(9);
  for (const name of Object.keys(PROBLEMS)) await expectToAppearAndClear(world, [name]);
}, 180_000);

test.each([4, 5, 6, 7, 8])('so do all the problems of version %i together', async (pve) => {
  const world = await openHealthyDashboard(pve);
  const [noQuorum, ...others] = Object.keys(PROBLEMS).filter(
    (name) => pve >= (PROBLEMS[name].since ?? 4),
  );
  await expectToAppearAndClear(world, others);
  await expectToAppearAndClear(world, [noQuorum]);
});
