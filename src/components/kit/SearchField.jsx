import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { size, space } from '@/src/theme';
import FloatingBar from './FloatingBar';
import Icon from './Icon';
import IconButton from './IconButton';
import Input from './Input';

const LONGEST_SEARCH = 500;

export default function SearchField({ label, value, onChangeText, style, ...props }) {
  const { t } = useTranslation();
  const narrow = useWindowDimensions().width < size.narrowPhone;
  return (
    <FloatingBar style={[styles.bar, style]}>
      <Icon icon={Search01Icon} tone="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        maxLength={LONGEST_SEARCH}
        placeholder={label}
        enterKeyHint="search"
        maxFontSizeMultiplier={narrow ? 1.2 : 1.4}
        value={value}
        onChangeText={onChangeText}
        {...props}
      />
      {value ? (
        <IconButton
          icon={Cancel01Icon}
          label={t('common.clearSearch')}
          tone="muted"
          onPress={() => onChangeText('')}
        />
      ) : null}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.control, paddingVertical: 0, paddingLeft: space.lg, gap: 10 },
});
