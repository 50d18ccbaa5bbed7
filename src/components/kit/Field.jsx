import ViewIcon from '@hugeicons/core-free-icons/ViewIcon';
import ViewOffSlashIcon from '@hugeicons/core-free-icons/ViewOffSlashIcon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themedStyles } from '@/src/theme';
import IconButton from './IconButton';
import Input from './Input';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

// Above every field's own limit, so that a paste which is cut here is still refused with a reason.
const LONGEST_TEXT = 10_000;

/** A labelled input on a card, with its hint or error beneath. Other props go to the input. */
export default function Field({
  label,
  hint,
  error,
  secret = false,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <Text variant="detailStrong" tone="muted" style={styles.inset}>
        {label}
      </Text>
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>
        <Input
          aria-label={label}
          maxLength={LONGEST_TEXT}
          aria-invalid={Boolean(error)}
          secureTextEntry={secret && !revealed}
          // iOS would curl the quotes of a revealed password, and join its dashes.
          keyboardType={secret ? 'ascii-capable' : undefined}
          style={styles.input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {secret && (
          <IconButton
            icon={revealed ? ViewOffSlashIcon : ViewIcon}
            label={t(revealed ? 'common.hideSecret' : 'common.showSecret')}
            tone="muted"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="detail"
          tone={error ? 'danger' : 'muted'}
          style={styles.inset}
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: 6 },
  inset: { paddingHorizontal: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  input: { paddingHorizontal: space.lg },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
