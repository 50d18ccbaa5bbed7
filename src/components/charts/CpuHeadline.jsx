import { useTranslation } from 'react-i18next';
import { Text } from '@/src/components/kit';

export default function CpuHeadline({ guest: { cpu, maxcpu } }) {
  const { t } = useTranslation();
  return (
    <Text live variant="figure">
      {Math.round(cpu * 100)}
      <Text variant="label" tone="muted">
        {maxcpu ? t('charts.percentOfCores', { count: maxcpu }) : '%'}
      </Text>
    </Text>
  );
}
