import { StyleSheet, View } from 'react-native';
import { Text } from '@/src/components/kit';
import { space } from '@/src/theme';

/** A few large facts side by side. Each item is `{ label, value, tone }`. */
export default function Vitals({ items }) {
  return (
    <View style={styles.row}>
      {items.map(({ label, value, tone }) => (
        <View key={label} accessible style={styles.item}>
          <Text variant="detail" tone="muted">
            {label}
          </Text>
          <Text live variant="title" tone={tone}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  item: { flexGrow: 1, maxWidth: '100%' },
});
