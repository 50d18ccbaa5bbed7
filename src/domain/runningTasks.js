const USUALLY_LONG = /dump|migrate|clone|restore|move|download|imgcopy|all$/;

// Longer than the poll that lists tasks, so that one which took a few seconds is never shown.
const LONG_SECONDS = 45;

/** The running tasks worth a place on the Dashboard. A dead node's stay in the cluster's list. */
export const longRunningTasks = ({ newestTasks, liveNodes, serverTime }) =>
  newestTasks
    .filter(({ outcome, node }) => outcome === 'running' && liveNodes.includes(node))
    .filter(
      ({ type, starttime }) => USUALLY_LONG.test(type) || serverTime - starttime > LONG_SECONDS,
    )
    .sort((a, b) => a.starttime - b.starttime || (a.upid < b.upid ? -1 : 1));
