import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '@/src/theme';
import Text from './Text';
import UsageBar from './UsageBar';

const COLUMN_WIDTH = 72;

/** Large percentages side by side. Each item is `{ label, fraction, detail }`. */
export default function Gauges({ items }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {items.map(({ label, fraction, detail }) => (
        <View
          key={label}
          accessible
          style={[styles.gauge, { flexBasis: COLUMN_WIDTH * fontScale }]}
        >
          <Text variant="detail" tone="muted">
            {label}
          </Text>
          <Text live variant="figure" style={styles.figure}>
            {Number.isFinite(fraction) ? (
              <>
                {Math.round(fraction * 100)}
                <Text tone="muted">%</Text>
              </>
            ) : (
              '—'
            )}
          </Text>
          <UsageBar fraction={fraction} />
          <Text variant="detail" tone="muted" style={styles.detail}>
            {detail}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg - 2 },
  gauge: { flexGrow: 1 },
  figure: { marginBottom: space.xs },
  detail: { marginTop: 6 },
});
