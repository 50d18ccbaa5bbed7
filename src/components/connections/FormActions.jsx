import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Card, Notice, whyNotSaved } from '@/src/components/kit';
import CertificatePrompt from './CertificatePrompt';
import ConnectFailure from './ConnectFailure';

const TONES = {
  reachable: 'good',
  tokenWorks: 'good',
  unknownRealm: 'warning',
  powerlessToken: 'warning',
};

/** Test and Save, under whatever they last found. */
export default function FormActions({ form }) {
  const { t } = useTranslation();
  const { busy, result, error } = form.test;
  return (
    <>
      {result && (
        <Notice
          tone={TONES[result.finding]}
          title={t(`connections.findings.${result.finding}.title`)}
          message={t(`connections.findings.${result.finding}.message`, {
            version: result.version,
            realms: result.realms?.join(', '),
          })}
        />
      )}
      {error && <ConnectFailure error={error} connection={form.values} />}
      {form.outcome === 'failed' && (
        <Notice
          tone="danger"
          title={t('connections.notSaved')}
          message={whyNotSaved(form.saveError)}
        />
      )}
      <Card>
        <ButtonRow>
          <Button
            label={t('connections.test')}
            variant="secondary"
            busy={busy}
            onPress={form.runTest}
          />
          <Button label={t('connections.save')} busy={form.saving} onPress={form.save} />
        </ButtonRow>
      </Card>
      <CertificatePrompt error={error} connection={form.values} onAccept={form.trustCertificate} />
    </>
  );
}
