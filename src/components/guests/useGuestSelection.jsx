import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { runGuestBatch } from '@/src/actions/guests/runGuestBatch';
import { showToast, useSheet } from '@/src/components/kit';
import { watchDismissKey } from '@/src/components/kit/dismissKey';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { selectBatches, useGuestBatches } from '@/src/stores/guestBatches';
import BatchConfirmation from './BatchConfirmation';
import BatchResults from './BatchResults';
import { describeBatch } from './describeBatch';

const NOTHING = new Set();

/** Selecting among `guests`, and acting on the selection. Draw `sheets` once. */
export function useGuestSelection(guests, onOpenGuest) {
  const connectionId = useConnectionId();
  const navigation = useNavigation();
  const [vmids, setVmids] = useState(NOTHING);
  const confirmation = useSheet();
  const results = useSheet();
  const batches = useGuestBatches(useShallow(selectBatches(connectionId)));
  const selected = vmids.size > 0 && guests ? guests.filter(({ vmid }) => vmids.has(vmid)) : [];
  const active = selected.length > 0;

  const clear = useCallback(() => setVmids(NOTHING), []);
  const change = useCallback((revise) => {
    Keyboard.dismiss();
    selectionAsync();
    setVmids((before) => new Set(revise([...before])));
  }, []);
  const toggle = useCallback(
    (vmid) =>
      change((ids) => (ids.includes(vmid) ? ids.filter((id) => id !== vmid) : [...ids, vmid])),
    [change],
  );
  useFocusEffect(useCallback(() => (active ? watchDismissKey(clear) : undefined), [active, clear]));

  function run(action, touched) {
    const { id, finished } = runGuestBatch(connectionId, action, touched);
    clear();
    results.show(id);
    finished.then((batch) => {
      if (!batch || navigation.isFocused()) return;
      const { title, summary, tone } = describeBatch(batch);
      showToast(`${title}: ${summary}`, tone);
    });
  }

  const request = confirmation.subject;
  const openBatch = batches.find(({ id }) => id === results.subject);
  return {
    vmids,
    selected,
    active,
    batches,
    toggle,
    clear,
    showBatch: results.show,
    add: (more) => change((ids) => [...ids, ...more.map(({ vmid }) => vmid)]),
    ask: (action) =>
      confirmation.show({ action, guests: selected, opening: (request?.opening ?? 0) + 1 }),
    sheets: (
      <>
        {request && <BatchConfirmation request={request} onRun={run} {...confirmation.props} />}
        {openBatch && (
          <BatchResults batch={openBatch} onOpenGuest={onOpenGuest} {...results.props} />
        )}
      </>
    ),
  };
}
