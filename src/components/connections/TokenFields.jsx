import { useTranslation } from 'react-i18next';
import { Card, SwitchRow } from '@/src/components/kit';
import { apiBaseUrl } from '@/src/domain/address';
import { usesToken } from '@/src/domain/connection';
import { keepsSecret } from '@/src/domain/connectionForm';
import FormField from './FormField';

export default function TokenFields({ form }) {
  const { t } = useTranslation();
  const { values, saved, change } = form;
  const kept = keepsSecret(values, saved);
  // Proxmox shows a secret only once, so the user may have no other copy to enter.
  const mayCarryOver =
    saved?.hasSecret && usesToken(saved) && apiBaseUrl(saved) !== apiBaseUrl(values);

  return (
    <Card>
      <FormField form={form} name="tokenId" hint={t('connections.hints.tokenId')} />
      <FormField
        secret
        form={form}
        name="tokenSecret"
        hint={t(kept ? 'connections.hints.secretKept' : 'connections.hints.tokenSecret')}
      />
      {mayCarryOver && !values.tokenSecret && (
        <SwitchRow
          label={t('connections.fields.carrySecret')}
          subtitle={t('connections.hints.carrySecret')}
          value={kept}
          onChange={(allowed) => change({ secretAddress: apiBaseUrl(allowed ? values : saved) })}
        />
      )}
    </Card>
  );
}
