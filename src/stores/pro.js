import { create } from 'zustand';
import { getBilling } from '@/src/device/billing';
import { createSavedStore } from '@/src/device/savedStore';
import { entitlementSchema, NO_ENTITLEMENT, standingOf } from '@/src/domain/entitlement';

export const useCachedEntitlement = createSavedStore({
  name: 'entitlement',
  schema: entitlementSchema,
  initial: NO_ENTITLEMENT,
});

/** `storeCall` is 'buy' or 'restore' while the store is busy with one. */
export const usePro = create(() => ({ entitlement: NO_ENTITLEMENT, price: null, storeCall: null }));

/** What standingOf gives, or 'unavailable' in a build without store billing. */
export const selectStanding = ({ entitlement }) =>
  getBilling() ? standingOf(entitlement, Date.now()) : 'unavailable';

export const hasPro = () => selectStanding(usePro.getState()) === 'active';
