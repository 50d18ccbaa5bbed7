import { useCallback, useEffect, useEffectEvent } from 'react';
import { readCpuTemperatures } from '@/src/actions/nodes/readCpuTemperature';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { useRefresh } from '@/src/hooks/server/useRefresh';
import { selectCpuTemperature, useCpuTemperatures } from '@/src/stores/cpuTemperatures';
import { useSettings } from '@/src/stores/settings';
import { useCachedNodeStatus } from './useNodeStatus';

const FRESH_MS = 60_000;

/** A patched node's own `celsius`, which is `live`. Otherwise what stores/cpuTemperatures.js has. */
export function useCpuTemperature(node) {
  const reported = useCachedNodeStatus(node)?.cpuTempC;
  const read = useCpuTemperatures(selectCpuTemperature(useConnectionId(), node.name));
  return Number.isFinite(reported) ? { celsius: reported, live: true } : { celsius: null, ...read };
}

/** useRefresh. If the user has turned it on, these nodes' sensors are also read, and on opening. */
export function useRefreshWithTemperatures(nodes = []) {
  const connectionId = useConnectionId();
  const refresh = useRefresh();
  const wanted = useSettings(({ autoTemperatures }) => autoTemperatures);
  const names = nodes
    .filter(({ status }) => wanted && status === 'online')
    .map(({ name }) => name)
    .join();

  const read = useCallback(
    (freshMs) => names && readCpuTemperatures(connectionId, names.split(','), freshMs),
    [connectionId, names],
  );
  const onOpen = useEffectEvent(() => read(FRESH_MS));
  const ready = Boolean(names);
  useEffect(() => {
    if (ready) onOpen();
  }, [ready]);

  return useCallback(() => {
    read();
    return refresh();
  }, [read, refresh]);
}
