import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/kit';
import { loginOf } from '@/src/domain/connection';
import CodeEntry from './CodeEntry';
import RecoveryKeyEntry from './RecoveryKeyEntry';
import SignInCard from './SignInCard';
import SubmitButton from './SubmitButton';

export default function SecondFactorStep({ connection, signIn, mistake, onEdit }) {
  const { t } = useTranslation();
  const { factors } = signIn.challenge;
  const [factor, setFactor] = useState(factors[0]);
  const other = factors.find((each) => each !== factor);
  const login = loginOf(connection);

  if (signIn.earned) {
    return (
      <SignInCard
        title={t(signIn.busy ? 'signIn.connecting' : 'signIn.title')}
        subtitle={t('signIn.factorAccepted')}
      >
        <SubmitButton signIn={signIn} onPress={signIn.finish} />
      </SignInCard>
    );
  }

  if (!factor) {
    return (
      <SignInCard
        title={t('signIn.securityKey.title')}
        subtitle={t('signIn.securityKey.subtitle', { login })}
      >
        <Button label={t('connections.editTitle')} onPress={onEdit} />
      </SignInCard>
    );
  }

  const Entry = factor === 'code' ? CodeEntry : RecoveryKeyEntry;
  return (
    <SignInCard
      title={t(`signIn.${factor}.title`)}
      subtitle={t(`signIn.${factor}.subtitle`, { login })}
    >
      <Entry signIn={signIn} mistake={signIn.error?.signInCause === other ? undefined : mistake} />
      {other && (
        <Button
          label={t(`signIn.${other}.choose`)}
          variant="plain"
          onPress={() => setFactor(other)}
        />
      )}
      {signIn.error?.signInCause === 'passwordOrCode' && (
        <Button label={t('signIn.typePassword')} variant="plain" onPress={signIn.typePassword} />
      )}
    </SignInCard>
  );
}
