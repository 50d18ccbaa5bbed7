import { useMemo } from 'react';
import { joinLog, markProblems } from '@/src/domain/taskLog';
import { fetchLogBefore } from '@/src/proxmox/taskLog';
import { useServerPages } from './useServerPages';

/** Reads backwards from a log's tail until it is whole. `earlier` is the query that does so. */
export function useWholeLog(upid, tail) {
  const earlier = useServerPages({
    key: ['task', upid, 'before', tail.skipped],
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
