import ComputerTerminal01Icon from '@hugeicons/core-free-icons/ComputerTerminal01Icon';
import { Button } from '@/src/components/kit';
import { useConnection } from '@/src/hooks/connections/useConnection';
import { useActionBlock } from '@/src/hooks/server/useActionBlock';
import { useLacksPrivilege } from '@/src/hooks/server/useLacksPrivilege';
import { useOpenShell } from '@/src/hooks/terminal/useOpenShell';
import { hasTermproxy } from '@/src/proxmox/termproxy';
import { versionAtLeast } from '@/src/proxmox/version';

/** Opens a node's terminal with `command` inserted. The user presses Enter. */
export default function NodeCommandButton({ node, command, label = command }) {
  const reachable = !useActionBlock();
  const openShell = useOpenShell();
  const lacks = useLacksPrivilege();
  const { serverVersion } = useConnection();
  const since = (version) => versionAtLeast(serverVersion, version);
  if (lacks('Sys.Console') || !hasTermproxy({ since })) return null;
  return (
    <Button
      icon={ComputerTerminal01Icon}
      label={label}
      variant="secondary"
      disabled={!reachable}
      onPress={() => openShell({ node }, { insert: command })}
    />
  );
}
