import FolderLibraryIcon from '@hugeicons/core-free-icons/FolderLibraryIcon';
import SearchRemoveIcon from '@hugeicons/core-free-icons/SearchRemoveIcon';
import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/src/components/kit';

const looks = {
  noMatch: { icon: SearchRemoveIcon },
  hidden: { icon: SquareLock02Icon, tone: 'warning' },
};

export default function NoBackups({ reason, context }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={FolderLibraryIcon}
      {...looks[reason]}
      title={t(`backups.absence.${reason}.title`, { context })}
      message={t(`backups.absence.${reason}.message`, { context })}
    />
  );
}
