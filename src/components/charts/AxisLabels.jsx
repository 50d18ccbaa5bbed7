import { StyleSheet, View } from 'react-native';
import { Text } from '@/src/components/kit';

export default function AxisLabels({ labels, style }) {
  return (
    <View aria-hidden style={[styles.axis, style]}>
      {labels.map((label, index) => (
        <Text key={index} live tone="muted" maxFontSizeMultiplier={1.2} style={styles.label}>
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { justifyContent: 'space-between' },
  label: { fontSize: 11, lineHeight: 16 },
});
