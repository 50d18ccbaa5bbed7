import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseResumable, closeShell, pageBridge } from '@/src/actions/terminal/shells';
import ConsoleNotice from '@/src/components/console/ConsoleNotice';
import { shellAdvice } from '@/src/components/console/shellAdvice';
import { reportSave } from '@/src/components/kit';
import { usePasswordInstead } from '@/src/hooks/connections/usePasswordInstead';
import { useOnline } from '@/src/hooks/server/useOnline';
import { forgetResumable, useResumableShells } from '@/src/stores/resumableShells';
import { useSessions } from '@/src/stores/sessions';

export default function ShellNotice({ shell }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, connectionId } = shell;
  const online = useOnline();
  const toPassword = usePasswordInstead(connectionId);
  const [dismissed, setDismissed] = useState(null);
  const signedIn = useSessions(({ sessions }) => Boolean(sessions[connectionId]));
  const resumableChoice = useResumableShells(({ choices }) => choices[connectionId]);
  const advice = shellAdvice(shell, { online, signedIn, resumableChoice });
  if (!advice || advice.name === dismissed) return null;

  const { connect, attach } = pageBridge.shell(id);
  const toCluster = (inner) =>
    navigation.navigate('Cluster', { connectionId, ...inner }, { pop: true });
  const handlers = {
    retry: connect,
    reconnect: connect,
    resume: connect,
    resumeHere: attach,
    makeResumable: attach,
    close: () => closeShell(id),
    forget() {
      forgetResumable(shell.resumeId);
      closeShell(id);
    },
    dismiss: () => setDismissed(advice.name),
    turnOn: () => reportSave(chooseResumable(connectionId, true)),
    notNow: () => reportSave(chooseResumable(connectionId, false)),
    signIn: toCluster,
    startGuest: () =>
      toCluster({ screen: 'Console', params: { vmid: shell.target.vmid }, initial: false }),
    usePassword: toPassword,
  };

  const { name, actions, ...notice } = advice;
  return (
    <ConsoleNotice
      {...notice}
      actions={actions.map((action) => ({
        label: t(`shells.actions.${action}`),
        disabled: handlers[action] === attach && !shell.canAttach,
        onPress: () => handlers[action](),
      }))}
    />
  );
}
