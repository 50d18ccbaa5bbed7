import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Greyed, IconButton, ListBody, SearchField } from '@/src/components/kit';
import ServerScreen from '@/src/components/server/ServerScreen';
import StaleNotice from '@/src/components/server/StaleNotice';
import { useGuestList } from '@/src/hooks/guests/useGuestList';
import { radius } from '@/src/theme';
import BatchNotice from './BatchNotice';
import GuestFilter from './GuestFilter';
import GuestRow from './GuestRow';
import GuestSortButton from './GuestSortButton';
import { tallyGuests } from './guestWords';
import MeasuringNotice from './MeasuringNotice';
import NoGuests from './NoGuests';
import SelectAllLine from './SelectAllLine';
import SelectionBar from './SelectionBar';
import { useGuestSelection } from './useGuestSelection';

const DRAW_AHEAD = 250;
// Room for a whole alert.
const LONGEST_SEARCH = 1000;

const ROWS_ABOVE_KEYBOARD = 4;

// Keyed by position, rows keep their place and size through a search, and only their text changes.
const keyOf = (_, index) => String(index);

/** A row that is `deferred` is redrawn after the keystroke, or not at all if another follows. */
function ListRow({ guest, deferred, stale, ...row }) {
  const earlier = useDeferredValue(guest);
  return (
    <Greyed when={stale}>
      <GuestRow guest={deferred ? earlier : guest} {...row} />
    </Greyed>
  );
}

/** The guests of `node`, or of the whole cluster without one. Keep `onOpen(vmid)` stable. */
export default function GuestList({ node, focusSearch = false, openVmid, onOpen }) {
  const { t } = useTranslation();
  const { query, rows, view, measuring, changeView, refresh } = useGuestList(node);
  const { data: guests, isError } = query;
  const { search, filter, sort } = view;
  const tally = useMemo(() => guests?.length > 0 && tallyGuests(guests), [guests]);
  const selection = useGuestSelection(guests, onOpen);
  const { active: selecting, vmids, toggle } = selection;

  const [typing, setTyping] = useState(focusSearch);
  const list = useRef(null);
  useEffect(() => {
    list.current.scrollToTop();
  }, [search, sort]);

  const sortButton = useMemo(
    () => <GuestSortButton sort={sort} onChangeView={changeView} />,
    [sort, changeView],
  );
  const renderRow = useCallback(
    (guest, index) => (
      <ListRow
        guest={guest}
        deferred={typing && !selecting && index >= ROWS_ABOVE_KEYBOARD}
        stale={isError}
        sort={sort}
        showNode={!node}
        current={guest.vmid === openVmid}
        checked={selecting ? vmids.has(guest.vmid) : undefined}
        onOpen={onOpen}
        onSelect={toggle}
      />
    ),
    [typing, isError, sort, node, openVmid, selecting, vmids, onOpen, toggle],
  );
  const narrowed = search !== '' || filter !== 'all';

  return (
    <ServerScreen
      title={node ?? t('guests.list.title')}
      subtitle={tally}
      updatedAt={query.dataUpdatedAt}
      onRefresh={refresh}
      actions={sortButton}
      {...(selecting && {
        title: t('guests.selection.count', { count: selection.selected.length }),
        onBack: null,
        leading: (
          <IconButton
            icon={Cancel01Icon}
            label={t('guests.selection.clear')}
            onPress={selection.clear}
          />
        ),
      })}
      pinned={
        <SearchField
          label={t('guests.list.search')}
          autoFocus={focusSearch}
          maxLength={LONGEST_SEARCH}
          value={search}
          onFocus={() => setTyping(true)}
          onBlur={() => setTyping(false)}
          onChangeText={(text) => changeView({ search: text })}
        />
      }
    >
      <View style={[styles.list, selecting && styles.aboveBar]}>
        <ListBody
          ref={list}
          data={rows}
          keyExtractor={keyOf}
          // A keystroke replaces every drawn row, so none is drawn ahead until a drag ends the typing.
          drawDistance={typing ? 0 : DRAW_AHEAD}
          renderRow={renderRow}
          onRefresh={refresh}
          header={
            <>
              <GuestFilter filter={filter} onChangeView={changeView} />
              {guests && isError && <StaleNotice query={query} />}
              {measuring && !isError && <MeasuringNotice onMeasure={query.refetch} />}
              {selection.batches.map((batch) => (
                <BatchNotice key={batch.id} batch={batch} onShow={selection.showBatch} />
              ))}
              {narrowed && rows.length > 0 && <SelectAllLine rows={rows} selection={selection} />}
            </>
          }
          empty={<NoGuests query={query} onChangeView={changeView} />}
        />
      </View>
      {selecting && <SelectionBar onAsk={selection.ask} />}
      {selection.sheets}
    </ServerScreen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  aboveBar: {
    overflow: 'hidden',
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
