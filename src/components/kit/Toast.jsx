import { useContext, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { radius, size, space, themedStyles, useTheme } from '@/src/theme';
import Text from './Text';
import { BehindLock } from './useAnnouncement';

const useToast = create(() => ({ toast: null }));

/** A short message, such as "Copied". Anything that needs an answer is a Notice. */
export function showToast(message, tone = 'accent') {
  useToast.setState({ toast: { message, tone } });
}

export default function Toast() {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // It waits for the unlock, because it may say that an action failed.
  const locked = useContext(BehindLock);
  const toast = useToast((state) => (locked ? null : state.toast));

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const readingTime = 1500 + 50 * toast.message.length;
    const timer = setTimeout(() => useToast.setState({ toast: null }), readingTime);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    toast && (
      <View style={[styles.lane, { top: insets.top, left: insets.left, right: insets.right }]}>
        <View role="status" style={[styles.toast, { backgroundColor: colors[toast.tone] }]}>
          <Text variant="label" tone="onFill" centered>
            {toast.message}
          </Text>
        </View>
      </View>
    )
  );
}

const useStyles = themedStyles(() => ({
  // Below the header. At the bottom it would cover the tabs or keys, or be behind the keyboard.
  lane: {
    position: 'absolute',
    paddingTop: size.bar + space.xl + space.xs,
    paddingHorizontal: size.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: size.form,
    paddingHorizontal: space.xl,
    paddingVertical: 10,
    borderRadius: radius.card,
    boxShadow: '0 6px 18px rgba(0, 0, 0, 0.3)',
  },
}));
