import { View } from 'react-native';
import { Icon, Text } from '@/src/components/kit';
import { radius, size, themedStyles } from '@/src/theme';
import { keyIcons, shortKeyLabel } from './keyLooks';

/** How a cap looks: its key, and above it in small the key that a swipe up sends. */
export default function KeyFace({ tap, swipe, lit = false, children }) {
  const styles = useStyles();

  function legend(name, tone, iconSize, textStyle) {
    if (keyIcons[name]) return <Icon icon={keyIcons[name]} tone={tone} size={iconSize} />;
    const text = shortKeyLabel(name);
    return (
      <Text
        variant={text.length > 3 ? 'tiny' : 'detailStrong'}
        tone={tone}
        centered
        allowFontScaling={false}
        style={textStyle(text.length === 1)}
      >
        {text}
      </Text>
    );
  }

  return (
    <View aria-hidden style={[styles.face, lit && styles.lit]}>
      {swipe &&
        legend(swipe, lit ? 'onFill' : 'muted', 12, (sign) => [
          styles.small,
          sign && styles.smallSign,
        ])}
      {legend(tap, lit ? 'onFill' : 'text', 20, (sign) => sign && styles.sign)}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  face: {
    height: size.target - 2,
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.key,
    backgroundColor: colors.raised,
    // A touch that began on a legend would be lost in a browser when that legend is redrawn.
    pointerEvents: 'none',
  },
  lit: { backgroundColor: colors.accent },
  sign: { fontSize: 15 },
  small: { fontSize: 10, lineHeight: 14 },
  smallSign: { fontSize: 13 },
}));
