import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, size, space, themedStyles } from '@/src/theme';
import Card from './Card';

const TITLE_WIDTHS = ['55%', '40%', '65%', '48%'];

/** A card that is still loading: `rows` list rows, or one block `height` points tall. */
export default function Skeleton({ rows = 3, height }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      <Animated.View style={[styles.stack, pulse]}>
        {height ? (
          <View style={[styles.block, { height }]} />
        ) : (
          Array.from({ length: rows }, (_, index) => (
            <View key={index} style={styles.row}>
              <View style={[styles.block, styles.tile]} />
              <View style={styles.lines}>
                <View style={[styles.block, styles.line, { width: TITLE_WIDTHS[index % 4] }]} />
                <View style={[styles.block, styles.line]} />
              </View>
            </View>
          ))
        )}
      </Animated.View>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stack: { gap: 22 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  block: { borderRadius: radius.tile, backgroundColor: colors.track },
  tile: { width: size.tile, height: size.tile },
  lines: { flex: 1, gap: space.sm },
  line: { width: '28%', height: 11 },
}));
