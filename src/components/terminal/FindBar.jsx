import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import ArrowUp01Icon from '@hugeicons/core-free-icons/ArrowUp01Icon';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Text } from '@/src/components/kit';
import InputBar from './InputBar';

const LONGEST_SEARCH = 200;
const TYPING_PAUSE_MS = 120;
// Longer numbers would leave a small phone no room for the field.
const MOST_SHOWN = 999;

export default function FindBar({ initialText = '', found, onFind, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState(
    () => initialText.trim().slice(0, LONGEST_SEARCH).split('\n')[0],
  );
  const search = useEffectEvent(onFind);

  useEffect(() => {
    const timer = setTimeout(() => search({ text }), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  useEffect(() => () => search({ text: '' }), []);

  function tally({ index, count }) {
    if (count === 0) return t('terminal.find.none');
    return count > MOST_SHOWN
      ? `${MOST_SHOWN}+`
      : t('common.partOf', { part: index + 1, whole: count });
  }

  return (
    <InputBar
      label={t('terminal.find.label')}
      enterKeyHint="search"
      maxLength={LONGEST_SEARCH}
      value={text}
      onChangeText={setText}
      onSubmitEditing={() => onFind({ text })}
      onClose={onClose}
    >
      <Text live role="status" variant="detail" tone="muted" maxFontSizeMultiplier={1.2}>
        {text && found ? tally(found) : ''}
      </Text>
      <IconButton
        icon={ArrowUp01Icon}
        label={t('terminal.find.previous')}
        disabled={!text}
        onPress={() => onFind({ text })}
      />
      <IconButton
        icon={ArrowDown01Icon}
        label={t('terminal.find.next')}
        disabled={!text}
        onPress={() => onFind({ text, forwards: true })}
      />
    </InputBar>
  );
}
