import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/src/components/kit';
import { formatAge } from '@/src/domain/format';
import { useNow } from '@/src/hooks/useNow';
import { describeError } from './describeError';

/** Stands above data that could not be refreshed, and gives its age. */
export default function StaleNotice({ query }) {
  const { t } = useTranslation();
  const age = formatAge(query.dataUpdatedAt, useNow());
  const { title, message } = describeError(query.error);
  return (
    <Notice tone="warning" title={title} message={`${message}\n${t('common.stale', { age })}`}>
      <Button
        label={t('common.retry')}
        variant="secondary"
        busy={query.isFetching}
        disabled={query.isPaused}
        onPress={() => query.refetch()}
      />
    </Notice>
  );
}
