import { poolStatusQuery, poolsQuery } from '@/src/actions/storage/storageQueries';
import { poolConcerns } from '@/src/domain/poolHealth';
import { SLOW_POLL } from '@/src/hooks/server/pollRates';
import { useBackgroundReads } from '@/src/hooks/server/useBackgroundReads';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';

export const usePools = (node) =>
  useServerQuery({
    ...poolsQuery(node),
    ...SLOW_POLL,
  });

export const usePoolStatus = (node, name) =>
  useServerQuery({ ...poolStatusQuery(node, name), poll: true });

/** Each pool with its `status` and `concerns`. A pool can be ONLINE and still have errors. */
export const usePoolReports = (node, pools) =>
  useBackgroundReads(pools, ({ name }) => ({ ...poolStatusQuery(node, name), ...SLOW_POLL })).map(
    ({ data, ...pool }) => ({
      ...pool,
      status: data,
      concerns: poolConcerns({ ...data, state: pool.health }),
    }),
  );
