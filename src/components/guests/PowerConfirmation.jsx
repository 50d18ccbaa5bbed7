import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/src/components/kit';
import { actionLooks } from './guestLooks';

export default function PowerConfirmation({ guest, power }) {
  const { t } = useTranslation();
  const { subject: action, props } = power.confirmation;
  if (!action) return null;

  const { name, vmid, type } = guest;
  const words = (part) => t(`guests.actions.${action}.${part}`, { name, vmid, context: type });
  return (
    <ConfirmSheet
      {...props}
      {...actionLooks[action]}
      title={words('question')}
      message={words('effect')}
      confirmLabel={words('label')}
      confirmDisabled={props.open && !power.allows(action)}
      onConfirm={() => power.run(action)}
    />
  );
}
