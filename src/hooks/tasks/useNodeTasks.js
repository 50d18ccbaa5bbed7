import { useMemo, useState } from 'react';
import { noteTasks } from '@/src/actions/tasks/followTask';
import { isConsole } from '@/src/domain/failedTasks';
import { arrangeTasks } from '@/src/domain/taskList';
import { useServerPages } from '@/src/hooks/server/useServerPages';
import { taskListKey } from '@/src/proxmox/queryKeys';
import { fetchTaskPage } from '@/src/proxmox/taskHistory';

const SCREENFUL = 20;
// Every page is read again on each poll, so a history of nothing but shells is not read to its end.
const MOST_PAGES_UNASKED = 5;

const tasksOf = (pages = []) => pages.flatMap(({ tasks }) => tasks);

function listOf(pages, filter, showConsoles) {
  const all = arrangeTasks(tasksOf(pages), filter);
  const others = all.filter((task) => !isConsole(task));
  return { tasks: showConsoles ? all : others, consoleCount: all.length - others.length };
}

/** A node's tasks under one of TASK_FILTERS. Shells and consoles are only counted, until asked for. */
export function useNodeTasks(node, filter) {
  const [showConsoles, setShowConsoles] = useState(false);
  const query = useServerPages({
    key: taskListKey(node, filter),
    read: (client, { pageParam: start }) =>
      fetchTaskPage(client, { node, failedOnly: filter === 'failed', start }),
    onData: (connectionId, { pages }) => noteTasks(connectionId, tasksOf(pages)),
    poll: true,
    staleTime: 0,
    initialPageParam: 0,
    getNextPageParam: ({ next }) => (filter === 'running' ? null : next),
    wantsMore: (pages) =>
      pages.length < MOST_PAGES_UNASKED &&
      listOf(pages, filter, showConsoles).tasks.length < SCREENFUL,
  });
  const pages = query.data?.pages;
  const list = useMemo(() => listOf(pages, filter, showConsoles), [pages, filter, showConsoles]);

  function loadOlder() {
    const canLoad = query.hasNextPage && !query.isFetchingNextPage && !query.isError;
    if (canLoad && list.tasks.length >= SCREENFUL) query.fetchNextPage();
  }
  return { ...list, query, loadOlder, showConsoles, setShowConsoles };
}
