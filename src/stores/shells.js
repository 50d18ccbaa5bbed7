import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { watchForeground } from '@/src/device/connectivity';
import { loginOf } from '@/src/domain/connection';
import { serverAnswers } from '@/src/proxmox/serverAnswers';
import { openTermproxy } from '@/src/proxmox/termproxy';
import { createDisplay } from '@/src/terminal/display';
import { createShell } from '@/src/terminal/shell';
import { getConnection, onServerLeft, useConnections } from './connections';
import { locateGuest, openConsoleLink } from './consoleLink';
import { queryClient } from './queryClient';
import {
  beginResumable,
  forgetResumable,
  forgetResumablesOf,
  useResumableShells,
} from './resumableShells';
import { useSessions } from './sessions';

export const display = createDisplay();

/** The open tabs: `{ id, connectionId, target, nodes }` and the state from terminal/shell.js. */
export const useShells = create(() => ({ shells: [], activeId: null, visible: false }));

export const isLive = ({ status }) => !['ended', 'failed', 'detached'].includes(status);

const openShells = () => useShells.getState().shells;
const eachShell = (action) => openShells().forEach(({ id }) => action(display.shell(id)));
let lastId = 0;

export const showShell = (id) => useShells.setState({ activeId: id });

/** As the Dashboard last saw them. Tabs keep a copy, since the cache drops what no screen shows. */
export const knownNodes = (connectionId) =>
  queryClient.getQueryData([connectionId, 'resources'])?.nodes ??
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
    probe: async () => onlineManager.isOnline() && serverAnswers(getConnection(connectionId)),
    resumables: {
      wanted: () => !target.vmid && useResumableShells.getState().choices[connectionId] === true,
      begin: () => beginResumable(connectionId, target.node),
      forget: forgetResumable,
    },
  };

  display.add(id, (output) => createShell({ ...parts, output }), onChange);
  const nodes = knownNodes(connectionId);
  useShells.setState({
    shells: [...openShells(), { id, connectionId, target, nodes, resumeId, status: 'connecting' }],
    activeId: id,
  });
  display.shell(id).connect();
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
    display.shell(same[0].id).connect();
    return showShell(same[0].id);
  }
  addShell(connectionId, target);
  return same.filter(({ everConnected }) => !everConnected).forEach(({ id }) => closeShell(id));
}

/** A resumable shell goes on running on its node. */
export function closeShell(id) {
  const index = openShells().findIndex((each) => each.id === id);
  if (index < 0) return;
  display.shell(id).close();
  display.remove(id);
  useShells.setState(({ shells: before, activeId }) => {
    const shells = before.filter((each) => each.id !== id);
    return {
      shells,
      activeId: activeId === id ? (shells[Math.max(0, index - 1)]?.id ?? null) : activeId,
    };
  });
}

const closeShellsOf = (wanted) =>
  openShells().forEach(({ id, connectionId }) => connectionId === wanted && closeShell(id));

onlineManager.subscribe(() => eachShell((shell) => shell.check()));
watchForeground((inFront) => inFront && eachShell((shell) => shell.check()));

useResumableShells.subscribe(
  ({ choices }, before) =>
    choices !== before.choices && eachShell((shell) => shell.reviewResumable()),
);

onServerLeft((connectionId) => {
  closeShellsOf(connectionId);
  // A new address may lead to the same cluster, where they still run.
  if (!getConnection(connectionId)) forgetResumablesOf(connectionId);
});

// One user's shell must not stay open under another's name.
useConnections.subscribe((_, before) =>
  before.connections.forEach((old) => {
    if (loginOf(getConnection(old.id) ?? old) !== loginOf(old)) closeShellsOf(old.id);
  }),
);

// A session that merely lapses leaves its shells open. Signing out must not.
useSessions.subscribe(({ endings }) =>
  Object.keys(endings).forEach((id) => endings[id]?.signedOut && closeShellsOf(id)),
);

// A resumable shell that was stopped by a lapsed sign-in goes on once there is a new one.
useSessions.subscribe(({ sessions }, before) =>
  openShells()
    .filter(({ connectionId }) => sessions[connectionId] && !before.sessions[connectionId])
    .filter(({ status, resumeId }) => status === 'failed' && resumeId)
    .forEach(({ id }) => display.shell(id).connect()),
);
