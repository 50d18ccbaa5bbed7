import { formatDuration } from '@/src/domain/format';
import { useNow } from '@/src/hooks/server/useNow';

/** The ticking time since a moment in seconds. It belongs inside a Text. */
export default function Elapsed({ since, unitCount }) {
  return formatDuration(useNow(1000) / 1000 - since, unitCount);
}
