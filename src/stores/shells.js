import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { watchForeground } from '@/src/device/connectivity';
import { serverAnswers } from '@/src/proxmox/serverAnswers';
import { openTermproxy } from '@/src/proxmox/termproxy';
import { createDisplay } from '@/src/terminal/display';
import { createShell } from '@/src/terminal/shell';
import { getConnection, onServerLeft } from './connections';
import { openConsoleLink } from './consoleLink';
import {
  beginResumable,
  forgetResumable,
  forgetResumablesOf,
  useResumableShells,
} from './resumableShells';
import { useSessions } from './sessions';

export const display = createDisplay();

/** The open tabs: `{ id, connectionId, target }` and the state that terminal/shell.js describes. */
export const useShells = create(() => ({ shells: [], activeId: null, visible: false }));

export const isLive = ({ status }) => !['ended', 'failed', 'detached'].includes(status);

const openShells = () => useShells.getState().shells;
const eachShell = (action) => openShells().forEach(({ id }) => action(display.shell(id)));
let lastId = 0;

export const showShell = (id) => useShells.setState({ activeId: id });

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
    openLink: (getSize) =>
      openConsoleLink(connectionId, target, (client) => openTermproxy(client, target, getSize)),
    probe: async () => onlineManager.isOnline() && serverAnswers(getConnection(connectionId)),
    resumables: {
      wanted: () => !target.vmid && useResumableShells.getState().choices[connectionId] === true,
      begin: () => beginResumable(connectionId, target.node),
      forget: forgetResumable,
    },
  };

  display.add(id, (output) => createShell({ ...parts, output }), onChange);
  useShells.setState({
    shells: [...openShells(), { id, connectionId, target, resumeId, status: 'connecting' }],
    activeId: id,
  });
  display.shell(id).connect();
}

export function resumeShell({ id, connectionId, node }) {
  if (!openShells().some(({ resumeId }) => resumeId === id)) addShell(connectionId, { node }, id);
}

/** Goes to the target's live tab, or opens one in place of any that never connected. */
export function openShell(connectionId, target) {
  const same = openShells().filter(
    (shell) =>
      shell.connectionId === connectionId &&
      shell.target.node === target.node &&
      shell.target.vmid === target.vmid,
  );
  const live = same.filter(isLive).pop();
  if (live) return showShell(live.id);
  addShell(connectionId, target);
  return same.filter(({ blank }) => blank === undefined).forEach(({ id }) => closeShell(id));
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

// A session that merely lapses leaves its shells open. Signing out must not.
useSessions.subscribe(({ endings }) =>
  Object.keys(endings).forEach((id) => endings[id]?.signedOut && closeShellsOf(id)),
);
