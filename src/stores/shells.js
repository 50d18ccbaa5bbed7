import { create } from 'zustand';

/** The open tabs: `{ id, connectionId, target, nodes }` and the state from console/terminal/shell.js. */
export const useShells = create(() => ({ shells: [], activeId: null, visible: false }));

export const isLive = ({ status }) => !['ended', 'failed', 'detached'].includes(status);

export const showShell = (id) => useShells.setState({ activeId: id });
