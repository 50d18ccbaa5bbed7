import { useTranslation } from 'react-i18next';
import { describeError } from '@/src/components/server/describeError';
import MissedRead from './MissedRead';

/** A notice for each storage whose backups may be missing. One without an `error` is not active. */
export default function UnreadStorages({ unread }) {
  const { t } = useTranslation();
  return unread.map(({ name, error, ...read }) => (
    <MissedRead
      key={name}
      read={error && { ...read, error }}
      title={t('backups.unread.title', { name })}
      message={
        error ? t('backups.unread.failed', describeError(error)) : t('backups.unread.inactive')
      }
    />
  ));
}
