import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/kit';
import { size } from '@/src/theme';
import InputBar from './InputBar';

/** A line to write with the phone's ordinary keyboard before it is sent. `compose` is useCompose's. */
export default function ComposeBar({ compose, connected, ...bar }) {
  const { t } = useTranslation();

  function insert() {
    compose.send();
    compose.focus();
  }

  return (
    <InputBar
      label={t('terminal.keys.compose')}
      enterKeyHint="send"
      {...bar}
      {...compose.inputProps}
    >
      <Button
        label={t('terminal.compose.insert')}
        disabled={!connected || !compose.text}
        style={styles.insert}
        onPress={insert}
      />
    </InputBar>
  );
}

const styles = StyleSheet.create({ insert: { minHeight: size.target } });
