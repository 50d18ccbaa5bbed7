import { mergeNodes, sameAddress } from '@/src/domain/fallbackAddresses';
import { useAddresses } from '@/src/stores/addresses';
import { getFallback, returnToOwnAddress } from '@/src/stores/fallbacks';
import { getSession } from '@/src/stores/sessions';

/**
 * Saves the `ip` or `fingerprint` of each listed node. Not over plain HTTP, where anyone could have
 * forged them.
 */
export function learnNodes(connectionId, listed) {
  if (!getSession(connectionId)?.address.https || listed.length === 0) return;
  // If the phone cannot save them now, the next reply tries again.
  useAddresses
    .change(connectionId, ({ nodes }) => ({ nodes: mergeNodes(nodes, listed) }))
    .catch(() => {});
}

export const addAddress = (connectionId, address) =>
  useAddresses.change(connectionId, ({ added }) => ({
    added: [...added.filter((other) => !sameAddress(address, other)), address],
  }));

/** A learnt address stays removed, although the cluster goes on listing it. */
export async function removeAddress(connectionId, address) {
  await useAddresses.change(connectionId, ({ added, removed }) =>
    address.added
      ? { added: added.filter((other) => !sameAddress(address, other)) }
      : { removed: [...removed, address.host] },
  );
  const inUse = getFallback(connectionId);
  if (inUse && sameAddress(address, inUse)) returnToOwnAddress(connectionId);
}

export const restoreAddresses = (connectionId) =>
  useAddresses.change(connectionId, () => ({ removed: [] }));
