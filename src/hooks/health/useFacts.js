import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { watchFacts } from '@/src/actions/health/watchFacts';
import { useConnectionId } from '@/src/hooks/connections/useConnection';

/**
 * What watchFacts gives, kept up to date while the screen is visible. Keep `given` stable.
 * It is null in the first frame, which no check may delay.
 */
export function useFacts(sources, given) {
  const connectionId = useConnectionId();
  const focused = useIsFocused();
  const [gathered, setGathered] = useState(null);
  const [watcher] = useState(() => watchFacts(connectionId, sources, setGathered));
  useEffect(() => watcher.update(given), [watcher, given]);
  useEffect(() => {
    if (!focused) return undefined;
    let stop;
    const frame = requestAnimationFrame(() => (stop = watcher.start()));
    return () => {
      cancelAnimationFrame(frame);
      stop?.();
    };
  }, [watcher, focused]);
  return gathered;
}
