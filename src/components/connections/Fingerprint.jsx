import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/src/components/kit';
import { radius, space, themedStyles } from '@/src/theme';

const BYTE_WIDTH = 21.7;

/**
 * A SHA-256 as Proxmox writes it. The text is one run, so that it copies cleanly, in a box just
 * wide enough for `bytesPerLine`, so that lines break between bytes.
 */
export default function Fingerprint({ label, value, bytesPerLine, tone = 'text', style }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const width = bytesPerLine * BYTE_WIDTH * Math.min(fontScale, 1.2) + 2;
  return (
    <View accessible style={[styles.box, style]}>
      <Text variant="detailStrong" tone="muted" centered>
        {label}
      </Text>
      <Text selectable variant="mono" tone={tone} maxFontSizeMultiplier={1.2} style={{ width }}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.key,
    backgroundColor: colors.raised,
  },
}));
