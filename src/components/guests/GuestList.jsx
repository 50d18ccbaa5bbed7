import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Greyed, ListBody, SearchField } from '@/src/components/kit';
import ServerScreen from '@/src/components/server/ServerScreen';
import StaleNotice from '@/src/components/server/StaleNotice';
import { useGuestList } from '@/src/hooks/guests/useGuestList';
import GuestFilter from './GuestFilter';
import GuestRow from './GuestRow';
import GuestSortButton from './GuestSortButton';
import { tallyGuests } from './guestWords';
import NoGuests from './NoGuests';

const DRAW_AHEAD = 250;

const keyOf = ({ vmid }) => String(vmid);
// A row that is reused for the same type of guest keeps its icon.
const typeOf = ({ type }) => type;

/** The guests of `node`, or of the whole cluster without one. Keep `onOpen(vmid)` stable. */
export default function GuestList({ node, focusSearch = false, selectedVmid, onOpen }) {
  const { t } = useTranslation();
  const { query, rows, view, changeView, refresh } = useGuestList(node);
  const { data: guests, isError } = query;
  const tally = useMemo(() => guests?.length > 0 && tallyGuests(guests), [guests]);

  const [typing, setTyping] = useState(focusSearch);
  const list = useRef(null);
  useEffect(() => {
    list.current.scrollToTop();
  }, [view.search, view.sort]);

  const sortButton = useMemo(
    () => <GuestSortButton sort={view.sort} onChangeView={changeView} />,
    [view.sort, changeView],
  );
  const renderRow = useCallback(
    (guest) => (
      <Greyed when={isError}>
        <GuestRow
          guest={guest}
          showNode={!node}
          selected={guest.vmid === selectedVmid}
          onOpen={onOpen}
        />
      </Greyed>
    ),
    [isError, node, selectedVmid, onOpen],
  );

  return (
    <ServerScreen
      title={node ?? t('guests.list.title')}
      subtitle={tally}
      updatedAt={query.dataUpdatedAt}
      onRefresh={refresh}
      actions={sortButton}
      pinned={
        <SearchField
          label={t('guests.list.search')}
          autoFocus={focusSearch}
          value={view.search}
          onFocus={() => setTyping(true)}
          onBlur={() => setTyping(false)}
          onChangeText={(search) => changeView({ search })}
        />
      }
    >
      <ListBody
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        // A keystroke replaces every drawn row, so none is drawn ahead until a drag ends the typing.
        drawDistance={typing ? 0 : DRAW_AHEAD}
        renderRow={renderRow}
        onRefresh={refresh}
        header={
          <>
            <GuestFilter filter={view.filter} onChangeView={changeView} />
            {guests && isError && <StaleNotice query={query} />}
          </>
        }
        empty={<NoGuests query={query} onChangeView={changeView} />}
      />
    </ServerScreen>
  );
}
