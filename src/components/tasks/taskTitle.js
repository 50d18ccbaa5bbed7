import { isBackupJob } from '@/src/domain/failedTasks';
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

/** A failed task's status, in plain words where the server's own say nothing. */
export const describeTaskFailure = ({ status }) => wordFor('tasks.failures', status);
