import { useMemo } from 'react';
import { missedChecks, resourceProblems } from '@/src/domain/attention';
import { useFailedTasks } from './useFailedTasks';

/** `problems` worst first, the checks that were `missed`, and whether some are still `checking`. */
export function useAttention(resources, status) {
  const { nodes, guests } = resources;
  const guestsById = useMemo(() => new Map(guests.map((guest) => [guest.vmid, guest])), [guests]);
  const inFigures = useMemo(() => resourceProblems(resources), [resources]);
  const { failures, checking, rechecking, ...taskErrors } = useFailedTasks(nodes, guestsById);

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

  const problems = [...inQuorum, ...inFigures, ...inTasks];
  const missed = missedChecks(resources, {
    quorumError: !standalone && status.error,
    ...taskErrors,
  });
  const clear = problems.length + missed.length === 0;
  // Known problems stand while they are checked again, but an earlier all-clear does not.
  return {
    problems,
    missed,
    clear,
    checking: checking || status.isPending || (clear && rechecking),
  };
}
