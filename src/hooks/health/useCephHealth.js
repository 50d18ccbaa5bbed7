import { useMemo } from 'react';
import { CEPH_SOURCES } from '@/src/actions/health/sources';
import { useFacts } from './useFacts';

/** Ceph's `{ status, checks }`. Null until it is known, and where the cluster has no Ceph. */
export function useCephHealth(resources) {
  const given = useMemo(() => resources && { resources }, [resources]);
  return useFacts(CEPH_SOURCES, given)?.facts.ceph ?? null;
}
