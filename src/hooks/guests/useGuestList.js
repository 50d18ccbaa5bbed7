import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { findGuests, indexGuests, renewInPlace } from '@/src/domain/guestList';
import { RATE_PARTS } from '@/src/domain/guestRates';
import { useResources } from '@/src/hooks/cluster/useResources';
import { useRefresh } from '@/src/hooks/server/useRefresh';
import { useGuestRates } from './useGuestRates';

const NONE = [];

// A guest that has only just started has no rate yet either, and is not waited for.
const lacksRates = ({ uptime, rates }) => uptime > 120 && !rates;

/** Rows are sorted when the view changes, the screen returns or rates arrive. A refresh moves none. */
function useSteadyRows(guests, view, measuring) {
  const focused = useIsFocused();
  const index = useMemo(
    () => indexGuests(guests, view.sort, view.filter),
    [guests, view.sort, view.filter],
  );
  const found = useMemo(() => findGuests(index, view.search), [index, view]);
  const [shown, setShown] = useState({ view, focused, measuring, found, rows: found });

  if (shown.found === found && shown.focused === focused) return shown.rows;
  const rearrange =
    guests === NONE ||
    shown.view !== view ||
    (focused && !shown.focused) ||
    (shown.measuring && !measuring);
  const rows = rearrange ? found : renewInPlace(shown.rows, guests, found);
  setShown({ view, focused, measuring, found, rows });
  return rows;
}

/** The guests of one node, or of the whole cluster, under a `view` of `{ search, filter, sort }`. */
export function useGuestList(node) {
  const query = useResources(
    useCallback(({ guests }) => guests.filter((guest) => !node || guest.node === node), [node]),
  );
  const [view, setView] = useState({ search: '', filter: 'all', sort: 'id' });
  const changeView = useCallback((change) => setView((last) => ({ ...last, ...change })), []);
  const byRate = view.sort in RATE_PARTS;
  const guests = useGuestRates(query.data ?? NONE, byRate);
  const measuring = useMemo(() => byRate && guests.some(lacksRates), [byRate, guests]);
  const rows = useSteadyRows(guests, view, measuring);
  const readAgain = useRefresh();
  const refresh = useCallback(
    () => readAgain().then(() => changeView({})),
    [readAgain, changeView],
  );
  return { query, rows, view, measuring, changeView, refresh };
}
