import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { motion, radius, size, space, themedStyles } from '@/src/theme';
import IconTile from './IconTile';
import Text from './Text';

const SLIDE = { duration: motion.sheet };

/** How a Sheet looks and moves, for one opening. */
export default function SheetPanel({ open, onClose, title, icon, tone, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef(null);
  const leaving = useRef(false);
  const position = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: position.get() + 1 }));
  const [arrived, setArrived] = useState(false);

  useAnimatedReaction(
    () => position.get() > -0.01,
    (atRest) => atRest && scheduleOnRN(setArrived, true),
  );

  useEffect(() => {
    if (open) return;
    leaving.current = true;
    sheet.current.close();
  }, [open]);

  return (
    <View
      role="dialog"
      aria-modal={open}
      aria-hidden={!open}
      aria-label={title}
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !open && styles.leaving]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, fade]}>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          style={styles.scrim}
          onPress={onClose}
        />
      </Animated.View>
      {/* In a browser, an animated view ignores box-none in its style, so it is a prop. */}
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.column}>
        <View style={[styles.column, styles.seeThrough]}>
          <BottomSheet
            ref={sheet}
            enablePanDownToClose
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            handleComponent={null}
            backgroundComponent={null}
            animatedIndex={position}
            animationConfigs={SLIDE}
            topInset={insets.top + space.xl}
            style={styles.sheet}
            onClose={() => !leaving.current && onClose()}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                style={[
                  styles.content,
                  !open && styles.leaving,
                  { paddingBottom: insets.bottom + space.xl },
                ]}
              >
                <View style={styles.handle} />
                <View style={styles.heading}>
                  {icon && <IconTile icon={icon} tone={tone} />}
                  <Text role="heading" aria-level={1} variant="title" style={styles.title}>
                    {title}
                  </Text>
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
      {/* The second half of a double tap must not confirm what has not been read yet. */}
      {!arrived && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // In a browser this must be set again inside the library's views, which undo it.
  leaving: { pointerEvents: 'none' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.sheet,
    alignSelf: 'center',
  },
  seeThrough: { pointerEvents: 'box-none' },
  sheet: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    boxShadow: `0 0 0 1px ${colors.outline}`,
  },
  content: { paddingHorizontal: space.xl, gap: space.md },
  handle: {
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: space.sm,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
}));
