import { useTranslation } from 'react-i18next';
import PowerPlan from '@/src/components/guests/PowerPlan';
import { ConfirmSheet, Notice } from '@/src/components/kit';
import { planBulkPower } from '@/src/domain/bulkPower';

export default function BulkPowerSheet({
  node,
  action,
  snapshot,
  fallback,
  blocked,
  onRun,
  ...sheet
}) {
  const { t } = useTranslation();
  const plan = snapshot && planBulkPower(action, node.name, snapshot.resources);
  const touched = plan?.touched ?? [];
  const count = touched.length;
  const halted = touched.filter(({ status }) => status !== 'running').length;
  const words = (name) => t(`nodeActions.${action}.${name}`, { count });

  return (
    <ConfirmSheet
      message={plan && words(count === 0 ? 'nothing' : 'effect')}
      confirmLabel={words('label')}
      confirmDisabled={blocked || count === 0}
      onConfirm={() => onRun({ vmids: touched.map(({ vmid }) => vmid) })}
      {...sheet}
    >
      {plan ? <PowerPlan plan={plan} title={words('touched')} tone={sheet.tone} /> : fallback}
      {action === 'stopAll' && halted > 0 && (
        <Notice tone="warning" message={t('nodeActions.stopAll.halted', { count: halted })} />
      )}
      {action === 'startAll' && count > 0 && snapshot.cluster?.quorate === false && (
        <Notice tone="warning" message={words('noQuorum')} />
      )}
    </ConfirmSheet>
  );
}
