import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Notice } from '@/src/components/kit';
import { planBulkPower } from '@/src/domain/bulkPower';
import GuestChips from './GuestChips';

export default function BulkPowerSheet({
  node,
  action,
  resources,
  cluster,
  blocked,
  onRun,
  ...sheet
}) {
  const { t } = useTranslation();
  const { touched, skipped } = planBulkPower(action, node.name, resources);
  const idle = touched.length === 0;
  const halted = touched.filter(({ status }) => status !== 'running').length;

  return (
    <ConfirmSheet
      message={t(`nodeActions.${action}.${idle ? 'nothing' : 'effect'}`)}
      confirmLabel={t(`nodeActions.${action}.label`)}
      confirmDisabled={blocked || idle}
      onConfirm={() => onRun({ vmids: touched.map(({ vmid }) => vmid) })}
      {...sheet}
    >
      {!idle && (
        <GuestChips
          title={t(`nodeActions.${action}.touched`, { count: touched.length })}
          tone={sheet.tone}
          guests={touched}
        />
      )}
      {skipped.map(({ reason, guests }) => (
        <GuestChips
          key={reason}
          title={t(`nodeActions.skipped.${reason}`, { count: guests.length })}
          tone="muted"
          guests={guests}
        />
      ))}
      {action === 'stopAll' && halted > 0 && (
        <Notice tone="warning" message={t('nodeActions.stopAll.halted', { count: halted })} />
      )}
      {action === 'startAll' && !idle && cluster?.quorate === false && (
        <Notice tone="warning" message={t('nodeActions.startAll.noQuorum')} />
      )}
    </ConfirmSheet>
  );
}
