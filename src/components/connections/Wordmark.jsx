import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Mark, Text } from '@/src/components/kit';
import { space } from '@/src/theme';

const ROOMY_HEIGHT = 700;

/** The mark above the name. Short screens need the room for the card beneath. */
export default function Wordmark() {
  const { t } = useTranslation();
  if (useWindowDimensions().height < ROOMY_HEIGHT) return null;
  return (
    <View aria-hidden style={styles.column}>
      <Mark size={104} />
      <Text variant="display" tone="onBackdrop" maxFontSizeMultiplier={1.2}>
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', paddingTop: 2 * space.xl, paddingBottom: space.xl },
});
