import { useCallback, useContext } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { resourcesQuery } from '@/src/actions/cluster/resourcesQuery';
import { withFreshGuestStates } from '@/src/domain/freshGuestStates';
import { withRememberedNames } from '@/src/domain/guestNames';
import { withNodeOffline } from '@/src/domain/nodeOutage';
import { withPart } from '@/src/domain/resourcesPart';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';
import { useFreshGuestStates } from '@/src/stores/freshGuestStates';
import { useRememberedNames } from '@/src/stores/guestNames';
import { selectSilentNodes, useNodeOutages } from '@/src/stores/nodeOutages';
import { PolledPart } from './usePolledPart';

const BESIDE_A_PART = { poll: 10 * 60_000, staleTime: 45_000 };

const whole = (resources) => resources;

/**
 * The cluster's `{ nodes, guests, templates, storages }`: one poll, shared by every screen.
 * What the app knows better than that list is laid over it here.
 */
export function useResources(select = whole) {
  const connectionId = useConnectionId();
  const readings = useFreshGuestStates((all) => all[connectionId]);
  const silentNodes = useNodeOutages(useShallow(selectSilentNodes(connectionId)));
  const { part, replacesList, state } = useContext(PolledPart);
  const list = useServerQuery({
    ...resourcesQuery,
    ...(replacesList ? BESIDE_A_PART : { poll: true }),
    select: useCallback(
      (listed) => {
        const named = withRememberedNames(listed, useRememberedNames.get(connectionId).entries);
        const fresh = withFreshGuestStates(withPart(named, part), readings);
        return select(silentNodes.reduce(withNodeOffline, fresh));
      },
      [select, connectionId, part, readings, silentNodes],
    ),
  });
  return state ? { ...list, ...state } : list;
}
