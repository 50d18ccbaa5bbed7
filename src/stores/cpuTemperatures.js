import { create } from 'zustand';

/**
 * What was read from nodes' sensors through a shell, by connection id and then node, in memory only:
 * the last `celsius` and its `readAt`, whether it is `reading` now, and the last try's `error`.
 */
export const useCpuTemperatures = create(() => ({}));

export const selectCpuTemperature = (connectionId, node) => (all) => all[connectionId]?.[node];

export const patchCpuTemperature = (connectionId, node, change) =>
  useCpuTemperatures.setState((all) => ({
    [connectionId]: { ...all[connectionId], [node]: { ...all[connectionId]?.[node], ...change } },
  }));

export const forgetCpuTemperatures = (connectionId) =>
  useCpuTemperatures.setState(({ [connectionId]: readings, ...others }) => others, true);
