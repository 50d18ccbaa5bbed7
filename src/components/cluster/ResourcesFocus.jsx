import { PolledPart, usePolledPart } from '@/src/hooks/cluster/usePolledPart';

/**
 * Says that the screen inside shows live only the nodes, and one `vmid` or the `guestsOn` one node.
 * On a large cluster, useResources then polls only that.
 */
export default function ResourcesFocus({ children, ...focus }) {
  return <PolledPart value={usePolledPart(focus)}>{children}</PolledPart>;
}
