import { nodeAddresses } from '@/src/domain/fallbackAddresses';
import { serverAnswers } from '@/src/proxmox/serverAnswers';
import { useAddresses } from '@/src/stores/addresses';

const LIMIT_MS = 2000;

/**
 * Whether the cluster seems to have quorum, which only a signed-in user may ask it.
 * Null when that cannot be told, because the phone does not know or cannot reach the nodes.
 */
export async function guessQuorum(connection) {
  const { nodes, removed } = useAddresses.get(connection.id);
  if (nodes.length === 1) return true;
  const addresses = nodeAddresses(connection, nodes);
  // A removed address is never dialled, and without it the count means nothing.
  if (addresses.some(({ host }) => removed.includes(host))) return null;
  const answers = await Promise.all(
    addresses.map((address) => serverAnswers({ address, signal: AbortSignal.timeout(LIMIT_MS) })),
  );
  const answering = answers.filter(Boolean).length;
  return answering === 0 ? null : answering > answers.length / 2;
}
