import AsyncStorage from '@react-native-async-storage/async-storage';
import { installServices } from '@/src/device/services';
import { useConnections } from '@/src/stores/connections';
import { queryClient } from '@/src/stores/queryClient';
import { loadSavedData } from '@/src/stores/savedData';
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
  authMethod: 'password',
  username: 'root',
  realm: 'pam',
  tokenId: null,
  hasSecret: false,
  lastSeenAt: null,
  serverVersion: '9.1.9',
};

const reportError = () => {};

/** A phone with these connections saved, whose network is the stand-in. Returns the stand-in. */
export async function setUpDevice({
  connections = [connection],
  signedIn = true,
  replies,
  billing,
} = {}) {
  const standIn = createStandIn(replies);
  installServices({ network: standIn.network, billing, reportError });
  queryClient.clear();
  // Its clean-up timers would keep Jest running.
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  queryClient.setMutationDefaults([], { gcTime: Infinity });
  useSessions.setState(useSessions.getInitialState());
  keychain.clear();
  await AsyncStorage.clear();
  await loadSavedData();
  await useConnections.save({ connections });
  if (signedIn)
    connections.forEach(({ id }) => startSession(id, { ticket: 'ticket', csrfToken: 'csrf' }));
  return standIn;
}
