import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Notice } from '@/src/components/kit';
import { managedByHa } from '@/src/domain/guestPower';
import { useActionBlock } from '@/src/hooks/server/useActionBlock';
import { actionLooks } from './guestLooks';

const REASON_BY_BLOCK = {
  offline: 'common.offline.banner',
  unreachable: 'errors.unreachable.title',
};

export default function PowerConfirmation({ guest, power }) {
  const { t } = useTranslation();
  const block = useActionBlock();
  const { subject: action, props } = power.confirmation;
  if (!action) return null;

  const { name, vmid, type } = guest;
  const words = (part) => t(`guests.actions.${action}.${part}`, { name, vmid, context: type });
  const blocked = props.open && !power.allows(action);
  return (
    <ConfirmSheet
      {...props}
      {...actionLooks[action]}
      title={words('question')}
      message={words('effect')}
      confirmLabel={words('label')}
      confirmDisabled={blocked}
      onConfirm={() => power.run(action)}
    >
      {action === 'shutdown' && managedByHa(guest) && (
        <Notice tone="warning" message={t('guests.haShutdown', { context: type })} />
      )}
      {blocked && (
        <Notice tone="warning" message={t(REASON_BY_BLOCK[block] ?? 'guests.detail.overtaken')} />
      )}
    </ConfirmSheet>
  );
}
