import { View } from 'react-native';
import { radius, themedStyles, useTheme } from '@/src/theme';

function toneFor(fraction) {
  if (fraction > 0.9) return 'danger';
  return fraction >= 0.8 ? 'warning' : 'accent';
}

/** Always drawn beside its figure in words, so screen readers skip it. */
export default function UsageBar({ fraction, tone = toneFor(fraction) }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const width = `${Math.min(100, Math.round(fraction * 100))}%`;
  return (
    <View aria-hidden style={styles.track}>
      {fraction > 0 && <View style={[styles.fill, { width, backgroundColor: colors[tone] }]} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.track },
  fill: { height: 6, minWidth: 6, borderRadius: radius.pill },
}));
