import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Field, Notice } from '@/src/components/kit';
import { namesNode } from '@/src/domain/nodeOutage';
import { useOutageImpact } from '@/src/hooks/useNodeOutage';

export default function NodePowerSheet({
  node,
  action,
  resources,
  cluster,
  blocked,
  onRun,
  ...sheet
}) {
  const { t } = useTranslation();
  const { name, uptime } = node;
  const impact = useOutageImpact(name, resources, cluster);
  const { running, unknown, carriesLink } = impact;
  const [named, setNamed] = useState(false);
  if (named && !sheet.open) setNamed(false);

  const sentences = [
    (running > 0 || unknown === 0) && t('nodeActions.impact.running', { count: running }),
    ...['halted', 'unknown', 'underHa'].map(
      (kind) => impact[kind] > 0 && t(`nodeActions.impact.${kind}`, { count: impact[kind] }),
    ),
    t(`nodeActions.${action}.effect`),
  ];

  return (
    <ConfirmSheet
      {...sheet}
      tone="danger"
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={t(`nodeActions.${action}.label`)}
      confirmDisabled={blocked || !named}
      onConfirm={() => onRun({ uptime, carriesLink })}
    >
      {impact.losesQuorum && (
        <Notice
          tone="danger"
          title={t('nodeActions.impact.quorum.title')}
          message={t('nodeActions.impact.quorum.message', {
            left: impact.nodesLeft,
            total: resources.nodes.length,
          })}
        />
      )}
      {carriesLink !== false && (
        <Notice
          tone="warning"
          title={t(carriesLink ? 'nodeActions.impact.link' : 'nodeActions.impact.maybeLink.title')}
          message={t(
            carriesLink ? `nodeActions.${action}.link` : 'nodeActions.impact.maybeLink.message',
          )}
        />
      )}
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
