import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/kit';
import { useFragileShellCount, useRunningShells } from '@/src/hooks/terminal/useShellsOf';

/** What deleting a connection, or all of them if there is no id, does to its shells. */
export default function ShellsNotice({ connectionId }) {
  const { t } = useTranslation();
  const fragile = useFragileShellCount(connectionId);
  const running = useRunningShells(connectionId);
  const nodes = [...new Set(running.map(({ node }) => node))].join(', ');
  return (
    <>
      {fragile > 0 && <Notice tone="warning" message={t('shells.willEnd', { count: fragile })} />}
      {running.length > 0 && (
        <Notice tone="warning" message={t('shells.willRemain', { count: running.length, nodes })} />
      )}
    </>
  );
}
