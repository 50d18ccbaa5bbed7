import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { motion, radius } from '@/src/theme';

/** The pill that glides behind the chosen segment or tab. */
export default function SlidingThumb({ x, width, color }) {
  const position = useAnimatedStyle(() => ({
    width: withTiming(width, { duration: motion.quick }),
    transform: [{ translateX: withTiming(x, { duration: motion.quick }) }],
  }));
  return <Animated.View style={[styles.thumb, { backgroundColor: color }, position]} />;
}

const styles = StyleSheet.create({
  thumb: { position: 'absolute', top: 0, bottom: 0, left: 0, borderRadius: radius.pill },
});
