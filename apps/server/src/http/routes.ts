import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { ServerContext } from '../context';
import type { User } from '../modules/account/account.types';

/** Who may call a route. Without a word from the route it is `subscriber`. */
export type RouteAccess = 'public' | 'session' | 'subscriber';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: RouteAccess;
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
