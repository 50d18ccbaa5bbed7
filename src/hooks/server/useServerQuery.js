import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { serverQuery } from '@/src/actions/server/serverQuery';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { useSettings } from '@/src/stores/settings';

/**
 * Gives a function from what serverQuery takes to TanStack options for this connection.
 * `poll` is true for the user's interval, or milliseconds.
 */
export function useServerOptions() {
  const connectionId = useConnectionId();
  const refreshMs = useSettings((settings) => settings.refreshSec * 1000);
  return ({ poll = false, ...description }) => {
    const refetchInterval = poll === true ? refreshMs : poll;
    const staleTime = refetchInterval || refreshMs;
    return serverQuery(connectionId, { refetchInterval, staleTime, ...description });
  };
}

/** Reads from the server while the screen is visible. A hidden screen neither polls nor redraws. */
export function useServerQuery(description) {
  const toOptions = useServerOptions();
  return useQuery({ ...toOptions(description), subscribed: useIsFocused() });
}
