import FolderLibraryIcon from '@hugeicons/core-free-icons/FolderLibraryIcon';
import { typeLooks } from '@/src/components/guests/guestLooks';
import { describeStatus, guestLabel } from '@/src/components/guests/guestWords';
import { t } from '@/src/strings';

export const looksOf = ({ type }) => typeLooks[type] ?? { icon: FolderLibraryIcon, tone: 'muted' };

export const conditionTones = { verified: 'good', damaged: 'danger', unfinished: 'warning' };

export const labelOf = ({ type, vmid }) => guestLabel({ type: type ?? 'unknown', vmid });

export const statusOf = (guest) =>
  guest.isTemplate ? t('backups.form.template') : describeStatus(guest).label;

/** A backup can outlive its `owner`, and a renamed file names no guest. */
export function backupTitle(file, owner) {
  if (!file.vmid) return file.volid.slice(file.volid.indexOf('/') + 1);
  return owner?.name ?? labelOf(file);
}

export const backupTime = ({ ctime, onNodeClock }, formatTime) =>
  onNodeClock ? t('backups.file.nodeTime', { time: formatTime(ctime) }) : formatTime(ctime);

/** Why useBackups found no files. Only 'none' says that there are none. */
export function absenceOf({ storages, unread, seesAll }) {
  if (storages.length === 0) return 'noStorage';
  if (!seesAll) return 'hidden';
  return unread.length > 0 ? 'unread' : 'none';
}
