import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Meter, RowGroup, ValueRow } from '@/src/components/kit';
import { formatBytes, formatBytesOf, formatDecimalBytes, NO_VALUE } from '@/src/domain/format';
import { RATE_PARTS } from '@/src/domain/guestRates';
import { fractionOf } from '@/src/domain/usage';
import { space } from '@/src/theme';
import GuestRateRow from './GuestRateRow';

export default function GuestUsage({ guest }) {
  const { t } = useTranslation();
  const { mem, maxmem, disk, maxdisk, netin, netout } = guest;
  const traffic = { received: formatDecimalBytes(netin), sent: formatDecimalBytes(netout) };
  const shares = [
    ['ram', mem, maxmem],
    ['disk', disk, maxdisk],
  ];

  return (
    <RowGroup>
      {shares.map(([name, used, total]) => {
        const fraction = fractionOf(used, total);
        // Of a stopped guest, and of any VM's disk, only the size is known.
        return fraction === null ? (
          <ValueRow
            key={name}
            label={t(`guests.usage.${name}Size`)}
            value={formatBytes(total || null)}
          />
        ) : (
          <Meter
            key={name}
            label={t(`guests.usage.${name}`)}
            value={formatBytesOf(used, total)}
            fraction={fraction}
            style={styles.meter}
          />
        );
      })}
      {guest.uptime !== null &&
        Object.keys(RATE_PARTS).map((kind) => (
          <GuestRateRow key={`${kind}Rate`} guest={guest} kind={kind} />
        ))}
      <ValueRow
        label={t('guests.usage.network')}
        value={netin === null && netout === null ? NO_VALUE : t('guests.usage.traffic', traffic)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ meter: { paddingVertical: space.md } });
