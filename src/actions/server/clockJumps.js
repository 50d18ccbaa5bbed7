import { queryClient } from '@/src/proxmox/queryClient';

const LEAST_JUMP_MS = 30_000;

let lastOrigin;

// This value rises while the phone sleeps, and falls only when the clock is set back.
const clockOrigin = () => Date.now() - performance.now();

export function notePhoneClock() {
  lastOrigin = clockOrigin();
}

/** When the phone's clock has been set back, moves the times of replies with it, so they keep their age. */
export function followPhoneClock() {
  const jump = clockOrigin() - lastOrigin;
  notePhoneClock();
  if (!(jump < -LEAST_JUMP_MS)) return;
  for (const query of queryClient.getQueryCache().getAll()) {
    const { dataUpdatedAt } = query.state;
    if (dataUpdatedAt > 0) query.setState({ dataUpdatedAt: dataUpdatedAt + jump });
  }
  // A reply that came after the jump has now been made too old.
  queryClient.refetchQueries({
    type: 'active',
    predicate: ({ options }) => Boolean(options.refetchInterval),
  });
}
