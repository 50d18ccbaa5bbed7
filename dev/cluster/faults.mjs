/**
 * Faults to play on matching requests. A fault has `on`, a pattern for "GET /cluster/resources",
 * optionally `times`, and any of:
 *   delayMs, until      hold the reply for a time, or until a promise settles
 *   status, reason      answer with this error and do nothing
 *   body, headers       answer with this text (with `status`, else 200) and do nothing
 *   edit(data)          change the reply's data
 *   cut                 'before' the request is carried out, 'after' it, or 'halfway' through the reply
 *   hang                never answer, 'before' or 'after' carrying it out
 */
export function createFaults() {
  const faults = new Set();
  return {
    /** Returns the function that lifts the fault. */
    add(description) {
      const fault = { on: /./, times: Infinity, ...description };
      faults.add(fault);
      return () => faults.delete(fault);
    },

    any: () => faults.size > 0,

    take({ method, path }) {
      const fault = [...faults].find(({ on, times }) => times > 0 && on.test(`${method} ${path}`));
      if (fault) fault.times -= 1;
      return fault ?? {};
    },
  };
}
