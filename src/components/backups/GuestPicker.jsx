import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { typeLooks } from '@/src/components/guests/guestLooks';
import { guestLabel } from '@/src/components/guests/guestWords';
import NoGuests from '@/src/components/guests/NoGuests';
import { ListBody, Row, SearchField } from '@/src/components/kit';
import ServerScreen from '@/src/components/server/ServerScreen';
import { guestsAndTemplates } from '@/src/domain/backups';
import { joinFacts } from '@/src/domain/format';
import { findGuests, indexGuests } from '@/src/domain/guestList';
import { useResources } from '@/src/hooks/cluster/useResources';
import { statusOf } from './backupWords';

const keyOf = ({ vmid }) => String(vmid);

const offeredOn = (node, resources) =>
  guestsAndTemplates(resources).filter((guest) => guest.node === node);

/** The guests and templates that Back up now offers. Keep `onChoose(vmid)` stable. */
export default function GuestPicker({ node, onChoose }) {
  const { t } = useTranslation();
  const query = useResources(useCallback((resources) => offeredOn(node, resources), [node]));
  const [search, setSearch] = useState('');
  const rows = useMemo(
    () => findGuests(indexGuests(query.data ?? [], 'id', 'all'), search),
    [query.data, search],
  );
  const renderRow = useCallback(
    (guest) => (
      <Row
        {...typeLooks[guest.type]}
        title={guest.name}
        subtitle={joinFacts(guestLabel(guest), statusOf(guest))}
        aria-label={[guest.name, guestLabel(guest), statusOf(guest)].join(', ')}
        onPress={() => onChoose(guest.vmid)}
      />
    ),
    [onChoose],
  );

  return (
    <ServerScreen
      title={t('backups.backUpNow')}
      subtitle={t('backups.form.chooseGuest', { node })}
      updatedAt={query.dataUpdatedAt}
      pinned={
        <SearchField label={t('guests.list.search')} value={search} onChangeText={setSearch} />
      }
    >
      <ListBody
        data={rows}
        keyExtractor={keyOf}
        renderRow={renderRow}
        empty={<NoGuests query={query} onChangeView={() => setSearch('')} />}
      />
    </ServerScreen>
  );
}
