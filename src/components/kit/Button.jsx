import { radius, size, space, themedStyles } from '@/src/theme';
import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';
import Touchable from './Touchable';

const labelTones = { primary: 'onFill', danger: 'onFill', secondary: 'text', plain: 'accent' };

export default function Button({
  label,
  icon,
  variant = 'primary',
  busy = false,
  disabled = false,
  trailing,
  style,
  ...props
}) {
  const styles = useStyles();
  const tone = labelTones[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon icon={icon} tone={tone} />}
      <Text variant="label" tone={tone} centered style={styles.label}>
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  secondary: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.hairline },
  plain: { minHeight: size.target },
}));
