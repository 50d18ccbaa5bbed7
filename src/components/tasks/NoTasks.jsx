import Task01Icon from '@hugeicons/core-free-icons/Task01Icon';
import { useTranslation } from 'react-i18next';
import { EmptyState, Skeleton } from '@/src/components/kit';
import QueryFallback from '@/src/components/server/QueryFallback';

/** Why the list has no rows. */
export default function NoTasks({ query, filter, hasConsoles }) {
  const { t } = useTranslation();
  if (!query.data) {
    return <QueryFallback query={query} needs="Sys.Audit" skeleton={<Skeleton rows={7} />} />;
  }
  return (
    <EmptyState
      icon={Task01Icon}
      title={t(`tasks.list.empty.${filter}`, { context: hasConsoles ? 'consoles' : undefined })}
      message={t('tasks.list.empty.message')}
    />
  );
}
