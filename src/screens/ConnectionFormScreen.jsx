import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import FormActions from '@/src/components/connections/FormActions';
import HeaderFields from '@/src/components/connections/HeaderFields';
import LoginFields from '@/src/components/connections/LoginFields';
import SecurityFields from '@/src/components/connections/SecurityFields';
import ServerFields from '@/src/components/connections/ServerFields';
import { DiscardGuard, Screen, ScrollBody } from '@/src/components/kit';
import { useConnectionForm } from '@/src/hooks/connections/useConnectionForm';
import { useSwitchConnection } from '@/src/hooks/connections/useSwitchConnection';

export default function ConnectionFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const body = useRef(null);
  const form = useConnectionForm(route.params ?? {}, ({ name, host, port, pathPrefix }) => {
    // Focus alone can leave these under the header.
    if (name || host || port || pathPrefix) body.current.scrollTo({ y: 0, animated: false });
  });
  const isTwin = Boolean(route.params?.twinOf);
  const switchConnection = useSwitchConnection();
  const report = form.test.busy ?? form.test.result ?? form.test.error;
  const failed = form.outcome === 'failed';

  // A notice or a certificate appears above Test and Save, and would push them off the screen.
  useEffect(() => {
    if (report || failed) body.current.scrollToEnd();
  }, [report, failed]);

  useEffect(() => {
    if (form.outcome !== 'saved') return;
    if (isTwin) switchConnection(form.id);
    else navigation.goBack();
  }, [form.outcome, form.id, isTwin, navigation, switchConnection]);

  return (
    <Screen
      title={t(form.saved ? 'connections.editTitle' : 'connections.addTitle')}
      subtitle={form.saved?.name}
      onBack={() => navigation.goBack()}
    >
      <ScrollBody form ref={body}>
        <ServerFields form={form} />
        <SecurityFields form={form} />
        <LoginFields form={form} />
        <HeaderFields form={form} />
        <FormActions form={form} />
      </ScrollBody>
      <DiscardGuard when={form.unsaved} />
    </Screen>
  );
}
