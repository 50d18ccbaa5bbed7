import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { clientFor } from '@/src/stores/sessions';
import { useSettings } from '@/src/stores/settings';
import { useConnectionId } from './useConnection';

/**
 * Gives a function from `{ key, read, poll, ...more }` to TanStack options for this connection.
 * `read(client, context)` fetches. `poll` is true for the user's interval, or milliseconds.
 */
export function useServerOptions() {
  const connectionId = useConnectionId();
  const refreshMs = useSettings((settings) => settings.refreshSec * 1000);
  return ({ key, read, poll = false, ...more }) => {
    const refetchInterval = poll === true ? refreshMs : poll;
    return {
      queryKey: [connectionId, ...key],
      queryFn: (context) => read(clientFor(connectionId), context),
      refetchInterval,
      staleTime: refetchInterval || refreshMs,
      ...more,
    };
  };
}

/** Reads from the server while the screen is visible. A hidden screen neither polls nor redraws. */
export function useServerQuery(description) {
  const toOptions = useServerOptions();
  return useQuery({ ...toOptions(description), subscribed: useIsFocused() });
}
