import { useServerQuery } from '@/src/hooks/server/useServerQuery';
import { fetchHistory } from '@/src/proxmox/history';
import { historyKey } from '@/src/proxmox/queryKeys';

// The server adds a point once a minute at most, and one point is lost in a day or a week.
const POLL_MS = { hour: 60_000, day: 600_000, week: 600_000 };

export const useHistory = ({ node, type, vmid }, timeframe) =>
  useServerQuery({
    key: historyKey({ node, vmid }, timeframe),
    read: (client) => fetchHistory(client, { node, type, vmid }, timeframe),
    poll: POLL_MS[timeframe],
  });
