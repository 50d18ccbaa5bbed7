import ComputerTerminal01Icon from '@hugeicons/core-free-icons/ComputerTerminal01Icon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { resumeShell } from '@/src/actions/terminal/shells';
import { shellStatus, shellTitle, shellTone } from '@/src/components/console/shellLooks';
import { Row, RowGroup, Section } from '@/src/components/kit';
import { joinFacts } from '@/src/domain/format';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { useShellsOf } from '@/src/hooks/terminal/useShellsOf';
import { showShell } from '@/src/stores/shells';
import { leftRunningRow } from './leftRunningRow';

export default function OpenShells() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connectionId = useConnectionId();
  const { tabs, leftRunning } = useShellsOf(connectionId);
  if (tabs.length + leftRunning.length === 0) return null;

  const thenShow = (choose) => () => {
    choose();
    navigation.navigate('Terminal');
  };

  return (
    <Section title={t('shells.openShells')}>
      <RowGroup>
        {tabs.map((shell) => (
          <Row
            key={shell.id}
            icon={ComputerTerminal01Icon}
            tone={shellTone(shell)}
            title={t('shells.shellOn', { name: shellTitle(shell, tabs) })}
            subtitle={joinFacts(shellStatus(shell), shell.command)}
            onPress={thenShow(() => showShell(shell.id))}
          />
        ))}
        {leftRunning.map((shell) => (
          <Row
            key={shell.id}
            {...leftRunningRow(shell)}
            onPress={thenShow(() => resumeShell(shell))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
