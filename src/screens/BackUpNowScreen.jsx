import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import BackupForm from '@/src/components/backups/BackupForm';
import GuestPicker from '@/src/components/backups/GuestPicker';
import { ScrollBody } from '@/src/components/kit';
import ServerScreen from '@/src/components/server/ServerScreen';
import StaleNotice from '@/src/components/server/StaleNotice';
import { useGuest } from '@/src/hooks/guests/useGuest';

/** Takes the `node` whose guests are on offer, and optionally a `vmid` and `storage` to begin with. */
export default function BackUpNowScreen({ route }) {
  const { t } = useTranslation();
  const { node, vmid, storage } = route.params;
  const [wanted, setWanted] = useState({ vmid, storage, mode: 'snapshot' });
  const change = useCallback((more) => setWanted((last) => ({ ...last, ...more })), []);
  const chooseGuest = useCallback((chosen) => change({ vmid: chosen }), [change]);
  const query = useGuest(wanted.vmid);
  const guest = query.data?.guest;
  if (!guest) return <GuestPicker node={node} onChoose={chooseGuest} />;

  return (
    <ServerScreen
      title={t('backups.backUpNow')}
      subtitle={guest.name}
      updatedAt={query.dataUpdatedAt}
    >
      <ScrollBody>
        {query.isError && <StaleNotice query={query} />}
        <BackupForm guest={guest} wanted={wanted} onChange={change} />
      </ScrollBody>
    </ServerScreen>
  );
}
