import ArrowLeft02Icon from '@hugeicons/core-free-icons/ArrowLeft02Icon';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/src/theme';
import FloatingBar from './FloatingBar';
import IconButton from './IconButton';
import Text from './Text';

export default memo(function Header({ title, subtitle, onBack, leading, actions }) {
  const { t } = useTranslation();
  return (
    <FloatingBar>
      {onBack ? (
        <IconButton icon={ArrowLeft02Icon} label={t('common.back')} onPress={onBack} />
      ) : (
        <View style={styles.leading}>{leading}</View>
      )}
      <View style={styles.words}>
        <Text
          role="heading"
          aria-level={1}
          variant="heading"
          numberOfLines={1}
          // Long names tend to differ only at their ends.
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </FloatingBar>
  );
});

const styles = StyleSheet.create({
  leading: { paddingLeft: space.sm, paddingRight: space.xs },
  words: { flex: 1, paddingHorizontal: space.xs },
});
