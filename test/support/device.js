import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSavedData, startLifecycle } from '@/src/actions/lifecycle';
import { installServices } from '@/src/device/services';
import { addressOf } from '@/src/domain/address';
import { queryClient } from '@/src/proxmox/queryClient';
import { getConnection, useConnections } from '@/src/stores/connections';
import { startSession, useSessions } from '@/src/stores/sessions';
import { keychain } from './secureStore';
import { createStandIn } from './standIn';

export const connection = {
  id: 'lab',
  name: 'Lab',
  host: 'pve.test',
  port: 8006,
  pathPrefix: '',
  https: true,
  acceptSelfSigned: true,
  certFingerprint: null,
  trustedByPhone: false,
  headerNames: [],
  authMethod: 'password',
  username: 'root',
  realm: 'pam',
  tokenId: null,
  hasSecret: false,
  rememberPassword: false,
  lastSeenAt: null,
  serverVersion: '9.1.9',
};

const reportError = () => {};

let stopLifecycle;

/** Removing every connection ends all that a test left running. */
function tearDown() {
  stopLifecycle ??= startLifecycle();
  useConnections.setState({ connections: [] });
  stopLifecycle();
}

afterAll(tearDown);

export const signIn = (id = 'lab', credentials = { ticket: 'ticket', csrfToken: 'csrf' }) =>
  startSession(id, { ...credentials, address: addressOf(getConnection(id)) });

/** A phone with these connections saved, whose network is the stand-in. Returns the stand-in. */
export async function setUpDevice({
  connections = [connection],
  signedIn = true,
  replies,
  billing,
  lifecycle = true,
} = {}) {
  const standIn = createStandIn(replies);
  installServices({ network: standIn.network, billing, reportError });
  tearDown();
  stopLifecycle = lifecycle ? startLifecycle() : undefined;
  queryClient.clear();
  // Its clean-up timers would keep Jest running.
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  queryClient.setMutationDefaults([], { gcTime: Infinity });
  useSessions.setState(useSessions.getInitialState());
  keychain.clear();
  await AsyncStorage.clear();
  await openSavedData();
  await useConnections.save({ connections });
  if (signedIn) connections.forEach(({ id }) => signIn(id));
  return standIn;
}
