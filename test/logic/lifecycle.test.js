import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { deleteConnection } from '@/src/actions/connections/editConnections';
import { runGuestAction } from '@/src/actions/guests/runGuestAction';
import { deleteAllData, startLifecycle } from '@/src/actions/lifecycle';
import { cachedData, fullKey, queryClient } from '@/src/proxmox/queryClient';
import { privilegesKey } from '@/src/proxmox/queryKeys';
import '@/src/root/App';
import { patchConnection, useConnections } from '@/src/stores/connections';
import { noteGuestState, useFreshGuestStates } from '@/src/stores/freshGuestStates';
import { getGuestAction, putGuestAction } from '@/src/stores/guestActions';
import { beginOutage, selectOutage, useNodeOutages } from '@/src/stores/nodeOutages';
import { endSession, getSession, signOut } from '@/src/stores/sessions';
import { connection, setUpDevice } from '../support/device';

test('importing the app starts nothing, and the lifecycle can be undone', () => {
  function survivesRemoval() {
    useConnections.setState({ connections: [connection] });
    putGuestAction('lab', 101, { action: 'start' });
    useConnections.setState({ connections: [] });
    return Boolean(getGuestAction('lab', 101));
  }
  expect(NetInfo.addEventListener).not.toHaveBeenCalled();
  expect(AppState.addEventListener).not.toHaveBeenCalled();
  expect(survivesRemoval()).toBe(true);
  const stop = startLifecycle();
  expect(survivesRemoval()).toBe(false);
  stop();
  expect(survivesRemoval()).toBe(true);
});

function heldFor(id) {
  const held = {
    session: getSession(id),
    serverData: cachedData(id, privilegesKey()),
    action: getGuestAction(id, 101),
    guestState: useFreshGuestStates.getState()[id],
    outage: selectOutage(id, 'pve1')(useNodeOutages.getState()),
  };
  return Object.keys(held).filter((name) => held[name]);
}

test.each([
  [
    'a rename',
    () => patchConnection('lab', { name: 'New' }),
    ['session', 'serverData', 'action', 'guestState', 'outage'],
  ],
  ['a lapse', () => endSession('lab', 'expired'), ['action', 'guestState', 'outage']],
  ['signing out', () => signOut('lab'), ['outage']],
  ['a change of login', () => patchConnection('lab', { username: 'jo' }), ['outage']],
  ['a change of server', () => patchConnection('lab', { host: 'other.test' }), []],
  ['removal', () => deleteConnection('lab'), []],
  ['Delete all data', deleteAllData, []],
])('after %s, the app holds only what is still true', async (name, event, kept) => {
  await setUpDevice({
    connections: [connection, { ...connection, id: 'other' }],
    replies: { 'POST /nodes/pve1/qemu/101/status/start': () => Promise.reject({ status: 500 }) },
  });
  for (const id of ['lab', 'other']) {
    await runGuestAction(id, { node: 'pve1', type: 'qemu', vmid: 101 }, 'start');
    queryClient.setQueryData(fullKey(id, privilegesKey()), ['VM.Audit']);
    noteGuestState(id, 100, { status: 'running' });
    beginOutage({ connectionId: id, node: 'pve1' });
  }
  await event();
  expect(heldFor('lab')).toEqual(kept);
  expect(heldFor('other')).toHaveLength(name === 'Delete all data' ? 0 : 5);
});
