import { clusterStatusQuery, nodeFingerprintsQuery } from '@/src/actions/cluster/clusterQueries';
import { SLOW_POLL, untilAnswered } from '@/src/hooks/server/pollRates';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';

const HOUR_MS = 60 * 60_000;

/** The query for `{ name, standalone, quorate, localNode, nodes }`. It needs Sys.Audit on `/`. */
export const useClusterStatus = () => useServerQuery({ ...clusterStatusQuery, ...SLOW_POLL });

/** Keeps the saved fingerprints in step with the nodes' certificates, which get renewed. */
export function useLearnFingerprints() {
  useServerQuery({
    ...nodeFingerprintsQuery,
    staleTime: HOUR_MS,
    refetchInterval: (query) => untilAnswered(query) || HOUR_MS,
    notifyOnChangeProps: [],
  });
}
