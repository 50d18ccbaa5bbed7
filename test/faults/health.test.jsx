import {
  addCeph,
  addReplication,
  makeHealthy,
  PROBLEMS,
  stageProblem,
} from '../../dev/cluster/problems.mjs';
import { signIn } from '../support/device';
import { connectAs } from './demoLogin';
import { openScreen, readAgain, settle, shown } from './screens';

const DAY_MS = 86_400_000;
const VERSIONS = [4, 5, 6, 7, 8, 9];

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
  'storage-offline': /local is not available\n3 nodes cannot reach/,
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

test.each(VERSIONS)(
  'on version %i a healthy cluster shows no problem, and each one appears and clears',
  async (pve) => {
    const server = await connectAs('auditor', { pve, guests: 24 });
    // A token's session outlasts the days that pass between two readings of a disk.
    signIn('lab', { token: 'token' });
    const { world } = server;
    makeHealthy(world);
    addCeph(world);
    addReplication(world);
    await openScreen('Dashboard', server);
    expect(shown()).toContain('All is well');

    for (const [name, { since = 4 }] of Object.entries(PROBLEMS)) {
      if (pve < since) continue;
      const look = async () => {
        if (name === 'ssd-failing') jest.setSystemTime(Date.now() + DAY_MS);
        await readAgain();
        await settle();
        return `${name}\n${shown()}`;
      };
      const mend = stageProblem(world, name);
      const staged = await look();
      expect(staged).toMatch(WORDS[name]);
      expect([name, staged.includes('All is well')]).toEqual([
        name,
        ['ha-maintenance', 'no-backup-job'].includes(name),
      ]);

      mend();
      const mended = await look();
      expect(mended).not.toMatch(WORDS[name]);
      expect(mended).toContain('All is well');
    }
  },
  120_000,
);
