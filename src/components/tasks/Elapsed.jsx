import { formatDuration } from '@/src/domain/format';
import { useServerNow } from '@/src/hooks/server/useServerNow';

/** The ticking time since a moment in seconds. It belongs inside a Text. */
export default function Elapsed({ since, unitCount }) {
  return formatDuration(useServerNow(1000) / 1000 - since, unitCount);
}
