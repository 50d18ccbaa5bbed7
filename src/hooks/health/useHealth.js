import { useEffect, useMemo } from 'react';
import {
  dropLapsedAcknowledgements,
  rememberDisks,
  rememberSummary,
} from '@/src/actions/health/records';
import { CLUSTER_SOURCES, NODE_SOURCES } from '@/src/actions/health/sources';
import { CHECKS } from '@/src/domain/health/checks';
import { runChecks } from '@/src/domain/health/engine';
import { reportOf } from '@/src/domain/health/report';
import { useClusterStatus } from '@/src/hooks/cluster/useClusterStatus';
import { useConnection, useConnectionId } from '@/src/hooks/connections/useConnection';
import { useCpuTemperatures } from '@/src/stores/cpuTemperatures';
import { useFacts } from './useFacts';
import { useRecords } from './useRecords';

function useGivenFacts({ data: resources, dataUpdatedAt: listedAt }, clusterStatus, onlyNode) {
  const connectionId = useConnectionId();
  const serverVersion = useConnection()?.serverVersion;
  const savedDisks = useRecords('nodeDisks');
  const shellTemperatures = useCpuTemperatures((all) => all[connectionId]);
  return useMemo(
    () => ({
      resources,
      onlyNode,
      listedAt,
      clusterStatus,
      serverVersion,
      savedDisks,
      shellTemperatures,
    }),
    [resources, onlyNode, listedAt, clusterStatus, serverVersion, savedDisks, shellTemperatures],
  );
}

/**
 * The report (see reportOf) of every check, on the whole cluster or on `onlyNode`, with its `facts`.
 * `resources` is the query for the cluster's list, and must have data.
 */
export function useHealth(resources, onlyNode) {
  const connectionId = useConnectionId();
  const acknowledgements = useRecords('acknowledgements');
  const { data: status, error, dataUpdatedAt: readAt } = useClusterStatus();
  const given = useGivenFacts(resources, status, onlyNode);
  const gathered = useFacts(onlyNode ? NODE_SOURCES : CLUSTER_SOURCES, given);

  const report = useMemo(() => {
    if (!gathered) return { ...reportOf([], []), checking: true };
    const { facts, reads, rechecking, outdated } = gathered;
    const clusterStatus = [
      { error: !status?.standalone && error, isPending: !error && !facts.clusterStatus, readAt },
    ];
    const results = runChecks(CHECKS, facts, { ...reads, clusterStatus });
    return { ...reportOf(results, acknowledgements), facts, rechecking, outdated };
  }, [gathered, status, error, readAt, acknowledgements]);

  useEffect(() => {
    if (!report.facts) return;
    rememberDisks(connectionId, report.facts.nodeDisks);
    if (onlyNode) return;
    dropLapsedAcknowledgements(connectionId, report);
    rememberSummary(connectionId, report);
  }, [connectionId, report, onlyNode]);

  return report;
}
