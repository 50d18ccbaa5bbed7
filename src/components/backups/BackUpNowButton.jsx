import FolderAddIcon from '@hugeicons/core-free-icons/FolderAddIcon';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/kit';
import { useLacksPrivilege } from '@/src/hooks/server/useLacksPrivilege';
import { useOnline } from '@/src/hooks/server/useOnline';

const PRIVILEGES = ['VM.Backup', 'Datastore.AllocateSpace'];

export default function BackUpNowButton(props) {
  const { t } = useTranslation();
  const online = useOnline();
  const lacks = useLacksPrivilege();
  const privilege = PRIVILEGES.find((each) => lacks(each));
  return (
    <Button
      label={privilege ? t('backups.denied', { privilege }) : t('backups.backUpNow')}
      icon={FolderAddIcon}
      disabled={!online || Boolean(privilege)}
      {...props}
    />
  );
}
