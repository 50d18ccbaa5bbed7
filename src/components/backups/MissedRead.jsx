import { useTranslation } from 'react-i18next';
import { keepWaitingAfter } from '@/src/actions/server/patience';
import { Button, Notice } from '@/src/components/kit';

/** Says what is missing from a screen that otherwise works. A `read` that failed can be retried. */
export default function MissedRead({ read, ...words }) {
  const { t } = useTranslation();
  const timedOut = read?.error?.kind === 'timeout';

  function retry() {
    if (timedOut) keepWaitingAfter(read.error);
    read.refetch();
  }

  return (
    <Notice tone="warning" {...words}>
      {read && (
        <Button
          label={t(timedOut ? 'failover.keepWaiting' : 'common.retry')}
          variant="secondary"
          busy={read.isFetching}
          onPress={retry}
        />
      )}
    </Notice>
  );
}
