import { useTranslation } from 'react-i18next';
import CertificatePrompt from '@/src/components/connections/CertificatePrompt';
import ConnectFailure from '@/src/components/connections/ConnectFailure';
import { describeFailure } from '@/src/components/connections/describeFailure';
import PasswordStep from '@/src/components/connections/PasswordStep';
import SavedSecretStep from '@/src/components/connections/SavedSecretStep';
import SecondFactorStep from '@/src/components/connections/SecondFactorStep';
import Wordmark from '@/src/components/connections/Wordmark';
import { Button, reportSave, Screen, ScrollBody } from '@/src/components/kit';
import OfflineBanner from '@/src/components/server/OfflineBanner';
import { shortAddress } from '@/src/domain/address';
import { useConnection } from '@/src/hooks/connections/useConnection';
import { useSignIn } from '@/src/hooks/connections/useSignIn';
import { useOnline } from '@/src/hooks/server/useOnline';

const STEPS = { saved: SavedSecretStep, password: PasswordStep, secondFactor: SecondFactorStep };
// These are shown beside the field that was mistyped.
const MISTAKES = ['password', 'code', 'codeAgain', 'passwordOrCode', 'recoveryKey'];

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const connection = useConnection();
  const online = useOnline();
  const signIn = useSignIn(connection, reportSave);
  const { error } = signIn;
  const Step = STEPS[signIn.step];
  const mistake = MISTAKES.includes(error?.signInCause) ? describeFailure(error, connection) : null;
  const failure = !mistake && error;
  const edit = () => navigation.navigate('ConnectionForm', { connectionId: connection.id });

  return (
    <Screen
      title={connection.name}
      subtitle={shortAddress(connection)}
      pinned={!online && <OfflineBanner />}
      onBack={() => navigation.goBack()}
    >
      <ScrollBody form narrow topNotice={failure}>
        {failure ? (
          <ConnectFailure error={error} connection={connection}>
            {error.signInCause !== 'expired' && (!signIn.challenge || error.fingerprint) && (
              <Button label={t('connections.editTitle')} variant="secondary" onPress={edit} />
            )}
          </ConnectFailure>
        ) : (
          <Wordmark />
        )}
        <Step
          connection={connection}
          signIn={signIn}
          mistake={mistake && t('signIn.mistake', mistake)}
          onEdit={edit}
        />
      </ScrollBody>
      <CertificatePrompt
        error={error}
        connection={connection}
        onAccept={(fingerprint) => reportSave(signIn.trustCertificate(fingerprint))}
      />
    </Screen>
  );
}
