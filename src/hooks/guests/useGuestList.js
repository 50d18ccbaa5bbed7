import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { findGuests, indexGuests, renewInPlace } from '@/src/domain/guestList';
import { useResources } from '@/src/hooks/cluster/useResources';
import { useRefresh } from '@/src/hooks/server/useRefresh';

const NONE = [];

/** Rows are arranged when the view changes or the screen returns. A poll never moves them. */
function useSteadyRows(guests, view) {
  const focused = useIsFocused();
  const index = useMemo(() => indexGuests(guests, view.sort), [guests, view.sort]);
  const found = useMemo(() => findGuests(index, view), [index, view]);
  const [shown, setShown] = useState({ view, focused, found, rows: found });

  const rearrange = guests === NONE || shown.view !== view || (focused && !shown.focused);
  if (shown.found === found && shown.focused === focused) return shown.rows;
  const rows = rearrange ? found : renewInPlace(shown.rows, guests, found);
  setShown({ view, focused, found, rows });
  return rows;
}

/** The guests of one node, or of the whole cluster, under a `view` of `{ search, filter, sort }`. */
export function useGuestList(node) {
  const query = useResources(
    useCallback(({ guests }) => guests.filter((guest) => !node || guest.node === node), [node]),
  );
  const [view, setView] = useState({ search: '', filter: 'all', sort: 'id' });
  const changeView = useCallback((change) => setView((last) => ({ ...last, ...change })), []);
  const rows = useSteadyRows(query.data ?? NONE, view);
  const readAgain = useRefresh();
  const refresh = useCallback(
    () => readAgain().then(() => changeView({})),
    [readAgain, changeView],
  );
  return { query, rows, view, changeView, refresh };
}
