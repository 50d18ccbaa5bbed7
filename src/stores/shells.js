import { create } from 'zustand';

/** The open tabs: `{ id, connectionId, target, nodes }` and the view of their state machine. */
export const useShells = create(() => ({ shells: [], activeId: null, visible: false }));

export const isLive = ({ status }) => !['ended', 'failed', 'detached'].includes(status);

export const showShell = (id) => useShells.setState({ activeId: id });

export const addTab = (tab) =>
  useShells.setState(({ shells }) => ({ shells: [...shells, tab], activeId: tab.id }));

export const updateTab = (id, change) =>
  useShells.setState(({ shells }) => ({
    shells: shells.map((each) => (each.id === id ? { ...each, ...change } : each)),
  }));

export const removeTab = (id) =>
  useShells.setState(({ shells: before, activeId }) => {
    const shells = before.filter((each) => each.id !== id);
    const neighbour = shells[Math.max(0, before.findIndex((each) => each.id === id) - 1)];
    return { shells, activeId: activeId === id ? (neighbour?.id ?? null) : activeId };
  });
