import FolderLibraryIcon from '@hugeicons/core-free-icons/FolderLibraryIcon';
import { typeLooks } from '@/src/components/guests/guestLooks';
import { guestLabel } from '@/src/components/guests/guestWords';

export const looksOf = ({ type }) => typeLooks[type] ?? { icon: FolderLibraryIcon, tone: 'muted' };

/** A backup can outlive its guest, and a renamed file names none. */
export function backupTitle({ vmid, type, volid }, guestNames) {
  if (!vmid) return volid.slice(volid.indexOf('/') + 1);
  return guestNames[vmid] ?? guestLabel({ type: type ?? 'unknown', vmid });
}

/** Why useBackups found no files. Only 'none' says that there are none. */
export function absenceOf({ storages, unread, seesAll }) {
  if (storages.length === 0) return 'noStorage';
  if (unread.length > 0) return 'unread';
  return seesAll ? 'none' : 'hidden';
}
