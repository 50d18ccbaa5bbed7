import { useState } from 'react';
import LastBackup from '@/src/components/backups/LastBackup';
import HistoryCard from '@/src/components/charts/HistoryCard';
import { blockingTask, lastStart } from '@/src/domain/guestPower';
import { useGuestConfig } from '@/src/hooks/guests/useGuestConfig';
import { useGuestTasks } from '@/src/hooks/guests/useGuestTasks';
import BlockingTaskNotice from './BlockingTaskNotice';
import EndingNotice from './EndingNotice';
import GuestConfig from './GuestConfig';
import GuestLocation from './GuestLocation';
import GuestNotices from './GuestNotices';
import GuestTasks from './GuestTasks';
import GuestUsage from './GuestUsage';
import PendingNotice from './PendingNotice';
import PowerCard from './PowerCard';
import PowerConfirmation from './PowerConfirmation';
import StoppedByItselfNotice from './StoppedByItselfNotice';
import { useGuestPower } from './useGuestPower';

/** A node that is not online is asked nothing: each request would only wait for its timeout. */
export default function GuestCards({ guest: listed, nodeOnline }) {
  const config = useGuestConfig(listed, { enabled: nodeOnline });
  // The cluster's list learns of a lock late, and on old servers never.
  const guest = config.isSuccess ? { ...listed, lock: config.data.lock } : listed;
  const taskQuery = useGuestTasks(guest, { enabled: nodeOnline });
  const knownTasks = (nodeOnline && taskQuery.data) || [];
  const blocker = guest.status === 'stopped' ? undefined : blockingTask(knownTasks);
  const start = guest.status === 'stopped' && !guest.lock && lastStart(knownTasks);
  const power = useGuestPower(guest, blocker);
  const pending = Boolean(power.progress?.phase);
  // Its tasks say why a guest is down. They keep their place once it has been started.
  const [tasksFirst] = useState(guest.status !== 'running');
  const tasks = nodeOnline && <GuestTasks guest={guest} query={taskQuery} />;

  return (
    <>
      <PowerCard guest={guest} power={power} />
      {pending && <PendingNotice power={power} />}
      {power.progress?.ending && <EndingNotice power={power} />}
      {!pending && blocker && <BlockingTaskNotice guest={guest} task={blocker} power={power} />}
      {!pending && start && <StoppedByItselfNotice key={start.upid} guest={guest} start={start} />}
      <GuestNotices guest={guest} nodeOnline={nodeOnline} />
      {tasksFirst && tasks}
      {nodeOnline && <HistoryCard guest={guest} />}
      <GuestUsage guest={guest} />
      <GuestLocation guest={guest} agent={config.data?.agent} />
      {!tasksFirst && tasks}
      {nodeOnline && <LastBackup guest={guest} config={config.data} tasks={knownTasks} />}
      {nodeOnline && <GuestConfig query={config} tags={guest.tags} />}
      <PowerConfirmation guest={guest} power={power} />
    </>
  );
}
