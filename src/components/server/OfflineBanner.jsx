import WifiDisconnected01Icon from '@hugeicons/core-free-icons/WifiDisconnected01Icon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FloatingBar, Icon, Text, useAnnouncement } from '@/src/components/kit';
import { formatAge } from '@/src/domain/format';
import { useNow } from '@/src/hooks/server/useNow';
import { space, themedStyles } from '@/src/theme';

export default function OfflineBanner({ updatedAt }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const age = formatAge(updatedAt, useNow());
  useAnnouncement(t('common.offline.banner'));
  return (
    <FloatingBar accessible role="alert" style={styles.banner}>
      <Icon icon={WifiDisconnected01Icon} tone="warning" />
      <View style={styles.words}>
        <Text variant="label" tone="warning" maxFontSizeMultiplier={1.4}>
          {t('common.offline.banner')}
        </Text>
        <Text variant="detail" tone="muted" maxFontSizeMultiplier={1.4}>
          {updatedAt ? t('common.stale', { age }) : t('common.offline.paused')}
        </Text>
      </View>
    </FloatingBar>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  banner: { paddingHorizontal: space.lg, gap: space.lg, borderColor: colors.warning },
  words: { flex: 1 },
}));
