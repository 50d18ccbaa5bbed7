import { create } from 'zustand';
import { measureRates } from '@/src/domain/guestRates';

/** By connection id: a Map from vmid to measureRates' result. */
export const useGuestMeasurements = create(() => ({}));

export function noteGuestCounters(connectionId, guests) {
  const measurements = new Map(useGuestMeasurements.getState()[connectionId]);
  let changed = false;
  for (const guest of guests) {
    const last = measurements.get(guest.vmid);
    if (!guest.uptime && !last?.reading.uptime) continue;
    const next = measureRates(last, guest);
    measurements.set(guest.vmid, next);
    changed ||= next !== last;
  }
  if (changed) useGuestMeasurements.setState({ [connectionId]: measurements });
}

export const forgetGuestRates = (connectionId) =>
  useGuestMeasurements.setState({ [connectionId]: undefined });
