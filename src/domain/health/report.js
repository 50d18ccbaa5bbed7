/** Worst first. `info` is worth knowing, but is not a problem. */
export const SEVERITIES = ['critical', 'danger', 'warning', 'info'];

const rankOf = ({ severity }) => SEVERITIES.indexOf(severity);

/** By severity, and then in the order of the checks. */
const worstFirst = (results) =>
  results.flatMap(({ problems }) => problems).sort((a, b) => rankOf(a) - rankOf(b));

/** One entry for each cause, so that a silent node or a missing privilege makes one row. */
function missesByCause(results) {
  const groups = new Map();
  for (const miss of results.flatMap(({ misses }) => misses)) {
    const cause = miss.error?.kind ?? miss.cause;
    const id = cause === 'forbidden' ? miss.needs : cause;
    groups.set(id, [...(groups.get(id) ?? []), { ...miss, cause }]);
  }
  return [...groups].map(([id, misses]) => ({
    id,
    cause: misses[0].cause,
    needs: misses[0].needs,
    error: misses.find(({ error }) => error)?.error,
    checks: [...new Set(misses.map(({ check }) => check))],
    nodes: misses.every(({ node }) => node) ? [...new Set(misses.map(({ node }) => node))] : [],
  }));
}

/** Whether a problem is more severe than it was, or one of its `measures` is new or has grown. */
function hasWorsened(problem, before) {
  const earlier = new Map(before.measures);
  return (
    rankOf(problem) < rankOf(before) ||
    (problem.measures ?? []).some(([name, amount]) => !(amount <= earlier.get(name)))
  );
}

/** The acknowledgements whose problem has worsened, or is known to be gone. */
export function lapsedAcknowledgements(acknowledgements, results, nodes) {
  const silent = nodes.filter(({ status }) => status !== 'online').map(({ name }) => name);
  return acknowledgements.filter((acknowledgement) => {
    const { state, problems = [] } =
      results.find(({ name }) => name === acknowledgement.check) ?? {};
    const problem = problems.find(({ id }) => id === acknowledgement.id);
    if (problem) return hasWorsened(problem, acknowledgement);
    return !['checking', 'missed'].includes(state) && !silent.includes(acknowledgement.node);
  });
}

/**
 * What a screen shows of the checks' `results`: the `problems` worst first, the `notes` that are not
 * problems, what is `acknowledged`, the `misses`, and whether some checks are still `checking`.
 */
export function reportOf(results, acknowledgements) {
  const byId = new Map(acknowledgements.map((each) => [each.id, each]));
  const isAcknowledged = (problem) =>
    byId.has(problem.id) && !hasWorsened(problem, byId.get(problem.id));
  const found = worstFirst(results);
  const open = found.filter((problem) => !isAcknowledged(problem));
  return {
    results,
    problems: open.filter(({ severity }) => severity !== 'info'),
    notes: open.filter(({ severity }) => severity === 'info'),
    acknowledged: found
      .filter(isAcknowledged)
      .map((problem) => ({ ...problem, acknowledged: true })),
    misses: missesByCause(results),
    checking: results.some(({ isPending }) => isPending),
  };
}

/** A report in a few figures, which name nothing and so may be kept on the phone. */
export const summaryOf = ({ problems, acknowledged, misses, checking, outdated }) => ({
  problems: problems.length,
  severity: problems[0]?.severity,
  acknowledged: acknowledged.filter(({ severity }) => severity !== 'info').length,
  complete: misses.length === 0 && !checking && !outdated,
});
