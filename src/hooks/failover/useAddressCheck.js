import { useQuery } from '@tanstack/react-query';
import { isSilence } from '@/src/proxmox/errors';
import { fullKey } from '@/src/proxmox/queryClient';
import { addressCheckKey } from '@/src/proxmox/queryKeys';
import { identifyNode } from '@/src/proxmox/serverAnswers';

function findingOf(error) {
  if (error.fingerprint || error.fingerprintSeen) return 'certificate';
  return isSilence(error) ? 'silent' : 'answers';
}

/** Whether this phone reaches an address now, as a `finding`, and the `node` that is there. */
export function useAddressCheck(connectionId, address, nodes) {
  const { data, error, fetchStatus } = useQuery({
    queryKey: fullKey(connectionId, addressCheckKey(address)),
    queryFn: ({ signal }) => identifyNode(address, nodes, signal),
  });
  const node = address.added ? data?.node : address.node;
  if (fetchStatus === 'idle') return { node, finding: error ? findingOf(error) : 'answers' };
  return { node, finding: fetchStatus === 'paused' ? 'offline' : 'checking' };
}
