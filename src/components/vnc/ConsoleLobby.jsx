import ComputerIcon from '@hugeicons/core-free-icons/ComputerIcon';
import PlayIcon from '@hugeicons/core-free-icons/PlayIcon';
import { useTranslation } from 'react-i18next';
import EndingNotice from '@/src/components/guests/EndingNotice';
import PendingNotice from '@/src/components/guests/PendingNotice';
import { useGuestPower } from '@/src/components/guests/useGuestPower';
import { Button, EmptyState, ScrollBody, Skeleton } from '@/src/components/kit';
import ServerScreen from '@/src/components/server/ServerScreen';
import StaleNotice from '@/src/components/server/StaleNotice';
import { useGuest } from '@/src/hooks/guests/useGuest';
import { useGuestStatusWatch } from '@/src/hooks/guests/useGuestStatusWatch';

/** What shows until there is a console: an offer to start the guest, or a loading state. */
export default function ConsoleLobby({ guest }) {
  const { t } = useTranslation();
  const query = useGuest(guest.vmid);
  const power = useGuestPower(guest);
  const stopped = guest.status === 'stopped';
  const pending = Boolean(power.progress?.phase);
  useGuestStatusWatch(guest, stopped);

  return (
    <ServerScreen title={guest.name} subtitle={t('console.title')} updatedAt={query.dataUpdatedAt}>
      <ScrollBody>
        {query.isError && <StaleNotice query={query} />}
        {stopped ? (
          <EmptyState
            icon={ComputerIcon}
            title={t('console.stopped.title', { name: guest.name })}
            message={t(power.denied ? 'guests.detail.denied' : 'console.stopped.message')}
          >
            <Button
              icon={PlayIcon}
              label={t('guests.actions.start.label')}
              disabled={!power.allows('start')}
              onPress={() => power.request('start')}
            />
          </EmptyState>
        ) : (
          <Skeleton />
        )}
        {pending && <PendingNotice power={power} />}
        {power.progress?.ending && <EndingNotice power={power} />}
      </ScrollBody>
    </ServerScreen>
  );
}
