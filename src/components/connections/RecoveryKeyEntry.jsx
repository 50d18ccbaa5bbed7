import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field } from '@/src/components/kit';
import { tidyRecoveryKey } from '@/src/domain/secondFactor';

export default function RecoveryKeyEntry({ signIn, mistake }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [sent, setSent] = useState(null);
  const value = tidyRecoveryKey(text);
  const problem = value ? mistake : t('signIn.recoveryKey.malformed');

  function submit() {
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
      <Button label={t('signIn.submit')} busy={signIn.busy} onPress={submit} />
    </>
  );
}
