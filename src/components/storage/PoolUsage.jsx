import { useTranslation } from 'react-i18next';
import { Meter } from '@/src/components/kit';
import { formatBytesOf } from '@/src/domain/format';
import { fractionOf } from '@/src/domain/usage';

export default function PoolUsage({ pool: { used, size } }) {
  const { t } = useTranslation();
  return (
    <Meter
      label={t('storage.used')}
      value={formatBytesOf(used, size)}
      fraction={fractionOf(used, size)}
    />
  );
}
