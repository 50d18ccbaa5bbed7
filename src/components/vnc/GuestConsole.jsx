import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useGuestConfig } from '@/src/hooks/guests/useGuestConfig';
import { useGuestTerminal } from '@/src/hooks/terminal/useGuestTerminal';
import ConsoleLobby from './ConsoleLobby';
import HaltedNotice from './HaltedNotice';
import VncConsole from './VncConsole';

/** A guest's screen. Once a guest turns out to have a text console, the terminal takes this place. */
export default function GuestConsole({ guest }) {
  const navigation = useNavigation();
  const config = useGuestConfig(guest, { poll: false });
  const openTerminal = useGuestTerminal(guest, config.data);
  const leaving = useIsFocused() && Boolean(openTerminal);

  const handOver = useEffectEvent(() => {
    openTerminal();
    navigation.pop();
  });
  useEffect(() => {
    if (leaving) handOver();
  }, [leaving]);

  if (guest.status === 'stopped' || !config.isFetched || openTerminal)
    return <ConsoleLobby guest={guest} />;
  return (
    <VncConsole target={guest} graphical={guest.type === 'qemu' && !config.data?.serialDisplay}>
      <HaltedNotice guest={guest} />
    </VncConsole>
  );
}
