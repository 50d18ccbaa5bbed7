import { useMemo } from 'react';
import { keyLayout } from '@/src/console/shared/keyLayouts';
import { useTerminalOptions } from '@/src/stores/terminalOptions';

export function useKeyLayout(substitutes) {
  const changedKeys = useTerminalOptions((options) => options.changedKeys);
  return useMemo(() => keyLayout(changedKeys, substitutes), [changedKeys, substitutes]);
}
