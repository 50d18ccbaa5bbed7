/**
 * The app lock's next phase, by phase and event. An event that is not listed changes nothing.
 *
 * `active`, `inactive` and `background` are the app's states. `lock` takes the place of `active`
 * when the app was away too long. The phone's own prompt makes the app inactive on iOS, and sends
 * it to the background on Android 10 and earlier, so `prompting` ignores the app's state.
 */
const NEXT_PHASE = {
  starting: { launchOpen: 'open', launchLocked: 'lockedAway' },
  open: { inactive: 'inactive', background: 'away', launchLocked: 'lockedAway' },
  inactive: { active: 'open', background: 'away' },
  // Android can launch the app again without restarting its JavaScript.
  away: { active: 'open', lock: 'prompting', launchOpen: 'open', launchLocked: 'lockedAway' },
  prompting: { confirmed: 'open', confirmedAway: 'away', refused: 'locked' },
  locked: { prompt: 'prompting', background: 'lockedAway' },
  lockedAway: { active: 'prompting', prompt: 'prompting' },
};

export const nextPhase = (phase, event) => NEXT_PHASE[phase][event] ?? phase;

export const isLocked = (phase) => ['prompting', 'locked', 'lockedAway'].includes(phase);

/** True while the app is on the screen and unlocked. */
export const isInUse = (phase) => phase === 'open' || phase === 'inactive';

// Phones correct their own clocks by a little.
const CLOCK_SLACK_MS = 2000;

/**
 * Milliseconds between two readings of `{ clock, uptime }`. Neither is enough alone: anyone can set
 * the clock, and uptime stops while the phone sleeps. A clock that was set back gives Infinity.
 */
export function timeAway(left, returned) {
  const byClock = returned.clock - left.clock;
  const byUptime = returned.uptime - left.uptime;
  return byClock < byUptime - CLOCK_SLACK_MS ? Infinity : Math.max(byClock, byUptime);
}
