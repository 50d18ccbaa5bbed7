import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Card, Notice, whyNotSaved } from '@/src/components/kit';
import { droppedByEdit } from '@/src/domain/connectionForm';
import { realmProblem } from '@/src/domain/realms';
import { useAddresses } from '@/src/stores/addresses';
import CertificatePrompt from './CertificatePrompt';
import ConnectFailure from './ConnectFailure';
import { describeFailure } from './describeFailure';
import { useShellGuard } from './useShellGuard';

const TONES = {
  reachable: 'good',
  tokenWorks: 'good',
  realm: 'warning',
  openId: 'warning',
  powerlessToken: 'warning',
};

/** Test and Save, under whatever they last found. */
export default function FormActions({ form }) {
  const { t } = useTranslation();
  const guard = useShellGuard(form.id);
  const save = () => form.save((proceed) => guard.askFirst(t('connections.save'), proceed));
  const { busy, result, error } = form.test;
  // The form has already split a username at its realm, unless the user spelt out both.
  const finding =
    realmProblem({ username: '', realm: form.values.realm }, form.realms) ?? result?.finding;
  const { added } = useAddresses(useAddresses.select(form.saved?.id));
  const dropped = droppedByEdit(form.values, form.saved, added);
  return (
    <>
      {dropped.length > 0 && (
        <Notice
          tone="warning"
          title={t('connections.dropped.title')}
          message={dropped.map((name) => t(`connections.dropped.${name}`)).join('\n')}
        />
      )}
      {result && (
        <Notice
          tone={TONES[finding]}
          title={t(`connections.findings.${finding}.title`)}
          message={t(`connections.findings.${finding}.message`, {
            version: result.version,
            realms: form.realms
              .filter(({ openId }) => !openId)
              .map(({ name }) => name)
              .join(', '),
          })}
        />
      )}
      {error && <ConnectFailure error={error} connection={form.values} />}
      {form.outcome === 'failed' && (
        <Notice
          tone="danger"
          title={t('connections.notSaved')}
          message={
            form.saveError.signInCause
              ? describeFailure(form.saveError).message
              : whyNotSaved(form.saveError)
          }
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
          <Button label={t('connections.save')} busy={form.saving} onPress={save} />
        </ButtonRow>
      </Card>
      {guard.sheet}
      <CertificatePrompt error={error} connection={form.values} onAccept={form.trustCertificate} />
    </>
  );
}
