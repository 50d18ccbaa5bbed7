import { StyleSheet, View } from 'react-native';
import { Spinner, Text } from '@/src/components/kit';
import { space } from '@/src/theme';
import { PLOT_HEIGHT } from './Plot';

/** Holds a chart's place, so that the cards below stay still when it arrives. */
export default function ChartPlaceholder({ busy = false, message }) {
  return (
    <View style={styles.place}>
      {busy && <Spinner tone="muted" />}
      <Text variant="detail" tone="muted" centered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { minHeight: PLOT_HEIGHT + 20, justifyContent: 'center', gap: space.sm },
});
