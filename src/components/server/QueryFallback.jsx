import WifiDisconnected01Icon from '@hugeicons/core-free-icons/WifiDisconnected01Icon';
import { useTranslation } from 'react-i18next';
import { Notice, Skeleton } from '@/src/components/kit';
import { useLastingError } from '@/src/hooks/server/useLastingError';
import ErrorNotice from './ErrorNotice';

/** Why a query has no data yet: it failed, it waits for a network, or it is loading. */
export default function QueryFallback({ query, needs, skeleton = <Skeleton /> }) {
  const { t } = useTranslation();
  const error = useLastingError(query);

  if (query.isPaused) {
    return (
      <Notice
        tone="muted"
        icon={WifiDisconnected01Icon}
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  if (!error) return skeleton;
  return (
    <ErrorNotice error={error} needs={needs} retrying={query.isFetching} onRetry={query.refetch} />
  );
}
