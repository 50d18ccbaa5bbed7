import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import OtpTextInput from 'react-native-otp-textinput';
import { CODE_LENGTH, codeAfterInput } from '@/src/domain/secondFactor';
import { fonts, radius, themedStyles, useTheme } from '@/src/theme';

// Enough for a pasted message that has the code in it.
const LONGEST_PASTE = 200;

/**
 * Six boxes that act as one field. Left to itself the library keeps one digit of a paste, ignores
 * a paste with a space in it, and throws on Backspace after a skipped box.
 */
export default function CodeField({ filled, invalid, onChange, onSubmit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const boxes = useRef(null);
  const code = useRef('');

  const borders = Array.from({ length: CODE_LENGTH }, (_, index) => {
    if (invalid) return colors.danger;
    return index === filled ? colors.accent : colors.outline;
  });

  const nextBox = () => Math.min(code.current.length, CODE_LENGTH - 1);

  function keep(next) {
    code.current = next;
    onChange(next);
  }

  function rewrite(next) {
    keep(next);
    // The library focuses the box of the last character, and draws nothing for a line break.
    boxes.current.setValue(`${next}\n`.slice(0, CODE_LENGTH));
  }

  function take(text, index) {
    const next = codeAfterInput(code.current, text, index);
    // The library has shown this digit and moves the focus itself. A second move upsets keyboards.
    const typedDigit = text.length === 1 && index === code.current.length && next[index] === text;
    if (typedDigit) keep(next);
    else rewrite(next);
  }

  return (
    <OtpTextInput
      ref={boxes}
      autoFocus
      aria-label={t('signIn.code.label')}
      aria-invalid={invalid}
      autoComplete="one-time-code"
      keyboardType="number-pad"
      keyboardAppearance={dark ? 'dark' : 'light'}
      inputCount={CODE_LENGTH}
      maxLength={LONGEST_PASTE}
      maxFontSizeMultiplier={1.4}
      tintColor={borders}
      offTintColor={borders}
      containerStyle={styles.row}
      textInputStyle={styles.box}
      handleCellTextChange={take}
      // While all are empty, the library goes back to the first box itself.
      onFocus={() => code.current && boxes.current.inputs[nextBox()].focus()}
      onChange={({ nativeEvent: { text } }) => /[^\da-z]/i.test(text) && take(text, nextBox())}
      onKeyPress={({ nativeEvent: { key } }) => {
        // In a filled box, Backspace arrives as a change of text instead.
        if (key === 'Backspace' && code.current.length < CODE_LENGTH)
          rewrite(code.current.slice(0, -1));
      }}
      onSubmitEditing={onSubmit}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { gap: 7 },
  box: {
    flex: 1,
    minWidth: 0,
    height: 56,
    margin: 0,
    padding: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: radius.key,
    backgroundColor: colors.raised,
    color: colors.text,
    fontFamily: fonts.bold,
    fontWeight: 'normal',
    fontSize: 24,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
