import ComputerIcon from '@hugeicons/core-free-icons/ComputerIcon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/kit';
import { useGuestConfig } from '@/src/hooks/guests/useGuestConfig';
import { useActionBlock } from '@/src/hooks/server/useActionBlock';
import { useGuestTerminal } from '@/src/hooks/terminal/useGuestTerminal';

export default function ConsoleButton({ guest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canSend = !useActionBlock();
  // Guest detail fetches the configuration. Until then, the Console screen picks the kind of console.
  const openTerminal = useGuestTerminal(guest, useGuestConfig(guest, { enabled: false }).data);
  return (
    <Button
      icon={ComputerIcon}
      label={t('console.title')}
      variant={guest.status === 'stopped' ? 'secondary' : 'primary'}
      disabled={!canSend || guest.status === 'unknown'}
      onPress={openTerminal ?? (() => navigation.navigate('Console', { vmid: guest.vmid }))}
    />
  );
}
