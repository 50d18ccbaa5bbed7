import { useId } from 'react';
import { isConsole } from '@/src/domain/failedTasks';
import { isRunning } from '@/src/domain/taskList';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';
import { fetchClusterStatus } from '@/src/proxmox/clusterStatus';
import { fetchLatestTasks } from '@/src/proxmox/latestTasks';
import { fetchNodeGuests } from '@/src/proxmox/nodeGuests';
import { confirmationKey } from '@/src/proxmox/queryKeys';
import { fetchResources } from '@/src/proxmox/resources';
import { fetchVotes } from '@/src/proxmox/votes';

const orNull = (request) => request.catch(() => null);

/** The guests as their node lists them, with the HA state that only the cluster's list has. */
function withPresentGuests(resources, present) {
  const listed = new Map(resources.guests.map((guest) => [guest.vmid, guest]));
  const all = present.map((guest) => ({ ...listed.get(guest.vmid), ...guest }));
  return {
    ...resources,
    guests: all.filter(({ template }) => !template),
    templates: all.filter(({ template }) => template),
  };
}

async function fetchSnapshot(client, node, forOutage) {
  const guests = fetchNodeGuests(client, node);
  const [listed, present, cluster, tasks, votes] = await Promise.all([
    fetchResources(client),
    // A node that is too ill to list its guests must still be possible to reboot.
    forOutage ? orNull(guests) : guests,
    orNull(fetchClusterStatus(client)),
    forOutage ? orNull(fetchLatestTasks(client, { node })) : null,
    forOutage ? orNull(fetchVotes(client)) : null,
  ]);
  return {
    resources: present ? withPresentGuests(listed, present) : listed,
    tasks: tasks && tasks.filter((task) => isRunning(task) && !isConsole(task)),
    cluster,
    votes,
  };
}

/**
 * What a node action's confirmation shows. It is read once for each `opening` and never refreshed,
 * so the plan that the user reads is the one that is sent. What could not be read is null.
 */
export const useNodeSnapshot = (node, { opening, forOutage }) =>
  useServerQuery({
    key: confirmationKey(useId() + opening),
    read: (client) => fetchSnapshot(client, node, forOutage),
    staleTime: 'static',
  });
