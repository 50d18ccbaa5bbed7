import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/kit';
import { size } from '@/src/theme';
import InputBar from './InputBar';

/** The phone's ordinary keyboard, for CJK, emoji and long commands. Its Enter also sends Enter. */
export default function ComposeBar({ connected, onInsert, onEnter, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  function insert() {
    const sent = connected && (!text || onInsert(text));
    if (sent) setText('');
    return sent;
  }

  return (
    <InputBar
      label={t('terminal.keys.compose')}
      enterKeyHint="send"
      value={text}
      onChangeText={setText}
      onSubmitEditing={() => insert() && onEnter()}
      onClose={onClose}
    >
      <Button
        label={t('terminal.compose.insert')}
        disabled={!connected || !text}
        style={styles.insert}
        onPress={insert}
      />
    </InputBar>
  );
}

const styles = StyleSheet.create({ insert: { minHeight: size.target } });
