import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { closeShell, tellShell } from '@/src/actions/terminal/shells';
import ConsoleNotice from '@/src/components/console/ConsoleNotice';
import { shellAdvice } from '@/src/components/console/shellAdvice';
import { useSheet } from '@/src/components/kit';
import { usePasswordInstead } from '@/src/hooks/connections/usePasswordInstead';
import { useOnline } from '@/src/hooks/server/useOnline';
import { forgetResumable } from '@/src/stores/resumableShells';
import { useSessions } from '@/src/stores/sessions';
import LinuxLoginSheet from './LinuxLoginSheet';

export default function ShellNotice({ shell }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, connectionId } = shell;
  const online = useOnline();
  const toPassword = usePasswordInstead(connectionId);
  const loginSheet = useSheet();
  const signedIn = useSessions(({ sessions }) => Boolean(sessions[connectionId]));
  const advice = shellAdvice(shell, { online, signedIn });

  const tell = (event) => () => tellShell(id, event);
  const toCluster = (inner) =>
    navigation.navigate('Cluster', { connectionId, ...inner }, { pop: true });
  const handlers = {
    retry: tell('connect'),
    reconnect: tell('connect'),
    resume: tell('connect'),
    resumeHere: tell('attach'),
    makeResumable: tell('attach'),
    skip: tell('skip'),
    dismiss: tell('dismiss'),
    keepTyping: tell('keepTyping'),
    saveLogin: loginSheet.show,
    close: () => closeShell(id),
    forget() {
      forgetResumable(shell.resumeId);
      closeShell(id);
    },
    signIn: toCluster,
    startGuest: () =>
      toCluster({ screen: 'Console', params: { vmid: shell.target.vmid }, initial: false }),
    usePassword: toPassword,
  };

  const buttonFor = (action) => ({
    label: t(`shells.actions.${action}`),
    disabled: ['resumeHere', 'makeResumable'].includes(action) && !shell.canAttach,
    onPress: () => handlers[action](),
  });

  return (
    <>
      {advice && <ConsoleNotice {...advice} actions={advice.actions.map(buttonFor)} />}
      <LinuxLoginSheet shell={shell} {...loginSheet.props} />
    </>
  );
}
