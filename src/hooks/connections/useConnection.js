import { createContext, useContext } from 'react';
import { selectConnection, useConnections } from '@/src/stores/connections';

/** The id of the connection that the screens below belong to. */
export const ConnectionScope = createContext(null);

export const useConnectionId = () => useContext(ConnectionScope);

export const useConnection = () => useConnections(selectConnection(useConnectionId()));
