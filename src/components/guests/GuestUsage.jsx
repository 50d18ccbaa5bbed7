import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Meter, RowGroup, ValueRow } from '@/src/components/kit';
import {
  formatBytes,
  formatBytesOf,
  formatDecimalBytes,
  formatPercent,
  NO_VALUE,
} from '@/src/domain/format';
import { fractionOf } from '@/src/domain/usage';
import { space } from '@/src/theme';

export default function GuestUsage({ guest }) {
  const { t } = useTranslation();
  const { cpu, mem, maxmem, disk, maxdisk, netin, netout } = guest;
  const traffic = { received: formatDecimalBytes(netin), sent: formatDecimalBytes(netout) };
  const shares = [
    { name: 'cpu', value: formatPercent(cpu), fraction: cpu },
    { name: 'ram', value: formatBytesOf(mem, maxmem), fraction: fractionOf(mem, maxmem) },
    {
      name: 'disk',
      // Only a running container's use is known. For the rest, the size is all there is.
      value: disk ? formatBytesOf(disk, maxdisk) : formatBytes(maxdisk || null),
      fraction: fractionOf(disk, maxdisk),
    },
  ];

  return (
    <RowGroup>
      {shares.map(({ name, value, fraction }) => {
        const label = t(`guests.usage.${name}`);
        return fraction === null ? (
          <ValueRow key={name} label={label} value={value} />
        ) : (
          <Meter key={name} label={label} value={value} fraction={fraction} style={styles.meter} />
        );
      })}
      <ValueRow
        label={t('guests.usage.network')}
        value={netin === null && netout === null ? NO_VALUE : t('guests.usage.traffic', traffic)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ meter: { paddingVertical: space.md } });
