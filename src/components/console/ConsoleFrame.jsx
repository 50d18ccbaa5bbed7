import { useContext, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BehindLock, CoveredBySheet } from '@/src/components/kit';
import { themedStyles } from '@/src/theme';

/** A console's full-screen frame. Its content stays clear of the notch and above the keyboard. */
export default function ConsoleFrame({ keyboard, children }) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();

  // The keyboard is hidden under a sheet or the app lock, and comes back afterwards.
  const locked = useContext(BehindLock);
  const covered = useContext(CoveredBySheet) || locked;
  const showKeyboard = useEffectEvent(() => keyboard.show());
  const hideKeyboard = useEffectEvent(() => {
    const wasInUse = keyboard.isInUse();
    keyboard.hide();
    return wasInUse;
  });
  useEffect(() => (covered && hideKeyboard() ? () => showKeyboard() : undefined), [covered]);

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.ground}>
      <View
        style={[
          styles.content,
          { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ground: { flex: 1, backgroundColor: colors.terminal },
  content: { flex: 1, paddingVertical: 6, gap: 6 },
}));
