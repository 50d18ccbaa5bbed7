import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Backdrop, Button, EmptyState, Mark, Text } from '@/src/components/kit';
import { size, space } from '@/src/theme';

export default function CrashScreen({ onRecover }) {
  const { t } = useTranslation();
  return (
    <Backdrop role="main">
      <SafeAreaView style={styles.fill}>
        <ScrollView contentContainerStyle={styles.page}>
          <Mark size={64} />
          <Text role="heading" aria-level={1} variant="title" tone="onBackdrop" centered>
            {t('crash.title')}
          </Text>
          <View style={styles.card}>
            <EmptyState
              icon={Alert02Icon}
              tone="warning"
              title={t('crash.summary')}
              message={t('crash.advice')}
            >
              <Button label={t('crash.recover')} onPress={onRecover} />
            </EmptyState>
          </View>
        </ScrollView>
      </SafeAreaView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: size.gutter,
    gap: space.lg,
  },
  card: { width: '100%', maxWidth: size.form },
});
