import { createContext, useContext } from 'react';

import type { Connection } from '@/services/services';

export const ConnectionContext = createContext<Connection | null>(null);

function useConnection(): Connection {
  const connection = useContext(ConnectionContext);
  if (!connection) throw new Error('The app must be started inside a ServicesProvider');
  return connection;
}

export const useApi = () => useConnection().api;

export const useBilling = () => useConnection().billing;
