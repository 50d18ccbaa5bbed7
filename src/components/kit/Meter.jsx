import { StyleSheet, View } from 'react-native';
import { space } from '@/src/theme';
import Text from './Text';
import UsageBar from './UsageBar';

/** A label and a figure above their bar. */
export default function Meter({ label, value, fraction, tone, style }) {
  return (
    <View style={[styles.meter, style]}>
      <View style={styles.words}>
        <Text variant="detail" tone="muted" style={styles.label}>
          {label}
        </Text>
        <Text live variant="detailStrong">
          {value}
        </Text>
      </View>
      <UsageBar fraction={fraction} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 6 },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
