import { useTranslation } from 'react-i18next';
import { Button, MenuSheet, useSheet } from '@/src/components/kit';
import FormField from './FormField';

/** Realm, and once Test has reached the server, a choice of the realms that it has. */
export default function RealmField({ form }) {
  const { t } = useTranslation();
  const choice = useSheet();
  const { realms, values } = form;

  return (
    <>
      <FormField
        form={form}
        name="realm"
        hint={t(realms.length > 0 ? 'connections.hints.realm' : 'connections.hints.realmUntested')}
      />
      {realms.length > 0 && (
        <Button
          label={t('connections.chooseRealm')}
          variant="secondary"
          onPress={() => choice.show()}
        />
      )}
      <MenuSheet
        title={t('connections.serverRealms')}
        items={realms.map(({ name, comment, openId }) => ({
          label: name,
          subtitle: openId ? t('connections.hints.openId') : comment,
          chosen: name === values.realm,
          disabled: openId,
          onPress() {
            form.change({ realm: name });
            form.tidy(['realm']);
          },
        }))}
        {...choice.props}
      />
    </>
  );
}
