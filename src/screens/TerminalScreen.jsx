import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';
import { useShells } from '@/src/stores/shells';
import { themedStyles } from '@/src/theme';

/** Gives the terminal its place in the stack. TerminalLayer draws it, and outlives this screen. */
export default function TerminalScreen({ navigation }) {
  const anyShell = useShells(({ shells }) => shells.length > 0);

  useFocusEffect(
    useCallback(() => {
      if (!anyShell) navigation.goBack();
      useShells.setState({ visible: anyShell });
      return () => useShells.setState({ visible: false });
    }, [anyShell, navigation]),
  );

  return <View style={useStyles().ground} />;
}

const useStyles = themedStyles(({ colors }) => ({
  ground: { flex: 1, backgroundColor: colors.terminal },
}));
