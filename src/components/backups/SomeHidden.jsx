import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/kit';

/** Warns that there may be more backups than useBackups found. */
export default function SomeHidden({ backups: { seesAll, files } }) {
  const { t } = useTranslation();
  if (seesAll !== false || files.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon={SquareLock02Icon}
      title={t('backups.list.someHidden')}
      message={t('backups.absence.hidden.message')}
    />
  );
}
