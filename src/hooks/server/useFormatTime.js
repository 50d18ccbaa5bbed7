import { useCallback, useSyncExternalStore } from 'react';
import { formatTime } from '@/src/domain/format';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { selectClockOffset, useServerClocks } from '@/src/stores/serverClocks';

// One timer set for midnight would be late after the phone has slept or changed its time zone.
function watchClock(onTick) {
  const timer = setInterval(onTick, 5000);
  return () => clearInterval(timer);
}

/** The start of today in milliseconds, by the server's clock. It redraws only when the day changes. */
export function useToday() {
  const offset = useServerClocks(selectClockOffset(useConnectionId()));
  return useSyncExternalStore(watchClock, () => new Date(Date.now() + offset).setHours(0, 0, 0, 0));
}

/** A formatTime whose "Today" and "Yesterday" stay true after midnight. */
export function useFormatTime() {
  const today = useToday();
  return useCallback((unixSeconds) => formatTime(unixSeconds, today), [today]);
}
