import FolderAddIcon from '@hugeicons/core-free-icons/FolderAddIcon';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/kit';
import { useOnline } from '@/src/hooks/useOnline';

export default function BackUpNowButton(props) {
  const { t } = useTranslation();
  return (
    <Button
      label={t('backups.backUpNow')}
      icon={FolderAddIcon}
      disabled={!useOnline()}
      {...props}
    />
  );
}
