import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon, Spinner, Text, Touchable, useShouldStack } from '@/src/components/kit';
import { radius, size, space, themedStyles } from '@/src/theme';
import { actionLooks } from './guestLooks';

export default function PowerButton({ action, busy, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const narrow = useWindowDimensions().width < size.narrowPhone;
  const stacked = useShouldStack();
  const label = t(`guests.actions.${action}.label`);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      style={[styles.button, stacked && styles.half]}
      {...props}
    >
      <View style={styles.disc}>
        {busy ? <Spinner tone="text" /> : <Icon {...actionLooks[action]} size={22} />}
      </View>
      <Text variant={narrow && !stacked ? 'tiny' : 'detailStrong'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: { flexGrow: 1, alignItems: 'center', gap: 6 },
  half: { flexBasis: '40%' },
  disc: {
    width: size.control,
    height: size.control,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
  },
  // A label may overhang its disc a little, which keeps the discs evenly spaced.
  label: { marginHorizontal: -space.sm },
}));
