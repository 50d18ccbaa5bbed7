import FolderAddIcon from '@hugeicons/core-free-icons/FolderAddIcon';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/kit';
import { useActionBlock } from '@/src/hooks/server/useActionBlock';
import { useLacksPrivilege } from '@/src/hooks/server/useLacksPrivilege';

const PRIVILEGES = ['VM.Backup', 'Datastore.AllocateSpace'];

export default function BackUpNowButton({ disabled, ...props }) {
  const { t } = useTranslation();
  const canSend = !useActionBlock();
  const lacks = useLacksPrivilege();
  const privilege = PRIVILEGES.find((each) => lacks(each));
  return (
    <Button
      label={privilege ? t('backups.denied', { privilege }) : t('backups.backUpNow')}
      icon={FolderAddIcon}
      disabled={disabled || !canSend || Boolean(privilege)}
      {...props}
    />
  );
}
