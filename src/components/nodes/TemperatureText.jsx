import { useTranslation } from 'react-i18next';
import { Text } from '@/src/components/kit';
import { formatAge } from '@/src/domain/format';
import { formatTemperature, temperatureTone } from '@/src/domain/temperature';
import { useNow } from '@/src/hooks/server/useNow';
import { useSettings } from '@/src/stores/settings';

const FRESH_MS = 60_000;

/** A reading that is not live has its `readAt`, and shows its age once it is no longer fresh. */
export default function TemperatureText({ celsius, readAt }) {
  const { t } = useTranslation();
  const unit = useSettings(({ tempUnit }) => tempUnit);
  const now = useNow(FRESH_MS / 2);
  const temperature = formatTemperature(celsius, unit);
  return (
    <Text live variant="detail" tone={temperatureTone(celsius) ?? 'muted'}>
      {now - readAt > FRESH_MS
        ? t('temperature.withAge', { temperature, age: formatAge(readAt, now) })
        : temperature}
    </Text>
  );
}
