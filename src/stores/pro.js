import { create } from 'zustand';
import { getBilling } from '@/src/device/billing';
import { watchForeground } from '@/src/device/connectivity';
import {
  entitlementSchema,
  NO_ENTITLEMENT,
  standingOf,
  unanswered,
  verified,
} from '@/src/domain/entitlement';
import { createSavedStore } from './savedStore';

export const useCachedEntitlement = createSavedStore({
  name: 'entitlement',
  schema: entitlementSchema,
  initial: NO_ENTITLEMENT,
});

/** `errand` is 'buy' or 'restore' while the store is busy with one. */
export const usePro = create(() => ({ entitlement: NO_ENTITLEMENT, price: null, errand: null }));

/** What standingOf gives, or 'unavailable' in a build without store billing. */
export const selectStanding = ({ entitlement }) =>
  getBilling() ? standingOf(entitlement, Date.now()) : 'unavailable';

export const hasPro = () => selectStanding(usePro.getState()) === 'active';

// A slow answer must not undo what a later question has found, such as a purchase.
let lastQuestion = 0;

export function adoptCachedEntitlement() {
  lastQuestion += 1;
  usePro.setState({ entitlement: useCachedEntitlement.getState() });
}

async function keep(entitlement) {
  usePro.setState({ entitlement });
  // Someone who has paid gets Pro even on a phone too full to note it.
  await useCachedEntitlement.save(entitlement).catch(() => {});
}

export async function recheckPro() {
  const billing = getBilling();
  const { entitlement, errand } = usePro.getState();
  if (!billing || errand) return;
  const question = (lastQuestion += 1);
  if (entitlement.pro) keep(unanswered(entitlement, Date.now()));

  const status = await billing.getStatus().catch(() => null);
  if (!status || question !== lastQuestion) return;
  usePro.setState({ price: status.price });
  await keep(verified(status.pro, Date.now()));
}

const errands = {
  async buy(billing) {
    const outcome = await billing.buy();
    if (outcome === 'purchased') await keep(verified(true, Date.now()));
    return outcome;
  },
  async restore(billing) {
    const { pro } = await billing.restore();
    await keep(verified(pro, Date.now()));
    return pro ? 'restored' : 'nothingToRestore';
  },
};

/**
 * Runs 'buy' or 'restore', one at a time. Resolves with purchased, cancelled, pending, buyFailed,
 * restored, nothingToRestore or restoreFailed, or with null if the store was not asked.
 */
export async function askStore(errand) {
  const billing = getBilling();
  if (!billing || usePro.getState().errand) return null;
  lastQuestion += 1;
  usePro.setState({ errand });
  const outcome = await errands[errand](billing).catch(() => `${errand}Failed`);
  usePro.setState({ errand: null });
  return outcome;
}

watchForeground((inFront) => inFront && recheckPro());
