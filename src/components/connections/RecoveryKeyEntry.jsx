import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/src/components/kit';
import { tidyRecoveryKey } from '@/src/domain/secondFactor';
import SubmitButton from './SubmitButton';

export default function RecoveryKeyEntry({ signIn, mistake }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [sent, setSent] = useState(null);
  const value = tidyRecoveryKey(text);
  const problem = value ? mistake : t('signIn.recoveryKey.malformed');

  function submit() {
    if (!signIn.ready) return;
    setSent(text);
    if (value) signIn.submitFactor({ factor: 'recoveryKey', value });
  }

  return (
    <>
      <Field
        mono
        autoFocus
        label={t('signIn.recoveryKey.label')}
        autoComplete="off"
        enterKeyHint="go"
        value={text}
        error={sent === text ? problem : undefined}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <SubmitButton signIn={signIn} onPress={submit} />
    </>
  );
}
