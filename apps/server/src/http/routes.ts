import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { ServerContext } from '../context';
import type { User } from '../modules/account/account.types';

/** Who may call a route. Without a word from the route it is `subscriber`. */
export type RouteAccess = 'public' | 'session' | 'subscriber';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: RouteAccess;
    /** Its body or its answer is large, or it waits for a heavy job. See `turns`. */
    bulky?: boolean;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    user: User;
    sessionId: string;
  }
}

export type Routes = FastifyPluginAsyncZod<{ context: ServerContext }>;

/** The response of a route that answers with nothing. */
export const NO_CONTENT = { 204: z.undefined().describe('Done') };

/**
 * Sends records unchecked, since they were checked on their way in. Checking again would be slow, and
 * would lock a pilot out of the whole logbook on the day that a rule became stricter than one flight.
 */
export const asStored = () => (reply: unknown) => JSON.stringify(reply);
