import { create } from 'zustand';

/** By connection id, since launch: 'ok', or the kind of error that the last contact met. */
export const useConnectionStatuses = create(() => ({}));

export function setConnectionStatus(connectionId, status) {
  if (useConnectionStatuses.getState()[connectionId] !== status)
    useConnectionStatuses.setState({ [connectionId]: status });
}

export const forgetConnectionStatus = (connectionId) =>
  useConnectionStatuses.setState(({ [connectionId]: status, ...others }) => others, true);
