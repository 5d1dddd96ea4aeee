import type { CallFailure } from '@rotorbook/client';

import { APP_VERSION } from '@/services/appVersion';
import type { Connection, Services } from '@/services/services';

import { currentToken } from './sessionStore';

/**
 * Gives the way to get the present session's connection. Each session has its own, which stops
 * for good when it ends, so that no work begun for one account can make a call as another.
 */
export function connectEachSession(
  services: Services,
  onFailure: (failure: CallFailure, connection: Connection) => void,
): () => Connection {
  let current: { token: string | null; life: AbortController; connection: Connection } | undefined;

  return () => {
    const token = currentToken();
    if (current?.token === token) return current.connection;
    current?.life.abort();
    const life = new AbortController();
    const connection: Connection = services.connect({
      appVersion: APP_VERSION,
      getToken: () => token,
      getSessionSignal: () => life.signal,
      onFailure: (failure) => onFailure(failure, connection),
    });
    current = { token, life, connection };
    return connection;
  };
}
