import { useCallback } from 'react';
import { useResources } from '@/src/hooks/cluster/useResources';

/** Data is `{ guest, template, nodeOnline }` for this ID, on whichever node has it now. */
export function useGuest(vmid) {
  const select = useCallback(
    ({ guests, templates, nodes }) => {
      const hasId = (each) => each.vmid === vmid;
      const guest = guests.find(hasId);
      const node = nodes.find(({ name }) => name === guest?.node);
      // An "unknown" node only fails to report its figures. Its API still works.
      const nodeOnline = node?.status !== 'offline';
      return { guest, template: templates.find(hasId), nodeOnline };
    },
    [vmid],
  );
  return useResources(select);
}
