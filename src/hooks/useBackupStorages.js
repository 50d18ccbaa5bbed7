import { holdsBackups } from '@/src/domain/backups';
import { useNodeStorages } from './useNodeStorages';

export function useBackupStorages(node) {
  const query = useNodeStorages(node);
  return { query, storages: query.data?.filter(holdsBackups) ?? [] };
}
