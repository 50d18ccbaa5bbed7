import { useEffect, useState } from 'react';
import { ScrollBody } from '@/src/components/kit';
import ErrorNotice from '@/src/components/server/ErrorNotice';
import ServerScreen from '@/src/components/server/ServerScreen';
import { useConnection } from '@/src/hooks/useConnection';
import { offerPassword, tokenCredentials } from '@/src/proxmox/access';
import { getConnection } from '@/src/stores/connections';
import { useSessions } from '@/src/stores/sessions';
import { openSession, readSavedSecret } from '@/src/stores/signIn';

async function connect(connection) {
  const secret = await readSavedSecret(connection);
  const credentials = connection.tokenId
    ? tokenCredentials(connection, secret)
    : (await offerPassword(connection, secret)).credentials;
  await openSession(connection, credentials);
}

export default function SignInScreen() {
  const { id, name } = useConnection();
  const [error, setError] = useState(useSessions.getState().endings[id]);
  useEffect(() => {
    if (!useSessions.getState().endings[id]) connect(getConnection(id)).catch(setError);
  }, [id]);
  return (
    <ServerScreen title={name}>
      <ScrollBody>{error && <ErrorNotice error={error} />}</ScrollBody>
    </ServerScreen>
  );
}
