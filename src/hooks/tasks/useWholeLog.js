import { useMemo } from 'react';
import { joinLog, markProblems } from '@/src/domain/taskLog';
import { useServerPages } from '@/src/hooks/server/useServerPages';
import { earlierLogKey } from '@/src/proxmox/queryKeys';
import { fetchLogBefore } from '@/src/proxmox/taskLog';

/** Reads backwards from a log's tail until it is whole. `earlier` is the query that does so. */
export function useWholeLog(upid, tail) {
  const earlier = useServerPages({
    key: earlierLogKey(upid, tail.skipped),
    read: (client, { pageParam }) => fetchLogBefore(client, upid, pageParam).then(markProblems),
    initialPageParam: tail.skipped,
    getNextPageParam: ({ skipped }) => skipped || null,
    wantsMore: () => true,
    enabled: tail.skipped > 0,
    staleTime: 'static',
  });
  const pages = earlier.data?.pages;
  const log = useMemo(() => joinLog([tail, ...(pages ?? [])].reverse()), [tail, pages]);
  return { log, earlier };
}
