import { createShell } from '@/src/console/terminal/shell';
import { cachedData } from '@/src/proxmox/queryClient';
import { resourcesKey } from '@/src/proxmox/queryKeys';
import { useResumableShells } from '@/src/stores/resumableShells';
import { addTab, isLive, removeTab, showShell, updateTab, useShells } from '@/src/stores/shells';
import { pageBridge } from './pageBridge';
import { shellServices } from './shellServices';

/** The running state machine of each open tab. */
const registry = new Map();
let lastId = 0;

const tabsOf = (wanted) =>
  useShells.getState().shells.filter(({ connectionId }) => connectionId === wanted);

/** Sends a tab's shell one of its state machine's events. */
export const tellShell = (id, type, facts) => registry.get(id)?.send(type, facts);

/** As the Dashboard last saw them. Tabs keep a copy, since the cache drops what no screen shows. */
export const knownNodes = (connectionId) =>
  cachedData(connectionId, resourcesKey())?.nodes ?? tabsOf(connectionId).pop()?.nodes;

/**
 * `target` is `{ node }`, or a guest's `{ node, type, vmid, name, serial }`.
 * `start` may have the `resumeId` of a running shell, or text to `insert` at the first prompt.
 */
export function addShell(connectionId, target, start) {
  const id = (lastId += 1);
  const shell = createShell({
    start: { ...start, guest: Boolean(target.vmid) },
    app: { ...shellServices(connectionId, target), closeTab: () => closeShell(id) },
    output: (items) => pageBridge.write(id, items),
    onChange(view) {
      updateTab(id, view);
      pageBridge.setLive(id, { live: view.status === 'connected', paused: Boolean(view.lostKeys) });
    },
  });
  registry.set(id, shell);
  pageBridge.add(id, shell.send);
  addTab({ id, connectionId, target, nodes: knownNodes(connectionId), status: 'connecting' });
  shell.send('connect');
}

export function resumeShell({ id, connectionId, node }) {
  const tab = tabsOf(connectionId).find(({ resumeId }) => resumeId === id);
  if (tab) returnTo(tab);
  else addShell(connectionId, { node }, { resumeId: id });
}

function returnTo(tab) {
  if (!isLive(tab)) tellShell(tab.id, 'connect');
  showShell(tab.id);
}

const consoleOf = ({ node, type, vmid, serial }) => (vmid ? `${type} ${vmid} ${serial}` : node);

/**
 * Goes to the target's tab or to the shell left running on it, or else opens a new one.
 * Text to `insert` always gets a new shell, where it is certain that nothing is running.
 */
export function openShell(connectionId, target, { insert } = {}) {
  const same = tabsOf(connectionId).filter((tab) => consoleOf(tab.target) === consoleOf(target));
  const usable = same.filter(({ status }) => status !== 'ending');
  const tab = usable.findLast(isLive) ?? usable.findLast(({ resumeId }) => target.vmid || resumeId);
  const leftRunning = useResumableShells
    .getState()
    .running.filter(({ id }) => !same.some(({ resumeId }) => resumeId === id))
    .findLast((each) => each.connectionId === connectionId && each.node === consoleOf(target));

  if (tab && !insert) return returnTo(tab);
  if (leftRunning && !insert) resumeShell(leftRunning);
  else addShell(connectionId, target, { insert });
  const neverOpened = same.filter((each) => !isLive(each) && !each.everConnected && !each.resumeId);
  return neverOpened.forEach(({ id }) => closeShell(id));
}

/** A resumable shell goes on running on its node. */
export function closeShell(id) {
  if (!registry.has(id)) return;
  tellShell(id, 'close');
  registry.delete(id);
  pageBridge.remove(id);
  removeTab(id);
}

/** Ends the shell and closes its tab if nothing runs in it. Resolves to whether it did. */
export async function endIfIdle(id) {
  const idle = await registry.get(id).isIdle();
  if (idle) tellShell(id, 'end');
  return idle;
}

export const closeShellsOf = (connectionId) =>
  tabsOf(connectionId).forEach(({ id }) => closeShell(id));

/** After the phone slept or changed network. */
export const checkShells = () => registry.forEach((shell) => shell.send('check'));

const tellShellsOf = (type) => (connectionId) =>
  tabsOf(connectionId).forEach(({ id }) => tellShell(id, type));

/** A resumable shell that was stopped by an expired sign-in goes on once there is a new one. */
export const resumeFailedShells = tellShellsOf('signedIn');

/** The connection now uses another node's address, and the old one's links are likely dead. */
export const relinkShellsOf = tellShellsOf('moved');
