import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Field } from '@/src/components/kit';
import { namesNode } from '@/src/domain/nodeOutage';
import { useOutageImpact } from '@/src/hooks/nodes/useOutageImpact';
import OutageImpact from './OutageImpact';

export default function NodePowerSheet({
  node: { name, uptime },
  action,
  snapshot,
  fallback,
  blocked,
  onRun,
  ...sheet
}) {
  const { t } = useTranslation();
  const impact = useOutageImpact(name, snapshot);
  const [named, setNamed] = useState(false);
  if (named && !sheet.open) setNamed(false);

  return (
    <ConfirmSheet
      {...sheet}
      tone="danger"
      confirmLabel={t(`nodeActions.${action}.label`)}
      confirmDisabled={blocked || !named || !impact}
      onConfirm={() => onRun({ uptime, isEntryNode: impact.isEntryNode })}
    >
      {impact ? <OutageImpact action={action} impact={impact} /> : fallback}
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
