import { create } from 'zustand';
import { purgeSecretsOfEarlierInstall } from '@/src/device/secrets';
import { useConnections } from './connections';
import { useResumableShells } from './resumableShells';
import { useSettings } from './settings';
import { useSnippets } from './snippets';
import { useTerminalOptions } from './terminalOptions';

const savedStores = [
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
  useSavedData.setState({ loaded: true, unreadable });
}
