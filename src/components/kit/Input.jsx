import { TextInput } from 'react-native';
import { fonts, size, space, themedStyles, useTheme } from '@/src/theme';

/** A bare text input. Hosts, names and commands are not prose, so nothing is corrected. */
export default function Input({ mono = false, style, ...props }) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  return (
    <TextInput
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      maxFontSizeMultiplier={2}
      keyboardAppearance={dark ? 'dark' : 'light'}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      style={[styles.input, mono && styles.mono, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target + 1,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  mono: { fontFamily: fonts.mono, fontSize: 14 },
  multiline: { minHeight: 2 * size.target, paddingVertical: space.md, textAlignVertical: 'top' },
}));
