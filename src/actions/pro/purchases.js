import { getBilling } from '@/src/device/billing';
import { pending, unanswered, verified } from '@/src/domain/entitlement';
import { selectStanding, useCachedEntitlement, usePro } from '@/src/stores/pro';

const STORE_TIMEOUT_MS = 30_000;

// Counts calls and purchases, so that a slow answer cannot undo a newer one.
let latestCall = 0;

export function adoptCachedEntitlement() {
  latestCall += 1;
  usePro.setState({ entitlement: useCachedEntitlement.getState() });
}

const getEntitlement = () => usePro.getState().entitlement;

async function save(entitlement) {
  usePro.setState({ entitlement });
  // Someone who has paid gets Pro even if the phone's storage is full.
  await useCachedEntitlement.save(entitlement).catch(() => {});
}

const saveAnswer = (pro) => save(verified(getEntitlement(), pro, Date.now()));

export async function recheckPro() {
  const billing = getBilling();
  const { entitlement, storeCall } = usePro.getState();
  if (!billing || storeCall) return;
  const call = (latestCall += 1);
  if (entitlement.pro) save(unanswered(entitlement, Date.now()));

  const status = await billing.getStatus().catch(() => null);
  if (!status || call !== latestCall) return;
  usePro.setState({ price: status.price });
  await saveAnswer(status.pro);
}

const RESTORE_OUTCOMES = { active: 'restored', pending: 'pending' };

const storeCalls = {
  async buy(billing) {
    const outcome = await billing.buy();
    if (outcome === 'pending') await save(pending(getEntitlement(), Date.now()));
    if (outcome === 'purchased') {
      latestCall += 1;
      await saveAnswer(true);
    }
    return outcome;
  },
  async restore(billing) {
    const call = latestCall;
    const { pro } = await billing.restore();
    if (pro || call === latestCall) await saveAnswer(pro);
    return RESTORE_OUTCOMES[selectStanding(usePro.getState())] ?? 'nothingToRestore';
  },
};

/**
 * Runs 'buy' or 'restore', one at a time. Resolves with purchased, cancelled, pending, buyFailed,
 * restored, nothingToRestore or restoreFailed, or with null if the store was not asked.
 *
 * After 30 s it resolves with noAnswer, so that the user can try again. Paying can take longer than
 * that, so a later answer still counts, and its outcome goes to `onLateOutcome`.
 */
export async function askStore(storeCall, onLateOutcome) {
  const billing = getBilling();
  if (!billing || usePro.getState().storeCall) return null;
  latestCall += 1;
  usePro.setState({ storeCall });

  const answer = storeCalls[storeCall](billing).catch(() => `${storeCall}Failed`);
  const outcome = await new Promise((resolve) => {
    const timer = setTimeout(resolve, STORE_TIMEOUT_MS, 'noAnswer');
    answer.then(resolve).then(() => clearTimeout(timer));
  });
  usePro.setState({ storeCall: null });
  if (outcome === 'noAnswer') answer.then(onLateOutcome);
  return outcome;
}
