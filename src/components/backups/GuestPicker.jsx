import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import GuestRow from '@/src/components/guests/GuestRow';
import NoGuests from '@/src/components/guests/NoGuests';
import { ListBody, SearchField } from '@/src/components/kit';
import ServerScreen from '@/src/components/server/ServerScreen';
import { useGuestList } from '@/src/hooks/guests/useGuestList';

const keyOf = ({ vmid }) => String(vmid);

/** The first step of Back up now. Keep `onChoose(vmid)` stable. */
export default function GuestPicker({ node, onChoose }) {
  const { t } = useTranslation();
  const { query, rows, view, changeView } = useGuestList(node);
  const renderRow = useCallback(
    (guest) => <GuestRow guest={guest} onOpen={onChoose} />,
    [onChoose],
  );

  return (
    <ServerScreen
      title={t('backups.backUpNow')}
      subtitle={t('backups.form.chooseGuest', { node })}
      updatedAt={query.dataUpdatedAt}
      pinned={
        <SearchField
          label={t('guests.list.search')}
          value={view.search}
          onChangeText={(search) => changeView({ search })}
        />
      }
    >
      <ListBody
        data={rows}
        keyExtractor={keyOf}
        renderRow={renderRow}
        empty={<NoGuests query={query} onChangeView={changeView} />}
      />
    </ServerScreen>
  );
}
