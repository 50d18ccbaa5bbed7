import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/kit';
import { loginOf, usesToken } from '@/src/domain/connection';
import SignInCard from './SignInCard';

export default function SavedSecretStep({ connection, signIn }) {
  const { t } = useTranslation();
  return (
    <SignInCard
      title={t(signIn.busy ? 'signIn.connecting' : 'signIn.title')}
      subtitle={t(`signIn.saved.${connection.authMethod}`, { login: loginOf(connection) })}
    >
      <Button
        label={t(
          signIn.error && signIn.error.kind !== 'unauthorized' ? 'common.retry' : 'signIn.submit',
        )}
        busy={signIn.busy}
        onPress={signIn.submitSaved}
      />
      {!usesToken(connection) && !signIn.busy && (
        <Button label={t('signIn.typePassword')} variant="plain" onPress={signIn.typePassword} />
      )}
    </SignInCard>
  );
}
