import { useIsFetching } from '@tanstack/react-query';
import { useSettings } from '@/src/stores/settings';
import { SLOW_POLL_MS } from './pollRates';

const MARGIN_MS = 15_000;

/** Whether the reply of `updatedAt` has missed its polls, as after time away, and is being read again. */
export function useIsOutdated(updatedAt) {
  const pollMs = useSettings(({ refreshSec }) => Math.max(refreshSec * 1000, SLOW_POLL_MS));
  const predicate = ({ state: { dataUpdatedAt } }) =>
    updatedAt > 0 && dataUpdatedAt === updatedAt && Date.now() - updatedAt > pollMs + MARGIN_MS;
  return useIsFetching({ predicate }) > 0;
}
