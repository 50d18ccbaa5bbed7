import { focusManager, onlineManager } from '@tanstack/react-query';
import { rereadMembers } from '@/src/actions/cluster/clusterQueries';
import { retryFailedQueries } from '@/src/actions/cluster/resourcesQuery';
import { finishDeletions } from '@/src/actions/connections/editConnections';
import { checkTickets } from '@/src/actions/connections/tickets';
import { forgetContact } from '@/src/actions/failover/route';
import { checkScreenLock, lockAtLaunch, startAppLock } from '@/src/actions/lock/appLock';
import { adoptCachedEntitlement, recheckPro } from '@/src/actions/pro/purchases';
import { followPhoneClock, notePhoneClock } from '@/src/actions/server/clockJumps';
import { eraseSavedData, loadSavedData } from '@/src/actions/settings/savedData';
import { forgetTasks } from '@/src/actions/tasks/followTask';
import {
  checkShells,
  closeShellsOf,
  relinkShellsOf,
  resumeFailedShells,
} from '@/src/actions/terminal/shells';
import { recheckOnline, watchForeground, watchOnline } from '@/src/device/connectivity';
import { forgetHeaders } from '@/src/device/extraHeaders';
import { isInUse } from '@/src/domain/appLock';
import { changeOf } from '@/src/domain/connection';
import { dropServerData, queryClient } from '@/src/proxmox/queryClient';
import { useAddresses } from '@/src/stores/addresses';
import { useAppLock } from '@/src/stores/appLock';
import { forgetBulkPowerChecks } from '@/src/stores/bulkPowerChecks';
import { useConnections } from '@/src/stores/connections';
import { forgetConnectionStatus, setConnectionStatus } from '@/src/stores/connectionStatuses';
import { forgetCpuTemperatures } from '@/src/stores/cpuTemperatures';
import { returnToOwnAddress, useFallbacks } from '@/src/stores/fallbacks';
import { forgetGuestStates } from '@/src/stores/freshGuestStates';
import { forgetGuestActions } from '@/src/stores/guestActions';
import { forgetGuestBatches } from '@/src/stores/guestBatches';
import { useRememberedNames } from '@/src/stores/guestNames';
import { forgetGuestRates } from '@/src/stores/guestRates';
import { forgetHealthRecords } from '@/src/stores/healthRecords';
import { forgetOutages } from '@/src/stores/nodeOutages';
import { forgetResumablesOf } from '@/src/stores/resumableShells';
import { useSavedData } from '@/src/stores/savedData';
import { forgetServerClock } from '@/src/stores/serverClocks';
import { forgetSession, getSession, useSessions } from '@/src/stores/sessions';

const MINUTE_MS = 60_000;

const showWhyItEnded = (connectionId, { error }) =>
  setConnectionStatus(connectionId, error?.kind ?? 'unauthorized');

const FORGET_ROUTE = [forgetContact, returnToOwnAddress];

// One login's data and actions must never show under another login or server.
const FORGET_LOGIN = [
  closeShellsOf,
  forgetGuestActions,
  forgetGuestBatches,
  forgetGuestRates,
  forgetBulkPowerChecks,
  forgetTasks,
  forgetGuestStates,
  forgetCpuTemperatures,
  dropServerData,
  forgetServerClock,
  forgetConnectionStatus,
  ...FORGET_ROUTE,
];

const FORGET_RECORDS = [forgetHealthRecords, useRememberedNames.forget];

/** What happens, in order, on each event. The events of a connection pass its id. */
const STEPS = {
  launch: [notePhoneClock, lockAtLaunch, adoptCachedEntitlement, recheckPro, finishDeletions],
  // Timers stop in the background.
  foreground: [
    followPhoneClock,
    recheckOnline,
    checkScreenLock,
    checkTickets,
    recheckPro,
    checkShells,
  ],
  networkChange: [checkShells],
  minute: [followPhoneClock, checkTickets],

  signIn: [resumeFailedShells],
  addressChange: [relinkShellsOf, rereadMembers, retryFailedQueries],
  // The same user is expected back, so shells stay open and actions are still followed.
  lapse: [dropServerData, showWhyItEnded, ...FORGET_ROUTE],
  signOut: FORGET_LOGIN,
  // Saving the form begins. One of the next two follows if the save succeeds and needs it.
  edit: [dropServerData, forgetConnectionStatus, ...FORGET_ROUTE],
  loginChange: [forgetSession, ...FORGET_LOGIN, ...FORGET_RECORDS],
  // The new address may lead to the same cluster, so its resumable shells are remembered.
  serverChange: [
    forgetSession,
    ...FORGET_LOGIN,
    ...FORGET_RECORDS,
    useAddresses.forget,
    forgetOutages,
  ],
  removal: [
    forgetSession,
    ...FORGET_LOGIN,
    ...FORGET_RECORDS,
    useAddresses.forget,
    forgetOutages,
    forgetResumablesOf,
    forgetHeaders,
  ],

  // After each connection's removal.
  allDataDeleted: [adoptCachedEntitlement],
};

const EVENT_BY_END_REASON = {
  signedOut: 'signOut',
  edited: 'edit',
  expired: 'lapse',
  refused: 'lapse',
};

const run = (event, ...facts) => STEPS[event].forEach((step) => step(...facts));

function onConnections({ connections }, before) {
  const byId = new Map(connections.map((connection) => [connection.id, connection]));
  for (const old of before.connections) {
    const event = changeOf(old, byId.get(old.id));
    if (event) run(event, old.id);
  }
}

function onSessions({ sessions, endings }, before) {
  for (const [id, session] of Object.entries(sessions)) {
    if (session && session.serial !== before.sessions[id]?.serial) run('signIn', id);
    const ending = endings[id];
    if (ending && ending !== before.endings[id])
      run(EVENT_BY_END_REASON[ending.reason], id, ending);
  }
}

function onFallbacks(fallbacks, before) {
  for (const [id, address] of Object.entries(fallbacks))
    if (address !== before[id] && getSession(id)) run('addressChange', id);
}

/** Makes every subscription that the app has outside its screens. Returns a clean-up function. */
export function startLifecycle() {
  const timer = setInterval(() => run('minute'), MINUTE_MS);
  queryClient.mount();
  const undo = [
    () => queryClient.unmount(),
    () => clearInterval(timer),
    useConnections.subscribe(onConnections),
    useSessions.subscribe(onSessions),
    useFallbacks.subscribe(onFallbacks),
    onlineManager.subscribe(() => run('networkChange')),
    watchOnline((online) => onlineManager.setOnline(online)),
    startAppLock(),
    // Nothing is polled in the background or behind the lock.
    useAppLock.subscribe(({ phase }) => focusManager.setFocused(isInUse(phase))),
    watchForeground((inFront) => inFront && run('foreground')),
  ];
  return () => undo.forEach((step) => step());
}

export async function openSavedData() {
  await loadSavedData();
  run('launch');
  useSavedData.setState({ loaded: true });
}

export const deleteAllData = () => eraseSavedData().finally(() => run('allDataDeleted'));
