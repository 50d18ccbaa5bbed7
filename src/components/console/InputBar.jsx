import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FloatingBar, IconButton, Input } from '@/src/components/kit';
import { space } from '@/src/theme';

/** A field that takes the key bar's place. Children are its buttons. */
export default function InputBar({ label, onClose, children, ...input }) {
  const { t } = useTranslation();
  return (
    <FloatingBar style={styles.bar}>
      <IconButton icon={Cancel01Icon} label={t('common.close')} tone="muted" onPress={onClose} />
      <Input
        autoFocus
        mono
        aria-label={label}
        placeholder={label}
        submitBehavior="submit"
        blurOnSubmit={false}
        {...input}
      />
      {children}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({ bar: { marginHorizontal: space.sm } });
