import { useMemo } from 'react';
import { noteTasks } from '@/src/actions/tasks/followTask';
import { arrangeTasks } from '@/src/domain/taskList';
import { useServerPages } from '@/src/hooks/server/useServerPages';
import { taskListKey } from '@/src/proxmox/queryKeys';
import { fetchTaskPage } from '@/src/proxmox/taskHistory';

const SCREENFUL = 20;

const tasksOf = (pages = []) => pages.flatMap(({ tasks }) => tasks);

export function useNodeTasks(node, filter) {
  const query = useServerPages({
    key: taskListKey(node, filter),
    read: (client, { pageParam: start }) => fetchTaskPage(client, { node, filter, start }),
    onData: (connectionId, { pages }) => noteTasks(connectionId, tasksOf(pages)),
    poll: true,
    staleTime: 0,
    initialPageParam: 0,
    getNextPageParam: ({ next }) => next,
    wantsMore: (pages) => tasksOf(pages).length < SCREENFUL,
  });
  const pages = query.data?.pages;
  const tasks = useMemo(() => arrangeTasks(tasksOf(pages)), [pages]);

  function loadOlder() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) query.fetchNextPage();
  }
  return { query, tasks, loadOlder };
}
