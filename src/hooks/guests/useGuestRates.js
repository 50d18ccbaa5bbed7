import { useEffect, useMemo } from 'react';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { noteGuestCounters, useGuestMeasurements } from '@/src/stores/guestRates';

/** The guests, each with its `rates` in bytes per second if those are `wanted`. Keep `guests` stable. */
export function useGuestRates(guests, wanted = true) {
  const connectionId = useConnectionId();
  useEffect(() => noteGuestCounters(connectionId, guests), [connectionId, guests]);
  const measurements = useGuestMeasurements((all) => wanted && all[connectionId]);
  return useMemo(() => {
    if (!measurements) return guests;
    return guests.map((guest) => ({ ...guest, rates: measurements.get(guest.vmid)?.rates }));
  }, [guests, measurements]);
}
