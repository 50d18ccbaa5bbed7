import { useMemo } from 'react';
import { CEPH_SOURCES } from '@/src/actions/health/sources';
import { useFacts } from './useFacts';

/**
 * Ceph's `{ status, checks }`, or `{ unread: true }` if it did not answer.
 * Null until that is known, and where the cluster has no Ceph.
 */
export function useCephHealth(resources) {
  const given = useMemo(() => resources && { resources }, [resources]);
  const { facts, reads } = useFacts(CEPH_SOURCES, given) ?? {};
  return reads?.ceph.at(-1)?.error ? { unread: true } : (facts?.ceph ?? null);
}
