import { create } from 'zustand';

/** By connection id, in memory only: the address in use while that is not the connection's own. */
export const useFallbacks = create(() => ({}));

export const getFallback = (connectionId) => useFallbacks.getState()[connectionId];

export const setAddressInUse = (connectionId, address) =>
  useFallbacks.setState({ [connectionId]: address.isFallback ? address : undefined });

export const returnToOwnAddress = (connectionId) =>
  useFallbacks.setState({ [connectionId]: undefined });
