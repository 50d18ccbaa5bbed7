import { LIST_LAG_SECONDS } from './freshGuestStates';

// Uptime counts whole seconds, so a shorter span is too rough. A longer one is not a current rate.
const SHORTEST_SPAN = 5;
const LONGEST_SPAN = 300;

/**
 * A guest's `{ reading, rates }` after a new reading of its byte counters. Counters have no
 * timestamp, so the change in uptime is the time between two. `rates` is null until there are two.
 */
export function measureRates(last, reading) {
  if (!reading.uptime || !last?.reading.uptime) return { reading, rates: null };
  const seconds = reading.uptime - last.reading.uptime;
  // The cluster's list can be older than what the guest's node has already said.
  if (seconds >= -LIST_LAG_SECONDS && seconds < SHORTEST_SPAN) return last;
  if (seconds < 0 || seconds > LONGEST_SPAN) return { reading, rates: null };

  function rate(name) {
    const [before, after] = [last.reading[name], reading[name]];
    // The server gives 0 for a reading that it missed, and the next would look like a burst.
    const usable =
      before !== null && after !== null && after >= before && (before > 0 || after === 0);
    return usable ? (after - before) / seconds : null;
  }
  return {
    reading,
    rates: {
      netin: rate('netin'),
      netout: rate('netout'),
      diskread: rate('diskread'),
      diskwrite: rate('diskwrite'),
    },
  };
}

export const RATE_PARTS = { disk: ['diskread', 'diskwrite'], network: ['netin', 'netout'] };

/** Both directions of 'disk' or 'network' together, or null if neither is known. */
export function totalRate(rates, kind) {
  const [first, second] = RATE_PARTS[kind].map((name) => rates?.[name] ?? null);
  return first === null && second === null ? null : first + second;
}
