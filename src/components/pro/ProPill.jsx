import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '@/src/components/kit';
import { radius, themedStyles } from '@/src/theme';

/** Has its own background, so that it keeps its contrast on a raised button. */
export default function ProPill() {
  const { t } = useTranslation();
  return (
    <View style={useStyles().ground}>
      <Pill label={t('pro.pill')} tone="warning" />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ground: { borderRadius: radius.pill, backgroundColor: colors.card },
}));
