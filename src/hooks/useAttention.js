import { useMemo } from 'react';
import { missedChecks, resourceProblems } from '@/src/domain/attention';
import { useFailedTasks } from './useFailedTasks';

/** `problems` worst first, the checks that were `missed`, and whether some are still `checking`. */
export function useAttention(resources, status) {
  const { nodes, guests } = resources;
  const guestsById = useMemo(() => new Map(guests.map((guest) => [guest.vmid, guest])), [guests]);
  const inFigures = useMemo(() => resourceProblems(resources), [resources]);
  const { failures, checking, ...taskErrors } = useFailedTasks(nodes, guestsById);

  const { quorate, standalone, localNode } = status.data ?? {};
  const inQuorum =
    quorate === false
      ? [{ kind: 'noQuorum', id: 'cluster', node: localNode ?? nodes[0]?.name }]
      : [];
  const inTasks = failures.map((task) => ({
    kind: 'failedTask',
    id: task.upid,
    task,
    guest: guestsById.get(task.vmid),
  }));

  return {
    problems: [...inQuorum, ...inFigures, ...inTasks],
    missed: missedChecks(resources, { quorumError: !standalone && status.error, ...taskErrors }),
    checking: checking || status.isPending,
  };
}
