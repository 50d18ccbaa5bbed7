import { create } from 'zustand';
import { deleteAllSecrets, purgeSecretsOfEarlierInstall } from '@/src/device/secrets';
import { useConnections } from './connections';
import { useLastResults } from './lastResults';
import { adoptCachedEntitlement, recheckPro, useCachedEntitlement } from './pro';
import { queryClient } from './queryClient';
import { useResumableShells } from './resumableShells';
import { useSessions } from './sessions';
import { useSettings } from './settings';
import { useSnippets } from './snippets';
import { useTerminalOptions } from './terminalOptions';

const savedStores = [
  useCachedEntitlement,
  useConnections,
  useResumableShells,
  useSettings,
  useSnippets,
  useTerminalOptions,
];

export const useSavedData = create(() => ({ loaded: false, unreadable: false }));

export async function loadSavedData() {
  // A failure here is met again, and shown, at the first use of a secret.
  purgeSecretsOfEarlierInstall().catch(() => {});
  const results = await Promise.allSettled(savedStores.map((store) => store.load()));
  const unreadable = results.some(({ status, value }) => status === 'rejected' || value.keptAside);
  adoptCachedEntitlement();
  useSavedData.setState({ loaded: true, unreadable });
  recheckPro();
}

/** Where storage fails, the report just comes back at the next launch. */
export function dismissUnreadable() {
  useSavedData.setState({ unreadable: false });
  Promise.allSettled(savedStores.map(({ acknowledge }) => acknowledge()));
}

/** A part that fails does not hold up the others. It rejects at the end, and can be run again. */
export async function deleteAllData() {
  const failures = [];
  const attempt = (step) => step().catch((error) => failures.push(error));

  await attempt(deleteAllSecrets);
  // Losing a connection closes its shells and writes to other stores, so those are erased after.
  await attempt(useConnections.erase);
  useSessions.setState(useSessions.getInitialState());
  useLastResults.setState({}, true);
  queryClient.clear();
  const others = savedStores.filter((store) => store !== useConnections);
  await Promise.all(others.map(({ erase }) => attempt(erase)));
  adoptCachedEntitlement();

  if (failures.length > 0) throw failures[0];
  useSavedData.setState({ unreadable: false });
}
