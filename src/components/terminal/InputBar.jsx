import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { FloatingBar, IconButton, Input } from '@/src/components/kit';
import { undoSmartPunctuation } from '@/src/console/shared/paste';
import { space } from '@/src/theme';

/** A field below the terminal. Children are its buttons. */
export default function InputBar({ label, onChangeText, onClose, children, ...input }) {
  const { t } = useTranslation();
  return (
    <FloatingBar style={styles.bar}>
      <IconButton icon={Cancel01Icon} label={t('common.close')} tone="muted" onPress={onClose} />
      <Input
        autoFocus
        mono
        maxFontSizeMultiplier={1.4}
        aria-label={label}
        placeholder={label}
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={(typed) =>
          onChangeText(Platform.OS === 'ios' ? undoSmartPunctuation(typed) : typed)
        }
        {...input}
      />
      {children}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({ bar: { marginHorizontal: space.sm } });
