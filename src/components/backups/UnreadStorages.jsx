import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/src/components/kit';
import { describeError } from '@/src/components/server/describeError';

/** A notice for each storage whose backups may be missing. One without an `error` is not active. */
export default function UnreadStorages({ unread }) {
  const { t } = useTranslation();
  return unread.map(({ name, error, isFetching, refetch }) => (
    <Notice
      key={name}
      tone="warning"
      title={t('backups.unread.title', { name })}
      message={
        error ? t('backups.unread.failed', describeError(error)) : t('backups.unread.inactive')
      }
    >
      {error && (
        <Button
          label={t('common.retry')}
          variant="secondary"
          busy={isFetching}
          onPress={() => refetch()}
        />
      )}
    </Notice>
  ));
}
