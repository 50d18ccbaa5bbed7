import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/src/components/kit';

/** Says what is missing from a screen that otherwise works. A `read` that failed can be retried. */
export default function MissedRead({ read, ...words }) {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" {...words}>
      {read && (
        <Button
          label={t('common.retry')}
          variant="secondary"
          busy={read.isFetching}
          onPress={() => read.refetch()}
        />
      )}
    </Notice>
  );
}
