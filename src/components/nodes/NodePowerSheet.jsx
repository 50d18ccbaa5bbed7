import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Field } from '@/src/components/kit';
import { namesNode } from '@/src/domain/nodeOutage';
import { useOutageImpact } from '@/src/hooks/nodes/useNodeOutage';
import OutageImpact from './OutageImpact';

export default function NodePowerSheet({
  node: { name, uptime },
  action,
  resources,
  cluster,
  blocked,
  onRun,
  ...sheet
}) {
  const { t } = useTranslation();
  const impact = useOutageImpact(name, resources, cluster);
  const [named, setNamed] = useState(false);
  if (named && !sheet.open) setNamed(false);

  return (
    <ConfirmSheet
      {...sheet}
      tone="danger"
      confirmLabel={t(`nodeActions.${action}.label`)}
      confirmDisabled={blocked || !named}
      onConfirm={() => onRun({ uptime, isEntryNode: impact.isEntryNode })}
    >
      <OutageImpact action={action} impact={impact} />
      <Field
        label={t('nodeActions.name.label')}
        hint={t('nodeActions.name.hint', { name })}
        autoComplete="off"
        enterKeyHint="done"
        onChangeText={(typed) => setNamed(namesNode(typed, name))}
      />
    </ConfirmSheet>
  );
}
