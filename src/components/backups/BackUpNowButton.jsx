import FolderAddIcon from '@hugeicons/core-free-icons/FolderAddIcon';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/kit';
import { useLacks } from '@/src/hooks/useLacks';
import { useOnline } from '@/src/hooks/useOnline';

export default function BackUpNowButton(props) {
  const { t } = useTranslation();
  const online = useOnline();
  const denied = useLacks()('VM.Backup');
  return (
    <Button
      label={t(denied ? 'backups.denied' : 'backups.backUpNow')}
      icon={FolderAddIcon}
      disabled={!online || denied}
      {...props}
    />
  );
}
