import { backupFilesQuery } from '@/src/actions/backups/backupFilesQuery';
import { holdsBackups } from '@/src/domain/backups';
import { configuredStorages } from '@/src/domain/storageSpace';
import { useResources } from '@/src/hooks/cluster/useResources';
import { untilAnswered } from '@/src/hooks/server/pollRates';
import { useBackgroundReads } from '@/src/hooks/server/useBackgroundReads';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';
import { storageConfigsKey } from '@/src/proxmox/queryKeys';
import { fetchStorageConfigs } from '@/src/proxmox/storageConfigs';

const withoutFigures = ({ storages }) =>
  storages.map(({ name, node, shared, available }) => ({ name, node, shared, available }));

/** The backup storages that `node` does not have. A shared one counts once, on a node that can read it. */
function storagesBeyond(node, storages) {
  const own = new Set(storages.filter((each) => each.node === node).map(({ id }) => id));
  const others = storages
    .filter((storage) => holdsBackups(storage) && !own.has(storage.id))
    .sort((a, b) => a.available - b.available);
  return [...new Map(others.map((storage) => [storage.id, storage])).values()];
}

/**
 * The backups on storages that only other nodes have: a guest leaves them behind when it migrates.
 * Unless it is `complete`, some could not be read, and `unreadNodes` says where, if that is known.
 */
export function useBackupsElsewhere(node) {
  const listed = useResources(withoutFigures).data ?? [];
  const hasOthers = listed.some((storage) => storage.node !== node);
  const configs = useServerQuery({
    key: storageConfigsKey(),
    read: fetchStorageConfigs,
    enabled: hasOthers,
    staleTime: 3600_000,
    refetchInterval: untilAnswered,
  });
  const storages = storagesBeyond(node, configuredStorages(listed, configs.data));
  // Whole lists, so that every guest's screen shares them.
  const reads = useBackgroundReads(
    storages.map(({ name, node: place, available }) => ({
      node: place,
      storage: name,
      onlyCached: !available,
    })),
    backupFilesQuery,
  );
  const unread = reads.filter(({ data, error, onlyCached }) => error || (onlyCached && !data));
  return {
    files: reads.flatMap(({ data }) => data ?? []),
    loading: configs.isLoading || reads.some(({ isPending }) => isPending),
    complete: unread.length === 0 && !configs.isLoadingError,
    unreadNodes: [...new Set(unread.map((read) => read.node))],
  };
}
