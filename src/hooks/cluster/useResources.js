import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { resourcesQuery } from '@/src/actions/cluster/resourcesQuery';
import { withFreshGuestStates } from '@/src/domain/freshGuestStates';
import { withRememberedNames } from '@/src/domain/guestNames';
import { withNodeOffline } from '@/src/domain/nodeOutage';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';
import { useFreshGuestStates } from '@/src/stores/freshGuestStates';
import { useRememberedNames } from '@/src/stores/guestNames';
import { selectSilentNodes, useNodeOutages } from '@/src/stores/nodeOutages';

const whole = (resources) => resources;

/**
 * The cluster's `{ nodes, guests, templates, storages }`: one poll, shared by every screen.
 * What the app knows better than that list is laid over it here.
 */
export function useResources(select = whole) {
  const connectionId = useConnectionId();
  const readings = useFreshGuestStates((all) => all[connectionId]);
  const silentNodes = useNodeOutages(useShallow(selectSilentNodes(connectionId)));
  return useServerQuery({
    ...resourcesQuery,
    poll: true,
    select: useCallback(
      (listed) =>
        select(
          silentNodes.reduce(
            withNodeOffline,
            withFreshGuestStates(
              withRememberedNames(listed, useRememberedNames.get(connectionId).entries),
              readings,
            ),
          ),
        ),
      [select, connectionId, readings, silentNodes],
    ),
  });
}
