/** Gives a test for whether a backup job selects a guest. The order of precedence is vzdump's. */
export function selectionOf({ node, pool, vmids, all, excluded }) {
  const [included, left] = [new Set(vmids), new Set(excluded)];
  return (guest) => {
    if (node && node !== guest.node) return false;
    if (pool) return pool === guest.pool;
    return included.size > 0 ? included.has(guest.vmid) : all && !left.has(guest.vmid);
  };
}
