import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Mark from './Mark';
import Text from './Text';

/** The mark above the name. */
export default function Logo({ style }) {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={[styles.column, style]}>
      <Mark size={104} />
      <Text variant="display" tone="onBackdrop" maxFontSizeMultiplier={1.2}>
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ column: { alignItems: 'center' } });
