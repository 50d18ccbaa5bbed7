import pLimit from 'p-limit';
import { useId } from 'react';
import { planSelection } from '@/src/domain/bulkPower';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';
import { fetchNodeGuests } from '@/src/proxmox/nodeGuests';
import { confirmationKey } from '@/src/proxmox/queryKeys';
import { getGuestAction } from '@/src/stores/guestActions';

const NODES_AT_ONCE = 4;

/** The guests as their nodes see them now. Those of a node that does not answer are unknown. */
async function fetchPresentStates(client, guests) {
  const nodes = new Set(
    guests.filter(({ status }) => status !== 'unknown').map(({ node }) => node),
  );
  const inTurn = pLimit(NODES_AT_ONCE);
  const replies = await Promise.allSettled(
    [...nodes].map((node) => inTurn(fetchNodeGuests, client, node)),
  );
  if (replies.length > 0 && replies.every(({ reason }) => reason)) throw replies[0].reason;
  const present = new Map(
    replies.flatMap(({ value = [] }) => value).map((each) => [each.vmid, each]),
  );
  return guests.map((guest) => ({
    ...guest,
    status: 'unknown',
    ...present.get(guest.vmid),
    name: guest.name,
  }));
}

/** What `action` will do to `guests`. It is read once for each `opening`, and then never changes. */
export function useSelectionPlan({ action, guests, opening }) {
  const connectionId = useConnectionId();
  const isBusy = ({ vmid }) => Boolean(getGuestAction(connectionId, vmid)?.phase);
  return useServerQuery({
    key: confirmationKey(useId() + opening),
    read: async (client) => planSelection(action, await fetchPresentStates(client, guests), isBusy),
    staleTime: 'static',
  });
}
