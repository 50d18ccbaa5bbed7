import { getAppState, watchAppState } from '@/src/device/appSwitcher';
import { services } from '@/src/device/services';
import { nextPhase, timeAway } from '@/src/domain/appLock';
import { selectHidden, useAppLock } from '@/src/stores/appLock';
import { useConnections } from '@/src/stores/connections';
import { useSessions } from '@/src/stores/sessions';
import { useSettings } from '@/src/stores/settings';
import { useShells } from '@/src/stores/shells';
import { t } from '@/src/strings';

// Android's PIN screen answers just before the app is back in front. That must not lock it again.
const RETURN_FROM_PROMPT_MS = 3000;

let departure;
let latestPrompt = 0;

const readClocks = () => ({ clock: Date.now(), uptime: performance.now() });
const getPhase = () => useAppLock.getState().phase;
const send = (event) => useAppLock.setState({ phase: nextPhase(getPhase(), event) });

const hasSavedSecret = ({ hasSecret, headerNames }) => hasSecret || headerNames.length > 0;

// A shell stays open after its session has expired.
const holdsAccess = () =>
  useConnections.getState().connections.some(hasSavedSecret) ||
  Object.values(useSessions.getState().sessions).some(Boolean) ||
  useShells.getState().shells.length > 0;

function updateEnabled() {
  const lock = useAppLock.getState();
  const wanted = useSettings.getState().lockAfterSec !== 'off';
  const enabled = wanted && lock.hasScreenLock && holdsAccess();
  if (enabled !== lock.enabled) useAppLock.setState({ enabled });
}

export async function checkScreenLock() {
  // If the phone cannot tell, assume that it has a screen lock.
  const hasScreenLock = await services.screenLock.isSet().catch(() => true);
  useAppLock.setState({ hasScreenLock });
  updateEnabled();
  return hasScreenLock;
}

async function askOwner() {
  // Only the owner can remove the screen lock, and without one there is nothing to ask for.
  if (!(await checkScreenLock())) return 'confirmed';
  return services.screenLock.prompt(t('lock.prompt')).catch(() => 'failed');
}

function leave(event = 'background', graceMs = 0) {
  if (getPhase() !== 'away') departure = { ...readClocks(), graceMs };
  send(event);
}

/** Shows the phone's prompt. A new call replaces one that has not been answered. */
export async function unlock() {
  const prompt = (latestPrompt += 1);
  useAppLock.setState({ answer: null });
  send('prompt');
  const answer = await askOwner();
  if (prompt !== latestPrompt) return;

  useAppLock.setState({ answer });
  if (answer !== 'confirmed') send('refused');
  else if (getAppState() === 'background') leave('confirmedAway', RETURN_FROM_PROMPT_MS);
  else send('confirmed');
}

function wasAwayTooLong() {
  const { phase, enabled } = useAppLock.getState();
  if (phase !== 'away' || !enabled) return false;
  const allowedMs = Math.max(useSettings.getState().lockAfterSec * 1000, departure.graceMs);
  return timeAway(departure, readClocks()) >= allowedMs;
}

function comeBack() {
  const before = getPhase();
  send(wasAwayTooLong() ? 'lock' : 'active');
  if (getPhase() === 'prompting' && before !== 'prompting') unlock();
}

const ON_APP_STATE = { active: comeBack, inactive: () => send('inactive'), background: leave };
const onAppState = (state) => ON_APP_STATE[state]?.();

/** Call once the saved data has been read. */
export async function lockAtLaunch() {
  await checkScreenLock();
  send(useAppLock.getState().enabled ? 'launchLocked' : 'launchOpen');
  onAppState(getAppState());
}

/** Returns a clean-up function. */
export function startAppLock() {
  const undo = [
    watchAppState(onAppState),
    ...[useConnections, useSessions, useSettings, useShells].map((store) =>
      store.subscribe(updateEnabled),
    ),
  ];
  return () => undo.forEach((step) => step());
}

/** Resolves once the lock no longer hides the app. */
export async function untilUnlocked() {
  if (!selectHidden(useAppLock.getState())) return;
  await new Promise((resolve) => {
    const stop = useAppLock.subscribe((lock) => {
      if (selectHidden(lock)) return;
      stop();
      resolve();
    });
  });
}
