import { onlineManager } from '@tanstack/react-query';
import { locateGuest, openConsoleLink } from '@/src/actions/console/consoleLink';
import { addressInUse } from '@/src/actions/server/clientFor';
import { createPageBridge } from '@/src/console/terminal/pageBridge';
import { createShell } from '@/src/console/terminal/shell';
import { cachedData } from '@/src/proxmox/queryClient';
import { resourcesKey } from '@/src/proxmox/queryKeys';
import { serverAnswers } from '@/src/proxmox/serverAnswers';
import { openTermproxy } from '@/src/proxmox/termproxy';
import {
  beginResumable,
  forgetResumable,
  saveResumableChoice,
  useResumableShells,
} from '@/src/stores/resumableShells';
import { isLive, showShell, useShells } from '@/src/stores/shells';

export const pageBridge = createPageBridge();

const openShells = () => useShells.getState().shells;
const eachShell = (action) => openShells().forEach(({ id }) => action(pageBridge.shell(id)));
let lastId = 0;

/** As the Dashboard last saw them. Tabs keep a copy, since the cache drops what no screen shows. */
export const knownNodes = (connectionId) =>
  cachedData(connectionId, resourcesKey())?.nodes ??
  openShells().findLast((shell) => shell.connectionId === connectionId)?.nodes;

/** A guest may have moved or stopped since its tab opened, so each later link looks for it first. */
function linkOpener(connectionId, target) {
  let links = 0;
  return async (getSize) => {
    links += 1;
    const place = target.vmid && links > 1 ? await locateGuest(connectionId, target) : target;
    return openConsoleLink(connectionId, place, (client) => openTermproxy(client, place, getSize));
  };
}

/** `target` is `{ node }`, or a guest's `{ node, type, vmid, name, serial }`. */
export function addShell(connectionId, target, resumeId = null) {
  const id = (lastId += 1);
  const onChange = (change) =>
    useShells.setState(({ shells }) => ({
      shells: shells.map((each) => (each.id === id ? { ...each, ...change } : each)),
    }));
  const parts = {
    node: target.node,
    resumeId,
    onChange,
    openLink: linkOpener(connectionId, target),
    probe: async () => onlineManager.isOnline() && serverAnswers(addressInUse(connectionId)),
    resumables: {
      wanted: () => !target.vmid && useResumableShells.getState().choices[connectionId] === true,
      begin: () => beginResumable(connectionId, target.node),
      forget: forgetResumable,
    },
  };

  pageBridge.add(id, (output) => createShell({ ...parts, output }), onChange);
  const nodes = knownNodes(connectionId);
  useShells.setState({
    shells: [...openShells(), { id, connectionId, target, nodes, resumeId, status: 'connecting' }],
    activeId: id,
  });
  pageBridge.shell(id).connect();
}

export function resumeShell({ id, connectionId, node }) {
  if (!openShells().some(({ resumeId }) => resumeId === id)) addShell(connectionId, { node }, id);
}

const consoleOf = ({ node, type, vmid, serial }) => (vmid ? `${type} ${vmid} ${serial}` : node);

/**
 * Goes to the target's live tab, or opens one in place of any that never connected.
 * A guest has only one console, so its tab is reconnected.
 */
export function openShell(connectionId, target) {
  const same = openShells().filter(
    (shell) => shell.connectionId === connectionId && consoleOf(shell.target) === consoleOf(target),
  );
  const live = same.filter(isLive).pop();
  if (live) return showShell(live.id);
  if (target.vmid && same.length > 0) {
    pageBridge.shell(same[0].id).connect();
    return showShell(same[0].id);
  }
  addShell(connectionId, target);
  return same.filter(({ everConnected }) => !everConnected).forEach(({ id }) => closeShell(id));
}

/** A resumable shell goes on running on its node. */
export function closeShell(id) {
  const index = openShells().findIndex((each) => each.id === id);
  if (index < 0) return;
  pageBridge.shell(id).close();
  pageBridge.remove(id);
  useShells.setState(({ shells: before, activeId }) => {
    const shells = before.filter((each) => each.id !== id);
    return {
      shells,
      activeId: activeId === id ? (shells[Math.max(0, index - 1)]?.id ?? null) : activeId,
    };
  });
}

export const closeShellsOf = (wanted) =>
  openShells().forEach(({ id, connectionId }) => connectionId === wanted && closeShell(id));

/** After the phone slept or changed network. */
export const checkShells = () => eachShell((shell) => shell.check());

export async function chooseResumable(connectionId, wanted) {
  await saveResumableChoice(connectionId, wanted);
  eachShell((shell) => shell.reviewResumable());
}

/** A resumable shell that was stopped by a lapsed sign-in goes on once there is a new one. */
export const resumeFailedShells = (wanted) =>
  openShells()
    .filter(
      ({ connectionId, status, resumeId }) =>
        connectionId === wanted && status === 'failed' && resumeId,
    )
    .forEach(({ id }) => pageBridge.shell(id).connect());
