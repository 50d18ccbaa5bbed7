import SentIcon from '@hugeicons/core-free-icons/SentIcon';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton, useShouldStack } from '@/src/components/kit';
import { size, space } from '@/src/theme';
import InputBar from './InputBar';

/** A line to write with the phone's ordinary keyboard before it is sent. */
export default function ComposeBar({ input }) {
  const { t } = useTranslation();
  const largeText = useShouldStack();
  const { compose } = input;
  const insert = {
    label: t('terminal.compose.insert'),
    disabled: Boolean(input.blocker) || !compose.text,
    onPress() {
      compose.send();
      compose.focus();
    },
  };

  return (
    <InputBar
      label={t('terminal.keys.compose')}
      enterKeyHint="send"
      onFocus={() => input.setMode('compose')}
      onClose={input.closeCompose}
      {...compose.inputProps}
    >
      {largeText ? (
        <IconButton icon={SentIcon} tone="accent" {...insert} />
      ) : (
        <Button style={styles.insert} {...insert} />
      )}
    </InputBar>
  );
}

const styles = StyleSheet.create({ insert: { minHeight: size.target, marginLeft: space.sm } });
