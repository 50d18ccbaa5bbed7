import { CEPH_SOURCES } from '@/src/actions/health/sources';
import { useFacts } from './useFacts';

/** Ceph's `{ status, checks }`. Null until it is known, and where the cluster has no Ceph. */
export const useCephHealth = (resources) => useFacts(CEPH_SOURCES, resources)?.facts.ceph ?? null;
