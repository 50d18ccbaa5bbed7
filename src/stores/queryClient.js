import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { watchForeground, watchOnline } from '@/src/device/connectivity';

onlineManager.setEventListener(watchOnline);
focusManager.setEventListener(watchForeground);

/** Server data. Every key starts with its connection's id. */
export const queryClient = new QueryClient({
  defaultOptions: {
    // A failure shows at once, with Retry; the next poll is the automatic second try.
    queries: { retry: false },
    // The default would hold a write while offline and send it later, unasked.
    mutations: { networkMode: 'always' },
  },
});
