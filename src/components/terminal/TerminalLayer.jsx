import { useEffect, useState } from 'react';
import { useSessions } from '@/src/stores/sessions';
import { useShells } from '@/src/stores/shells';
import TerminalHost from './TerminalHost';

const WARM_UP_AFTER_MS = 1500;

/** Preloads the hidden terminal shortly after sign-in, so that a shell opens at once. */
export default function TerminalLayer() {
  const signedIn = useSessions(({ sessions }) => Object.values(sessions).some(Boolean));
  const anyShell = useShells(({ shells }) => shells.length > 0);
  const [warm, setWarm] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setWarm(signedIn), WARM_UP_AFTER_MS);
    return () => clearTimeout(timer);
  }, [signedIn]);

  return (warm || anyShell) && <TerminalHost />;
}
