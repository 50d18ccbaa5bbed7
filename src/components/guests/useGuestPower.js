import { showToast, useSheet } from '@/src/components/kit';
import { describeError } from '@/src/components/server/describeError';
import { joinFacts } from '@/src/domain/format';
import { interruptsGuest, offeredActions, suitsStatus } from '@/src/domain/guestPower';
import { useConnection } from '@/src/hooks/useConnection';
import { useGuestProgress } from '@/src/hooks/useGuestProgress';
import { useLacks } from '@/src/hooks/useLacks';
import { useOnline } from '@/src/hooks/useOnline';
import { canRebootGuests } from '@/src/proxmox/guestPower';
import { forgetGuestAction } from '@/src/stores/guestActions';
import { cancelGuestAction, forceStopGuest } from '@/src/stores/interruptGuestAction';
import { queryClient } from '@/src/stores/queryClient';
import { runGuestAction } from '@/src/stores/runGuestAction';
import { t } from '@/src/strings';
import { describeEnding } from './describeEnding';

const isOnShow = (...queryKey) =>
  queryClient.getQueryCache().findAll({ queryKey, type: 'active' }).length > 0;

/** Tells of the end on any screen of the same cluster. The guest's own has a notice for trouble. */
function announce(connectionId, { vmid, name }, action, ending) {
  // A refusal can end the session, and take the cluster's screens with it.
  if (!ending || (ending !== 'refused' && !isOnShow(connectionId))) return;
  if (ending === 'ok') {
    showToast(t(`guests.actions.${action}.done`, { name }), 'good');
  } else if (!isOnShow(connectionId, 'guest', vmid)) {
    const { title, tone } = describeEnding({ action, ending });
    showToast(joinFacts(name, title), tone);
  }
}

const sayNotCancelled = (error) =>
  showToast(t('guests.pending.notCancelled', { reason: describeError(error).title }), 'danger');

/** What the power buttons, their confirmation and the notice of one guest share. */
export function useGuestPower(guest) {
  const connection = useConnection();
  const progress = useGuestProgress(guest.vmid);
  const online = useOnline();
  const denied = useLacks()('VM.PowerMgmt');
  const confirmation = useSheet();
  const { id } = connection;

  async function run(action) {
    if (action === 'forceStop') {
      announce(id, guest, 'stop', await forceStopGuest(id, guest));
    } else {
      announce(id, guest, action, await runGuestAction(id, guest, action));
    }
  }

  return {
    progress,
    denied,
    confirmation,
    run,
    actions: offeredActions(guest, { canReboot: canRebootGuests(connection) }),
    allows: (action) =>
      online &&
      !denied &&
      suitsStatus(action, guest.status) &&
      (action === 'forceStop' || !progress?.phase),
    request: (action) => (interruptsGuest(action) ? confirmation.show(action) : run(action)),
    cancel: () => cancelGuestAction(id, guest.vmid).catch(sayNotCancelled),
    dismiss: () => forgetGuestAction(id, guest.vmid),
  };
}
