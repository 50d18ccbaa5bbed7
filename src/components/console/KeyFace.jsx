import { View } from 'react-native';
import { Icon, Text } from '@/src/components/kit';
import { radius, size, themedStyles } from '@/src/theme';
import { keyIcons, shortKeyLabel } from './keyLooks';

const TAP_SIZES = { icon: 20, sign: 15, word: 13, wideWord: 11 };
const SWIPE_SIZES = { icon: 10, sign: 12, word: 10, wideWord: 9.5 };

function kindOf(name) {
  if (keyIcons[name]) return 'icon';
  const { length } = shortKeyLabel(name);
  if (length === 1) return 'sign';
  return length <= 3 || name === 'ctrl' ? 'word' : 'wideWord';
}

function legend(name, sizes, tone) {
  const fontSize = sizes[kindOf(name)];
  return keyIcons[name] ? (
    <Icon icon={keyIcons[name]} tone={tone} size={fontSize} />
  ) : (
    <Text
      variant="label"
      tone={tone}
      centered
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize + 3 }}
    >
      {shortKeyLabel(name)}
    </Text>
  );
}

/** How a cap looks: its key, and in small the key that a swipe up sends. */
export default function KeyFace({ tap, swipe, lit = false, style, children }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.face, lit && styles.lit, style]}>
      {swipe && (
        <View style={['icon', 'sign'].includes(kindOf(swipe)) ? styles.corner : styles.top}>
          {legend(swipe, SWIPE_SIZES, lit ? 'onFill' : 'muted')}
        </View>
      )}
      {legend(tap, TAP_SIZES, lit ? 'onFill' : 'text')}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  face: {
    height: size.target,
    margin: 2,
    paddingTop: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.key,
    backgroundColor: colors.raised,
    // In a browser, a touch that began on a legend would be lost when that legend is replaced.
    pointerEvents: 'none',
  },
  lit: { backgroundColor: colors.accent },
  top: { position: 'absolute', top: 2 },
  // Two symbols directly above each other would look like one symbol.
  corner: { position: 'absolute', top: 3, right: 4, width: 10, alignItems: 'center' },
}));
