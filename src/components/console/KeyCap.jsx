import ClipboardPasteIcon from '@hugeicons/core-free-icons/ClipboardPasteIcon';
import Edit02Icon from '@hugeicons/core-free-icons/Edit02Icon';
import FlashIcon from '@hugeicons/core-free-icons/FlashIcon';
import KeyboardIcon from '@hugeicons/core-free-icons/KeyboardIcon';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/src/components/kit';
import { radius, size, themedStyles } from '@/src/theme';

const REPEAT_AFTER_MS = 350;
const REPEAT_EVERY_MS = 60;

const icons = {
  paste: ClipboardPasteIcon,
  snippets: FlashIcon,
  compose: Edit02Icon,
  keyboard: KeyboardIcon,
};
const glyphs = {
  ArrowUp: '↑',
  ArrowDown: '↓',
  ArrowLeft: '←',
  ArrowRight: '→',
  ctrlAltDel: 'Ctrl\nAlt Del',
};

/** `state` is a modifier's: once or locked. */
export default function KeyCap({ cap, state, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const repeat = useRef(null);
  const stopRepeating = () => clearInterval(repeat.current);
  useEffect(() => stopRepeating, []);

  const name = cap.key ?? cap.modifier ?? cap.action;
  const label = /^(.|F\d+)$/.test(name) ? name : t(`terminal.keys.${name}`);
  const face = glyphs[name] ?? label;

  function startRepeating() {
    onPress();
    repeat.current = setInterval(onPress, REPEAT_EVERY_MS);
  }

  return (
    <Touchable
      aria-label={label}
      {...(cap.modifier && {
        role: 'checkbox',
        'aria-checked': state === 'once' ? 'mixed' : state === 'locked',
      })}
      {...(cap.repeats && {
        delayLongPress: REPEAT_AFTER_MS,
        onLongPress: startRepeating,
        onPressOut: stopRepeating,
      })}
      style={styles.target}
      onPress={onPress}
    >
      <View style={[styles.cap, state && styles.held]}>
        {icons[name] ? (
          <Icon icon={icons[name]} />
        ) : (
          <Text
            variant={face.length > 4 ? 'tiny' : 'detailStrong'}
            tone={state ? 'onFill' : 'text'}
            centered
            allowFontScaling={false}
          >
            {face}
          </Text>
        )}
        {state === 'locked' && <View style={styles.lock} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { flex: 1, height: size.target + 2, padding: 2 },
  cap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.key,
    backgroundColor: colors.raised,
  },
  held: { backgroundColor: colors.accent },
  lock: {
    position: 'absolute',
    bottom: 7,
    width: 16,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.onFill,
  },
}));
