import { getBilling } from '@/src/device/billing';
import { unanswered, verified } from '@/src/domain/entitlement';
import { useCachedEntitlement, usePro } from '@/src/stores/pro';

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
  const { entitlement, storeCall } = usePro.getState();
  if (!billing || storeCall) return;
  const question = (lastQuestion += 1);
  if (entitlement.pro) keep(unanswered(entitlement, Date.now()));

  const status = await billing.getStatus().catch(() => null);
  if (!status || question !== lastQuestion) return;
  usePro.setState({ price: status.price });
  await keep(verified(status.pro, Date.now()));
}

const storeCalls = {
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
export async function askStore(storeCall) {
  const billing = getBilling();
  if (!billing || usePro.getState().storeCall) return null;
  lastQuestion += 1;
  usePro.setState({ storeCall });
  const outcome = await storeCalls[storeCall](billing).catch(() => `${storeCall}Failed`);
  usePro.setState({ storeCall: null });
  return outcome;
}
