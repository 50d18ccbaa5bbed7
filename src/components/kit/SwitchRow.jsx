import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { motion, radius, themedStyles } from '@/src/theme';
import Row from './Row';
import { useShouldStack } from './useShouldStack';

/** The whole row is the switch, so it is easy to tap. */
export default function SwitchRow({ icon, label, value, onChange, ...props }) {
  const styles = useStyles();
  // Large text needs the tile's room.
  const stacked = useShouldStack();
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? 20 : 0, { duration: motion.quick }) }],
  }));
  return (
    <Row
      role="switch"
      aria-label={label}
      aria-checked={value}
      icon={!stacked && icon}
      title={label}
      lines={0}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, value && styles.thumbOn, position]} />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.onFill },
}));
