import { createContext, useCallback, useMemo } from 'react';
import { resourcesPartQuery, resourcesQuery } from '@/src/actions/cluster/resourcesQuery';
import { LIST_LAG_SECONDS } from '@/src/domain/freshGuestStates';
import { choosePart } from '@/src/domain/resourcesPart';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';

const NONE = {};

export const PolledPart = createContext(NONE);

/**
 * Polls the `part` of the cluster that choosePart picks, if any. Where that `replacesList`,
 * its `state` (age and failure) stands for the list's.
 */
export function usePolledPart({ vmid, guestsOn }) {
  const list = useServerQuery({
    ...resourcesQuery,
    staleTime: Infinity,
    select: useCallback((listed) => choosePart(listed, { vmid, guestsOn }), [vmid, guestsOn]),
  });
  const choice = list.data;
  const { data, dataUpdatedAt, error, isFetching, refetch } = useServerQuery({
    ...resourcesPartQuery(choice?.part ?? NONE),
    poll: true,
    enabled: Boolean(choice),
  });
  // A part left from an earlier visit can be older than the list.
  const isCurrent = Boolean(choice) && dataUpdatedAt > list.dataUpdatedAt - LIST_LAG_SECONDS * 1000;
  const retrying = Boolean(error) && isFetching;

  return useMemo(() => {
    if (!choice) return NONE;
    const { replacesList, unreported } = choice;
    const failure = error && { error, isError: true, isFetching: retrying, refetch };
    return {
      part: isCurrent || (unreported && !error) ? data : undefined,
      replacesList,
      state: replacesList && {
        ...(isCurrent && { dataUpdatedAt, error: null, isError: false }),
        ...failure,
      },
    };
  }, [choice, data, dataUpdatedAt, error, isCurrent, retrying, refetch]);
}
