import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { backupFilesQuery } from '@/src/actions/backups/backupFilesQuery';
import { newestFirst } from '@/src/domain/backups';
import { useServerOptions } from '@/src/hooks/server/useServerQuery';
import { useBackupStorages } from './useBackupStorages';
import { useSeesAllBackups } from './useSeesAllBackups';

const combine = (queries) => ({
  lists: queries.map(({ data }) => data ?? []),
  reads: queries.map(({ error, isFetching, refetch }) => ({ error, isFetching, refetch })),
  awaited: queries.map(({ isPending }) => isPending),
  paused: queries.some(({ isPending, isPaused }) => isPending && isPaused),
  readAt: queries.map(({ dataUpdatedAt }) => dataUpdatedAt).filter(Boolean),
});

/**
 * The backups that a node can reach, newest first, or `only` those of a `vmid` or `storage`.
 * Each storage is read separately: `awaited` names those not yet read, and `unread` has those that
 * failed or are not active. While the phone is offline, it is `paused`.
 */
export function useBackups(node, only) {
  const { vmid } = only;
  const toOptions = useServerOptions();
  const { query: storagesQuery, storages: all } = useBackupStorages(node);
  const storages = all.filter(({ name }) => !only.storage || name === only.storage);
  const names = storages.filter(({ active }) => active).map(({ name }) => name);
  const privileges = useSeesAllBackups(
    storages.map(({ name }) => name),
    vmid,
  );

  const { lists, reads, awaited, paused, readAt } = useQueries({
    queries: names.map((storage) => toOptions(backupFilesQuery({ node, storage, vmid }))),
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
