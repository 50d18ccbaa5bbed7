import { useMemo } from 'react';
import { arrangeTasks } from '@/src/domain/taskList';
import { fetchTaskPage } from '@/src/proxmox/taskHistory';
import { useServerPages } from './useServerPages';

const SCREENFUL = 20;

const tasksOf = (pages = []) => pages.flatMap(({ tasks }) => tasks);

export function useNodeTasks(node, filter) {
  const query = useServerPages({
    key: ['taskList', node, filter],
    read: (client, { pageParam: start }) => fetchTaskPage(client, { node, filter, start }),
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
