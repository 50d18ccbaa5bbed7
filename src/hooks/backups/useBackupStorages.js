import { holdsBackups } from '@/src/domain/backups';
import { useNodeStorages } from '@/src/hooks/storage/useNodeStorages';

export function useBackupStorages(node) {
  const query = useNodeStorages(node);
  return { query, storages: query.data?.filter(holdsBackups) ?? [] };
}
