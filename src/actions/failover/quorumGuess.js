import { nodeAddresses } from '@/src/domain/fallbackAddresses';
import { serverAnswers } from '@/src/proxmox/serverAnswers';
import { useAddresses } from '@/src/stores/addresses';

const LIMIT_MS = 2000;

/**
 * Whether the cluster seems to have quorum, which only a signed-in user may ask it.
 * Null when that cannot be told, because no node's address is known or within the phone's reach.
 */
export async function guessQuorum(connection) {
  const { nodes } = useAddresses.get(connection.id);
  if (nodes.length === 1) return true;
  const answers = await Promise.all(
    nodeAddresses(connection, nodes).map((address) =>
      serverAnswers({ address, signal: AbortSignal.timeout(LIMIT_MS) }),
    ),
  );
  const answering = answers.filter(Boolean).length;
  return answering === 0 ? null : answering > answers.length / 2;
}
