import { create } from 'zustand';

/**
 * The result of each Start all and Stop all sent from here, by connection id and then task id: `{
 * action, total, unchanged }`. `unchanged` is null until the guests have been checked.
 */
export const useBulkPowerChecks = create(() => ({}));

export const noteBulkPowerCheck = (connectionId, upid, check) =>
  useBulkPowerChecks.setState((all) => ({
    [connectionId]: { ...all[connectionId], [upid]: check },
  }));

export const forgetBulkPowerChecks = (connectionId) =>
  useBulkPowerChecks.setState(({ [connectionId]: checks, ...others }) => others, true);
