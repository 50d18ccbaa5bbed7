import ComputerTerminal01Icon from '@hugeicons/core-free-icons/ComputerTerminal01Icon';
import { Button } from '@/src/components/kit';
import { useOnline } from '@/src/hooks/server/useOnline';
import { useOpenShell } from '@/src/hooks/terminal/useOpenShell';

/** Opens a node's terminal with `command` inserted. The user presses Enter. */
export default function NodeCommandButton({ node, command, label = command }) {
  const online = useOnline();
  const openShell = useOpenShell();
  return (
    <Button
      icon={ComputerTerminal01Icon}
      label={label}
      variant="secondary"
      disabled={!online}
      onPress={() => openShell({ node }, { insert: command })}
    />
  );
}
