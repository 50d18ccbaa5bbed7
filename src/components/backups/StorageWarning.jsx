import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/kit';
import { formatBytes } from '@/src/domain/format';

/** Why the planned storage cannot take the backup, or may not. `shortage` is lackOfSpace's. */
export default function StorageWarning({ plan: { guest, storage }, shortage }) {
  const { t } = useTranslation();
  const facts = { name: guest.name, node: guest.node, storage: storage.name };
  if (!storage.active) {
    return (
      <Notice
        tone="danger"
        title={t('backups.notActive.title', facts)}
        message={t('backups.notActive.message')}
      />
    );
  }
  if (!shortage) return null;
  const sizes = { size: formatBytes(shortage.size), free: formatBytes(shortage.free) };
  return (
    <Notice
      tone="warning"
      title={t('backups.noRoom.title')}
      message={t(`backups.noRoom.${shortage.basis}`, { ...facts, ...sizes })}
    />
  );
}
