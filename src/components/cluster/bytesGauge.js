import { formatBytesOf } from '@/src/domain/format';
import { fractionOf } from '@/src/domain/usage';

export const bytesGauge = (label, used, total) => ({
  label,
  fraction: fractionOf(used, total),
  detail: formatBytesOf(used, total),
});
