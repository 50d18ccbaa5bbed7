import { poolConcerns } from '@/src/domain/poolHealth';
import { SLOW_POLL } from '@/src/hooks/server/pollRates';
import { useBackgroundReads } from '@/src/hooks/server/useBackgroundReads';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';
import { poolStatusKey, poolsKey } from '@/src/proxmox/queryKeys';
import { fetchPools, fetchPoolStatus } from '@/src/proxmox/zfs';

const statusOf = (node, name) => ({
  key: poolStatusKey(node, name),
  read: (client) => fetchPoolStatus(client, node, name),
});

export const usePools = (node) =>
  useServerQuery({
    key: poolsKey(node),
    read: (client) => fetchPools(client, node),
    ...SLOW_POLL,
  });

export const usePoolStatus = (node, name) =>
  useServerQuery({ ...statusOf(node, name), poll: true });

/** Each pool with its `status` and `concerns`. A pool can be ONLINE and still have errors. */
export const usePoolReports = (node, pools) =>
  useBackgroundReads(pools, ({ name }) => ({ ...statusOf(node, name), ...SLOW_POLL })).map(
    ({ data, ...pool }) => ({
      ...pool,
      status: data,
      concerns: poolConcerns({ ...data, state: pool.health }),
    }),
  );
