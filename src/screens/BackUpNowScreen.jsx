import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import BackupForm from '@/src/components/backups/BackupForm';
import GuestPicker from '@/src/components/backups/GuestPicker';
import { ScrollBody } from '@/src/components/kit';
import ServerScreen from '@/src/components/server/ServerScreen';
import StaleNotice from '@/src/components/server/StaleNotice';
import { useGuest } from '@/src/hooks/guests/useGuest';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

/** Takes the `node` whose guests are on offer, and optionally a `vmid` and `storage` to begin with. */
export default function BackUpNowScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { node, vmid, storage } = route.params;
  const [choices, setChoices] = useState({ vmid, mode: 'snapshot', changingGuest: false });
  const change = useCallback((more) => setChoices((last) => ({ ...last, ...more })), []);
  const chooseGuest = useCallback((id) => change({ vmid: id, changingGuest: false }), [change]);
  const query = useGuest(choices.vmid);
  const { template, guest = template && { ...template, isTemplate: true } } = query.data ?? {};

  // Back from the picker returns to the form. Anything else, such as a sign-out, leaves the screen.
  usePreventRemove(choices.changingGuest && Boolean(guest), ({ data: { action } }) =>
    BACK_ACTIONS.includes(action.type)
      ? change({ changingGuest: false })
      : navigation.dispatch(action),
  );
  if (!guest || choices.changingGuest) return <GuestPicker node={node} onChoose={chooseGuest} />;

  return (
    <ServerScreen
      title={t('backups.backUpNow')}
      subtitle={guest.name}
      updatedAt={query.dataUpdatedAt}
    >
      <ScrollBody>
        {query.isError && <StaleNotice query={query} />}
        <BackupForm guest={guest} preferredStorage={storage} choices={choices} onChange={change} />
      </ScrollBody>
    </ServerScreen>
  );
}
