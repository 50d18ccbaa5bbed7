import { useTranslation } from 'react-i18next';
import { Card, Meter, Notice, Text } from '@/src/components/kit';
import { diskConcerns } from '@/src/domain/diskHealth';
import { formatAge, formatDuration, formatPercent } from '@/src/domain/format';
import { formatTemperature, temperatureTone } from '@/src/domain/temperature';
import { fractionOf } from '@/src/domain/usage';
import { useNow } from '@/src/hooks/server/useNow';
import { useSettings } from '@/src/stores/settings';
import { explainConcerns, healthLook } from './diskWords';
import Vitals from './Vitals';

export default function DiskVerdict({ devpath, disk, smart, readAt }) {
  const { t } = useTranslation();
  const unit = useSettings(({ tempUnit }) => tempUnit);
  const age = formatAge(readAt, useNow());
  const { tempC, hours, wearPercent } = smart;
  const concerns = diskConcerns(smart, disk);
  const { label, tone } = healthLook(smart, concerns);
  const wear = fractionOf(wearPercent, 100);

  return (
    <>
      {concerns.length > 0 && (
        <Notice
          tone={tone}
          title={t(`storage.problems.disk.${tone}`, { name: devpath })}
          message={explainConcerns(smart, concerns)}
        />
      )}
      <Card>
        <Vitals
          items={[
            { label: t('storage.smart.health'), value: label, tone },
            {
              label: t('storage.smart.temperature'),
              value: formatTemperature(tempC, unit),
              tone: temperatureTone(tempC),
            },
            {
              label: t('storage.smart.poweredOn'),
              value: formatDuration(hours && hours * 3600, 1),
            },
          ]}
        />
        {wear !== null && (
          <Meter label={t('storage.smart.wear')} value={formatPercent(wear)} fraction={wear} />
        )}
        <Text variant="detail" tone="muted">
          {t('storage.smart.readAge', { age })}
        </Text>
      </Card>
    </>
  );
}
