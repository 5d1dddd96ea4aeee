import type { PullReply, PushReply, PushRequest } from '@rotorbook/domain';

import type { Transport } from '../transport';

export function syncCalls({ json }: Transport) {
  return {
    pull: (query: { since?: string | null; timeZone?: string; limit?: number }) =>
      json<PullReply>('GET', '/sync', { query }),
    push: (request: PushRequest) => json<PushReply>('POST', '/sync', { body: request }),
  };
}
