import { NavigationContext } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { useResources } from '@/src/hooks/cluster/useResources';
import { ConnectionScope } from '@/src/hooks/connections/useConnection';
import { queryClient } from '@/src/proxmox/queryClient';

const hiddenScreen = { isFocused: () => false, addListener: () => () => {} };

/** The resources query as a screen would get it now. Looking sends no request. */
export function shownResources(connectionId = 'lab') {
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <NavigationContext value={hiddenScreen}>
        <ConnectionScope value={connectionId}>{children}</ConnectionScope>
      </NavigationContext>
    </QueryClientProvider>
  );
  const { result, unmount } = renderHook(() => useResources(), { wrapper });
  unmount();
  return result.current;
}
