import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, SwitchRow } from '@/src/components/kit';
import { loginOf } from '@/src/domain/connection';
import SignInCard from './SignInCard';
import SubmitButton from './SubmitButton';

export default function PasswordStep({ connection, signIn, mistake }) {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const [remember, setRemember] = useState(connection.hasSecret);
  const [sent, setSent] = useState(null);
  const problem = password ? mistake : t('signIn.passwordMissing');

  function submit() {
    if (!signIn.ready) return;
    setSent(password);
    if (password) signIn.submitPassword(password, remember);
  }

  return (
    <SignInCard
      title={t('signIn.passwordTitle')}
      subtitle={t('signIn.passwordFor', { login: loginOf(connection) })}
    >
      <Field
        secret
        autoFocus={!signIn.error}
        label={t('signIn.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        value={password}
        error={sent === password ? problem : undefined}
        onChangeText={setPassword}
        onSubmitEditing={submit}
      />
      <SwitchRow
        label={t('signIn.remember')}
        subtitle={t('signIn.rememberHint')}
        value={remember}
        onChange={setRemember}
      />
      <SubmitButton signIn={signIn} onPress={submit} />
    </SignInCard>
  );
}
