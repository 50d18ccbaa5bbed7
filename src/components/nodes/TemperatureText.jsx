import { Text } from '@/src/components/kit';
import { formatTemperature, temperatureTone } from '@/src/domain/temperature';
import { useSettings } from '@/src/stores/settings';

export default function TemperatureText({ celsius }) {
  const unit = useSettings(({ tempUnit }) => tempUnit);
  return (
    <Text live variant="detail" tone={temperatureTone(celsius) ?? 'muted'}>
      {formatTemperature(celsius, unit)}
    </Text>
  );
}
