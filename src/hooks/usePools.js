import { poolConcerns } from '@/src/domain/poolHealth';
import { fetchPools, fetchPoolStatus } from '@/src/proxmox/zfs';
import { SLOW_POLL } from './pollRates';
import { useBackgroundReads } from './useBackgroundReads';
import { useServerQuery } from './useServerQuery';

const statusOf = (node, name) => ({
  key: ['poolStatus', node, name],
  read: (client) => fetchPoolStatus(client, node, name),
});

export const usePools = (node) =>
  useServerQuery({
    key: ['pools', node],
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
