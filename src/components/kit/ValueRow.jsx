import { StyleSheet, View } from 'react-native';
import { size, space } from '@/src/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A fact and its value. A long value moves to a line of its own. `icon` hints at what a tap does. */
export default function ValueRow({ label, value, tone = 'text', mono = false, icon, onPress }) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame style={styles.row} {...(onPress && { onPress })}>
      <Text tone="muted" style={styles.shrink}>
        {label}
      </Text>
      <View style={styles.value}>
        <Text variant={mono ? 'mono' : 'body'} tone={tone} style={styles.shrink}>
          {value}
        </Text>
        {icon && <Icon icon={icon} tone="accent" size={18} />}
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.target,
    paddingVertical: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  value: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shrink: { flexShrink: 1, minWidth: 0 },
});
