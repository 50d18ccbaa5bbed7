import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/kit';

/** A notice for a user from whom the node hides other users' tasks. */
export default function OnlyOwnTasks({ node }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon={SquareLock02Icon}
      title={t('tasks.list.onlyOwn.title')}
      message={t('tasks.list.onlyOwn.message', { node })}
    />
  );
}
