import { naturalKey } from '@/src/domain/naturalKey';

// Servers shuffle their lists, so nothing here may depend on the order of a reply.
const inStableOrder = (problems) =>
  problems
    .map((problem) => ({ problem, key: naturalKey(problem.id) }))
    .sort(
      (a, b) => (b.problem.priority ?? 0) - (a.problem.priority ?? 0) || (a.key < b.key ? -1 : 1),
    )
    .map(({ problem }) => problem);

function stateOf(check, facts, reads, misses) {
  if (misses.length > 0) return 'missed';
  if (reads.some(({ isPending }) => isPending)) return 'checking';
  if (reads.length > 0 && reads.every(({ isUnsupported }) => isUnsupported)) return 'unsupported';
  return (check.applies?.(facts) ?? true) ? 'checked' : 'unused';
}

/**
 * Runs each check on the `facts`. `reads` lists, for each fact, the requests that it comes from.
 *
 * A result has the check's `name`, its `problems`, its `state` (checked, checking, missed, unused or
 * unsupported), the `misses` that say why it could not run, and when its oldest fact was read.
 */
export const runChecks = (checks, facts, reads = {}) =>
  checks.map((check) => {
    const { name, uses = [], needs = 'Sys.Audit' } = check;
    const own = uses.flatMap((fact) => reads[fact] ?? []);
    const misses = [
      ...own.filter(({ error }) => error).map(({ node, error }) => ({ node, error })),
      ...(check.blockers?.(facts) ?? []),
    ].map((miss) => ({ check: name, needs, ...miss }));
    const found = check
      .find(facts)
      .map((problem) => ({ ...problem, check: name, id: `${problem.kind}:${problem.id}` }));
    const times = own.map(({ readAt }) => readAt).filter(Boolean);
    return {
      name,
      problems: inStableOrder(found),
      state: stateOf(check, facts, own, misses),
      isPending: own.some(({ isPending }) => isPending),
      misses,
      readAt: times.length > 0 ? Math.min(...times) : null,
    };
  });
