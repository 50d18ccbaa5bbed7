import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop, Mark, Text } from '@/src/components/kit';
import { size, space } from '@/src/theme';

const HEIGHT_FOR_BOTH = 540;

/** Hides the whole app behind its mark. Children sit at the bottom, in reach of a thumb. */
export default function LockCover({ children, ...props }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const crowded = children && height / fontScale < HEIGHT_FOR_BOTH;
  return (
    <Backdrop testID="lock-cover" style={StyleSheet.absoluteFill} {...props}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.page,
          { paddingTop: insets.top + space.xl, paddingBottom: insets.bottom + space.xl },
        ]}
      >
        {!crowded && (
          <View aria-hidden style={styles.mark}>
            <Mark size={104} />
            <Text variant="display" tone="onBackdrop" maxFontSizeMultiplier={1.2}>
              {t('common.appName')}
            </Text>
          </View>
        )}
        {children}
      </ScrollView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: size.gutter,
    gap: space.md,
  },
  mark: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
