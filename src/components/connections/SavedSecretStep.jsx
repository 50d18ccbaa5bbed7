import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/kit';
import { loginOf, usesToken } from '@/src/domain/connection';
import SignInCard from './SignInCard';
import SubmitButton from './SubmitButton';

export default function SavedSecretStep({ connection, signIn }) {
  const { t } = useTranslation();
  return (
    <SignInCard
      title={t(signIn.busy ? 'signIn.connecting' : 'signIn.title')}
      subtitle={t(`signIn.saved.${connection.authMethod}`, { login: loginOf(connection) })}
    >
      <SubmitButton signIn={signIn} onPress={signIn.submitSaved} />
      {!usesToken(connection) && !signIn.busy && (
        <Button label={t('signIn.typePassword')} variant="plain" onPress={signIn.typePassword} />
      )}
    </SignInCard>
  );
}
