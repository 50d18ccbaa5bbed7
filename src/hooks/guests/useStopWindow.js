import { stopWindow } from '@/src/domain/guestCommands';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';
import { fetchGuestState } from '@/src/proxmox/guests';
import { fetchHistory } from '@/src/proxmox/history';
import { guestStopKey } from '@/src/proxmox/queryKeys';

/** The most detailed history that reaches back to the guest's last run. */
async function fetchStopWindow(client, guest, startedAt) {
  let points = [];
  for (const timeframe of ['hour', 'day', 'week']) {
    points = await fetchHistory(client, guest, timeframe).catch(() => []);
    if (stopWindow(points, startedAt).seenAt || points[0]?.time <= startedAt) break;
  }
  return stopWindow(points, startedAt);
}

/** stopWindow for a guest listed as stopped after the task `start`. Null if its node says it runs. */
export const useStopWindow = (guest, start) =>
  useServerQuery({
    key: guestStopKey(guest, start.upid),
    async read(client) {
      const state = await fetchGuestState(client, guest);
      return state?.status === 'stopped' ? fetchStopWindow(client, guest, start.starttime) : null;
    },
    staleTime: 0,
  }).data;
