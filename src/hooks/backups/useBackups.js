import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { newestFirst } from '@/src/domain/backups';
import { useServerOptions } from '@/src/hooks/server/useServerQuery';
import { fetchBackupFiles } from '@/src/proxmox/backupFiles';
import { backupsKey } from '@/src/proxmox/queryKeys';
import { useBackupStorages } from './useBackupStorages';
import { useSeesAllBackups } from './useSeesAllBackups';

const FRESH_MS = 5 * 60_000;

const combine = (queries) => ({
  lists: queries.map(({ data }) => data ?? []),
  reads: queries.map(({ error, isFetching, refetch }) => ({ error, isFetching, refetch })),
  awaited: queries.map(({ isPending }) => isPending),
  paused: queries.some(({ isPending, isPaused }) => isPending && isPaused),
  readAt: queries.map(({ dataUpdatedAt }) => dataUpdatedAt).filter(Boolean),
});

/**
 * The backups that a node can reach, newest first, or `only` those of a `vmid` or `storage`.
 * Never polled: listing wakes disks.
 * Each storage answers by itself: `awaited` names those still to, and `unread` has those that can't.
 * While some wait for a network, it is `paused`.
 */
export function useBackups(node, only) {
  const { vmid } = only;
  const toOptions = useServerOptions();
  const { query: storagesQuery, storages: all } = useBackupStorages(node);
  const storages = all.filter(({ name }) => !only.storage || name === only.storage);
  const names = storages.filter(({ active }) => active).map(({ name }) => name);
  const privileges = useSeesAllBackups(names, vmid);

  const { lists, reads, awaited, paused, readAt } = useQueries({
    queries: names.map((storage) =>
      toOptions({
        key: backupsKey({ node, storage, vmid }),
        read: (client) => fetchBackupFiles(client, { node, storage, vmid }),
        staleTime: FRESH_MS,
      }),
    ),
    combine,
    subscribed: useIsFocused(),
  });
  const files = useMemo(() => newestFirst(lists.flat()), [lists]);

  return {
    storagesQuery,
    storages,
    files,
    loading: !storagesQuery.data || awaited.includes(true) || privileges.isLoading,
    paused,
    awaited: names.filter((_, index) => awaited[index] && !paused),
    unread: [
      ...reads.flatMap((read, index) => (read.error ? { ...read, name: names[index] } : [])),
      ...storages.filter(({ active }) => !active),
    ],
    seesAll: privileges.isLoadingError ? false : privileges.data,
    updatedAt: readAt.length > 0 ? Math.min(...readAt) : undefined,
  };
}
