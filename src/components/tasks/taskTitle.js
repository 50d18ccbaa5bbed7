import { isBackupJob } from '@/src/domain/failedTasks';
import { withoutCommandLine } from '@/src/domain/taskFailure';
import { t, wordFor } from '@/src/strings';

/** "Backup", or "Backup of nextcloud". A type that we have no words for keeps the server's. */
export function taskTitle({ type, subject: id }, subject) {
  if (isBackupJob({ type, subject: id })) return t('tasks.backupJob');
  const task = wordFor('tasks.types', type);
  return subject ? t('tasks.ofSubject', { task, subject }) : task;
}

/** What a task worked on: a guest's name from `guestNames`, else the server's word for it. */
export const taskSubject = ({ vmid, subject }, guestNames) =>
  vmid ? (guestNames[vmid] ?? t('tasks.unnamedGuest', { vmid })) : subject;

/** Why a task failed: the `reason` from its log if that has been read, else its status. */
export const describeTaskFailure = ({ status, reason }) =>
  wordFor('tasks.failures', reason ?? withoutCommandLine(status));
