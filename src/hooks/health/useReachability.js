import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { addressOf } from '@/src/domain/address';
import { fallbackAddresses } from '@/src/domain/fallbackAddresses';
import { useOnline } from '@/src/hooks/server/useOnline';
import { fullKey } from '@/src/proxmox/queryClient';
import { reachabilityKey } from '@/src/proxmox/queryKeys';
import { checkReachability } from '@/src/proxmox/reachability';
import { useAddresses } from '@/src/stores/addresses';

const EVERY_MS = 60_000;

/** What checkReachability finds while the screen is visible; until then "checking", or "offline". */
export function useReachability(connection) {
  const known = useAddresses(useAddresses.select(connection.id));
  const addresses = [addressOf(connection), ...fallbackAddresses(connection, known)];
  const { data = 'checking' } = useQuery({
    queryKey: fullKey(connection.id, reachabilityKey(addresses)),
    queryFn: ({ signal }) => checkReachability(addresses, signal, known.nodes),
    refetchInterval: EVERY_MS,
    // An answer from before the cluster was opened is out of date when the user returns.
    gcTime: 0,
    subscribed: useIsFocused(),
  });
  return useOnline() ? data : 'offline';
}
