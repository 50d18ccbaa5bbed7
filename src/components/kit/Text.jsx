import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import { textVariants, themedStyles } from '@/src/theme';

// As in the phones' own apps, type that is large already grows less.
const LARGE_TYPE = 20;

/** `tone` is a palette colour. `live` gives digits equal widths, so changing figures stay still. */
export default memo(function Text({
  variant = 'body',
  tone = 'text',
  live = false,
  centered = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const tones = useTones();
  return (
    <NativeText
      maxFontSizeMultiplier={textVariants[variant].fontSize >= LARGE_TYPE ? 1.6 : 2}
      style={[
        styles[variant],
        tones[tone],
        live && styles.live,
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
});

const useTones = themedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])),
);

const useStyles = themedStyles(() => ({
  ...textVariants,
  live: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
}));
