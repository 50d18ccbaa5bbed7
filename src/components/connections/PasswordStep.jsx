import { useState } from 'react';
import { Field, SwitchRow } from '@/src/components/kit';
import { loginOf } from '@/src/domain/connection';
import { t } from '@/src/strings';
import SignInCard from './SignInCard';
import SubmitButton from './SubmitButton';

const PASSWORD_LIMIT = 1024;

function problemWith(password) {
  if (!password) return t('signIn.passwordMissing');
  return password.length > PASSWORD_LIMIT
    ? t('connections.problems.tooLong', { limit: PASSWORD_LIMIT })
    : undefined;
}

export default function PasswordStep({ connection, signIn, mistake }) {
  const [password, setPassword] = useState('');
  const [remember, setRemember] = useState(connection.rememberPassword);
  const [sent, setSent] = useState(null);
  const invalid = problemWith(password);

  function submit() {
    if (!signIn.ready) return;
    setSent(password);
    if (!invalid) signIn.submitPassword(password, remember);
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
        error={sent === password ? (invalid ?? mistake) : undefined}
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
