import { deleteAllSecrets, purgeSecretsOfEarlierInstall } from '@/src/device/secrets';
import { useAddresses } from '@/src/stores/addresses';
import { useConnections } from '@/src/stores/connections';
import { useRememberedNames } from '@/src/stores/guestNames';
import { useHealthRecords } from '@/src/stores/healthRecords';
import { useCachedEntitlement } from '@/src/stores/pro';
import { useResumableShells } from '@/src/stores/resumableShells';
import { useSavedData } from '@/src/stores/savedData';
import { useSettings } from '@/src/stores/settings';
import { useSnippets } from '@/src/stores/snippets';
import { useTerminalOptions } from '@/src/stores/terminalOptions';

const savedStores = [
  useAddresses,
  useCachedEntitlement,
  useConnections,
  useHealthRecords,
  useRememberedNames,
  useResumableShells,
  useSettings,
  useSnippets,
  useTerminalOptions,
];

export async function loadSavedData() {
  // A failure here happens again, and is shown, at the first use of a secret.
  purgeSecretsOfEarlierInstall().catch(() => {});
  const results = await Promise.all(
    savedStores.map((store) => store.load().catch(() => ({ keptAside: true }))),
  );
  useSavedData.setState({
    unreadable: results.some(({ keptAside }) => keptAside),
    newer: results.filter(({ newer }) => newer).map(({ name }) => name),
  });
}

/** Where storage fails, the report just comes back at the next launch. */
export function dismissUnreadable() {
  useSavedData.setState({ unreadable: false });
  Promise.allSettled(savedStores.map(({ acknowledge }) => acknowledge()));
}

/** A part that fails does not hold up the others. It rejects at the end, and can be run again. */
export async function eraseSavedData() {
  const failures = [];
  const attempt = (step) => step().catch((error) => failures.push(error));

  await attempt(deleteAllSecrets);
  // Deleting a connection closes its shells and writes to other stores, so those are erased after.
  await attempt(useConnections.erase);
  const others = savedStores.filter((store) => store !== useConnections);
  await Promise.all(others.map(({ erase }) => attempt(erase)));

  if (failures.length > 0) throw failures[0];
  useSavedData.setState({ unreadable: false, newer: [] });
}
