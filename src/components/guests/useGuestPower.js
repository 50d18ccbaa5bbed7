import { cancelGuestAction, forceStopGuest } from '@/src/actions/guests/interruptGuestAction';
import { runGuestAction } from '@/src/actions/guests/runGuestAction';
import { showToast, useSheet } from '@/src/components/kit';
import { describeError } from '@/src/components/server/describeError';
import { joinFacts } from '@/src/domain/format';
import {
  canForceStop,
  interruptsGuest,
  offeredActions,
  suitsStatus,
} from '@/src/domain/guestPower';
import { useConnection } from '@/src/hooks/connections/useConnection';
import { useGuestProgress } from '@/src/hooks/guests/useGuestProgress';
import { useActionBlock } from '@/src/hooks/server/useActionBlock';
import { useLacksPrivilege } from '@/src/hooks/server/useLacksPrivilege';
import { canRebootGuests } from '@/src/proxmox/guestPower';
import { isShown } from '@/src/proxmox/queryClient';
import { guestConfigKey } from '@/src/proxmox/queryKeys';
import { forgetGuestAction } from '@/src/stores/guestActions';
import { t } from '@/src/strings';
import { describeEnding } from './describeEnding';

/**
 * Reports the result on any screen of the same cluster. The guest's own screen shows failures in a
 * notice.
 */
function announce(connectionId, guest, action, ending) {
  const { name } = guest;
  // A refusal can end the session, and take the cluster's screens with it.
  if (!ending || (ending !== 'refused' && !isShown(connectionId))) return;
  if (ending === 'ok') {
    showToast(t(`guests.actions.${action}.done`, { name }), 'good');
  } else if (!isShown(connectionId, guestConfigKey(guest))) {
    const { title, tone } = describeEnding({ action, ending });
    showToast(joinFacts(name, title), tone);
  }
}

const sayNotCancelled = (error) =>
  showToast(t('guests.pending.notCancelled', { reason: describeError(error).title }), 'danger');

/**
 * What the power buttons, their confirmation and the notices of one guest share.
 * `blocker` is the task that holds the guest's lock, if one is known.
 */
export function useGuestPower(guest, blocker) {
  const connection = useConnection();
  const progress = useGuestProgress(guest);
  const reachable = !useActionBlock();
  const denied = useLacksPrivilege()('VM.PowerMgmt');
  const confirmation = useSheet();
  const { id } = connection;

  async function run(action) {
    if (action === 'forceStop') {
      announce(id, guest, 'stop', await forceStopGuest(id, guest, blocker));
    } else {
      announce(id, guest, action, await runGuestAction(id, guest, action));
    }
  }

  function request(action) {
    if (!interruptsGuest(action)) return run(action);
    // A plain Stop would wait for the lock and fail.
    const forced = action === 'stop' && blocker && canForceStop(guest, blocker);
    return confirmation.show(forced ? 'forceStop' : action);
  }

  return {
    guest,
    progress,
    denied,
    confirmation,
    run,
    actions: offeredActions(guest, { canReboot: canRebootGuests(connection) }),
    allows: (action) =>
      reachable &&
      !denied &&
      suitsStatus(action, guest.status) &&
      (action === 'forceStop' || !progress?.phase),
    request,
    cancel: () => cancelGuestAction(id, guest.vmid).catch(sayNotCancelled),
    dismiss: () => forgetGuestAction(id, guest.vmid),
  };
}
