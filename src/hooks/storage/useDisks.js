import { disksQuery, smartQuery } from '@/src/actions/storage/storageQueries';
import { diskConcerns } from '@/src/domain/diskHealth';
import { useBackgroundReads } from '@/src/hooks/server/useBackgroundReads';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';

// Each reading wakes a disk, so only opening a screen or pulling it down asks for one.
const ON_REQUEST = {
  staleTime: 5 * 60_000,
  refetchOnWindowFocus: false,
  refetchOnReconnect: false,
};

const smartOf = (node, devpath) => ({
  ...smartQuery(node, devpath),
  ...ON_REQUEST,
});

export const useDisks = (node) =>
  useServerQuery({
    ...disksQuery(node),
    ...ON_REQUEST,
  });

export const useSmart = (node, devpath) => useServerQuery(smartOf(node, devpath));

/** Each disk with its `smart` report and `concerns`, or the `error` that reading it met. */
export const useDiskReports = (node, disks) =>
  useBackgroundReads(disks, ({ devpath }) => smartOf(node, devpath)).map(({ data, ...disk }) => ({
    ...disk,
    smart: data,
    concerns: data ? diskConcerns(data, disk) : [],
  }));
