import { StyleSheet } from 'react-native';
import { Text } from '@/src/components/kit';

/** "21/24 guests running". */
export default function Tally({ up, count, label, tone }) {
  return (
    <Text variant="detail" tone="muted" style={styles.tally}>
      <Text live variant="label" tone={tone}>
        {up}/{count}
      </Text>{' '}
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({ tally: { flexShrink: 1 } });
