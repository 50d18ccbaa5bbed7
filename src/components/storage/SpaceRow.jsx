import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, UsageBar } from '@/src/components/kit';
import { formatBytesOf, formatPercent } from '@/src/domain/format';
import { fractionOf } from '@/src/domain/usage';
import { space } from '@/src/theme';
import SplitLine from './SplitLine';
import StackedRow from './StackedRow';

/** A storage or volume above its bar. Space that is only `allocated` gets no warning when full. */
export default function SpaceRow({ volume, kind, allocated = false, children }) {
  const { t } = useTranslation();
  const { name, used, size, active = true } = volume;
  const fraction = fractionOf(used, size);
  return (
    <StackedRow>
      <SplitLine variant="label" text={name}>
        <Text live variant="detailStrong" tone={active ? 'text' : 'danger'}>
          {active ? formatBytesOf(used, size) : t('storage.inactive')}
        </Text>
      </SplitLine>
      <SplitLine text={kind}>
        {fraction !== null && (
          <Text live variant="detail" tone="muted">
            {t(allocated ? 'storage.lvm.allocated' : 'storage.percentUsed', {
              percent: formatPercent(fraction),
            })}
          </Text>
        )}
      </SplitLine>
      <View style={styles.bars}>
        <UsageBar fraction={fraction} tone={allocated ? 'accent' : undefined} />
        {children}
      </View>
    </StackedRow>
  );
}

const styles = StyleSheet.create({ bars: { marginTop: 6, marginBottom: 2, gap: space.md } });
