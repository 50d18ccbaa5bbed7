import { useMemo } from 'react';
import { joinLog, markProblems } from '@/src/domain/taskLog';
import { useServerPages } from '@/src/hooks/server/useServerPages';
import { earlierLogKey } from '@/src/proxmox/queryKeys';
import { fetchLogBefore } from '@/src/proxmox/taskLog';

/** Reads backwards from a log's `tail`, if any, until it is whole. `earlier` is that query. */
export function useWholeLog(upid, tail) {
  const unread = tail?.skipped ?? 0;
  const earlier = useServerPages({
    key: earlierLogKey(upid, unread),
    read: (client, { pageParam }) => fetchLogBefore(client, upid, pageParam).then(markProblems),
    initialPageParam: unread,
    getNextPageParam: ({ skipped }) => skipped || null,
    wantsMore: () => true,
    enabled: unread > 0,
    staleTime: 'static',
  });
  const pages = earlier.data?.pages;
  const log = useMemo(() => tail && joinLog([tail, ...(pages ?? [])].reverse()), [tail, pages]);
  return { log, earlier };
}
