import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { rememberDisks } from '@/src/actions/health/records';
import { CHECKS } from '@/src/domain/health/checks';
import { withEarlierVerdicts } from '@/src/domain/health/diskVerdicts';
import { runChecks } from '@/src/domain/health/engine';
import { reportOf } from '@/src/domain/health/report';
import { configuredStorages } from '@/src/domain/storageSpace';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { useRecords } from './useRecords';

const STORAGE_CHECKS = CHECKS.filter(({ onStorageTab }) => onStorageTab);

/** The disks with their verdicts, which are remembered for the Dashboard and for later launches. */
function useDiskVerdicts(node, list, disks) {
  const connectionId = useConnectionId();
  const focused = useIsFocused();
  const saved = useRecords('nodeDisks').find((record) => record.node === node);
  // A lost request says nothing about the disk.
  const readings = disks.map((disk) =>
    disk.smart || disk.concerns.length > 0 ? disk : { ...disk, readAt: null },
  );
  const record = list.data && {
    node,
    listedAt: list.dataUpdatedAt,
    disks: withEarlierVerdicts(readings, saved?.disks),
  };
  useEffect(() => {
    if (record && focused) rememberDisks(connectionId, [record]);
  });
  return (record ?? saved)?.disks;
}

/** The report of the storage checks, from what the Storage tab has read. */
export function useStorageHealth(node, { queries, disks, pools }) {
  const onNode = (items = []) => items.map((item) => ({ ...item, node }));
  const facts = {
    nodes: [{ name: node, status: 'online' }],
    storages: configuredStorages(
      onNode(queries.storages.data).map((storage) => ({ ...storage, available: storage.active })),
    ),
    disks: onNode(useDiskVerdicts(node, queries.disks, disks)),
    pools: onNode(pools),
    thinPools: onNode(queries.lvm.data?.thinPools),
  };
  return reportOf(runChecks(STORAGE_CHECKS, facts), useRecords('acknowledgements'));
}
