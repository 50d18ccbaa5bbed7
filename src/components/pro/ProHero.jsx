import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Mark, Text } from '@/src/components/kit';
import { space } from '@/src/theme';

const HEIGHT_FOR_MARK = 780;

export default function ProHero() {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.hero}>
      {height >= HEIGHT_FOR_MARK && <Mark size={84} />}
      <Text role="heading" aria-level={2} variant="figure" tone="onBackdrop" centered>
        {t('pro.headline')}
      </Text>
      <Text tone="onBackdrop" centered>
        {t('pro.pitch')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.xs, padding: space.sm },
});
