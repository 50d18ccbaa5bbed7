import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { selectClockOffset, useServerClocks } from '@/src/stores/serverClocks';
import { useNow } from './useNow';

/** useNow on the server's clock, for judging the times that the server gives. */
export const useServerNow = (everyMs) =>
  useNow(everyMs) + useServerClocks(selectClockOffset(useConnectionId()));
