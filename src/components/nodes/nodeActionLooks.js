import { actionLooks } from '@/src/components/guests/guestLooks';

export const nodeActionLooks = {
  startAll: actionLooks.start,
  stopAll: actionLooks.stop,
  reboot: { ...actionLooks.reboot, tone: 'warning' },
  shutdown: { ...actionLooks.shutdown, tone: 'danger' },
};
