import { View } from 'react-native';
import { Touchable } from '@/src/components/kit';
import { keyNamed } from '@/src/console/shared/keyLayouts';
import { themedStyles } from '@/src/theme';
import KeyFace from './KeyFace';
import { keyLabel } from './keyLooks';
import { useKeyGestures } from './useKeyGestures';

/** `onKey` gets the name of the key. `state` is a modifier's: once or locked. */
export default function KeyCap({ cap: { tap, swipe }, state, disabled, onKey, children }) {
  const styles = useStyles();
  const { modifier, repeats } = keyNamed(tap);
  const onSwipe = swipe && (() => onKey(swipe));
  const { swiped, props } = useKeyGestures({ repeats, onTap: () => onKey(tap), onSwipe });

  return (
    <Touchable
      aria-label={keyLabel(tap)}
      disabled={disabled}
      {...(modifier && {
        role: 'checkbox',
        'aria-checked': state === 'once' ? 'mixed' : state === 'locked',
      })}
      {...(swipe && {
        accessibilityActions: [{ name: 'swipe', label: keyLabel(swipe) }],
        onAccessibilityAction: onSwipe,
      })}
      {...props}
    >
      <KeyFace {...(swiped ? { tap: swipe } : { tap, swipe })} lit={swiped || Boolean(state)}>
        {children}
        {state === 'locked' && <View style={styles.lock} />}
      </KeyFace>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  lock: {
    position: 'absolute',
    bottom: 7,
    width: 16,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.onFill,
  },
}));
