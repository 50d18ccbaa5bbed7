import fc from 'fast-check';
import { describeProblem } from '@/src/components/health/describeProblem';
import { describeLayout, scanInBrief } from '@/src/components/storage/poolWords';
import { diskConcerns } from '@/src/domain/diskHealth';
import { poolConcerns } from '@/src/domain/poolHealth';
import { fetchDisks } from '@/src/proxmox/disks';
import { fetchLvm } from '@/src/proxmox/lvm';
import { fetchNodeStorages } from '@/src/proxmox/nodeStorages';
import { fetchSmart } from '@/src/proxmox/smart';
import { fetchPools, fetchPoolStatus } from '@/src/proxmox/zfs';
import { damaged } from '../../support/damaged';
import { storageProblems } from '../../support/health';
import { storageReplies } from '../../support/storageReplies';

async function everythingShown(client) {
  const smart = await fetchSmart(client, 'pve1', '/dev/sda');
  const status = await fetchPoolStatus(client, 'pve1', 'tank');
  const having = (concerns) => (subject) => ({ ...subject, concerns });
  const found = {
    ...(await fetchLvm(client, 'pve1')),
    storages: await fetchNodeStorages(client, 'pve1'),
    disks: (await fetchDisks(client, 'pve1')).map(having(diskConcerns(smart))),
    pools: (await fetchPools(client, 'pve1')).pools.map(having(poolConcerns(status))),
  };
  const words = storageProblems(found)
    .map((problem) => describeProblem(problem))
    .map(({ title, reason }) => [title, reason]);
  const shown = [smart, status, found, words, describeLayout(status), scanInBrief(status.scan)];
  return JSON.stringify(shown, (_, value) => (typeof value === 'object' ? value : String(value)));
}

const damagedReplies = fc.record(
  Object.fromEntries(Object.entries(storageReplies).map(([line, reply]) => [line, damaged(reply)])),
);

test('damage to the storage replies shows no nonsense', () =>
  fc.assert(
    fc.asyncProperty(damagedReplies, async (replies) => {
      const client = { since: () => true, get: async (path) => replies[`GET ${path}`] };
      expect(await everythingShown(client)).not.toMatch(/NaN|undefined|Infinity|\{\{|storage\./);
    }),
    { seed: 9, numRuns: 500 },
  ));
