import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { locateGuest, openConsoleLink } from '@/src/actions/console/consoleLink';
import { clusterAnswers } from '@/src/actions/failover/route';
import { cachedData } from '@/src/proxmox/queryClient';
import { clusterStatusKey } from '@/src/proxmox/queryKeys';
import { openTermproxy } from '@/src/proxmox/termproxy';
import {
  forgetResumable,
  noteCommand,
  rememberResumable,
  selectResumable,
  useResumableShells,
} from '@/src/stores/resumableShells';
import { forgetLinuxLogin, readLinuxLogin } from './linuxLogins';

/** What one shell needs from the server and from the phone's storage. */
export function shellServices(connectionId, target) {
  const { node, vmid } = target;
  let links = 0;
  return {
    async openLink(getSize) {
      links += 1;
      // A guest may have moved or stopped since its tab opened.
      const place = vmid && links > 1 ? await locateGuest(connectionId, target) : target;
      return openConsoleLink(connectionId, place, (client) =>
        openTermproxy(client, place, getSize),
      );
    },
    probe: async () => onlineManager.isOnline() && clusterAnswers(connectionId),
    randomToken: () => randomUUID().replaceAll('-', '').slice(-16),
    wantsResumable: () => !vmid && selectResumable(connectionId)(useResumableShells.getState()),
    isOtherNode: () => (cachedData(connectionId, clusterStatusKey())?.localNode || node) !== node,
    readLogin: () => (vmid ? undefined : readLinuxLogin(connectionId, node)),
    forgetLogin: () => forgetLinuxLogin(connectionId, node).catch(() => {}),
    rememberShell: (id) => rememberResumable({ id, connectionId, node }),
    forgetShell: forgetResumable,
    noteCommand,
  };
}
