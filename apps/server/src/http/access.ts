import { hasAccess } from '@rotorbook/domain';
import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../context';
import { resumeSession } from '../modules/account/session.service';
import { entitlementOf } from '../modules/billing/entitlement.service';
import { Refusal } from '../refusal';

/** Every route needs a session and access unless it says otherwise. No body is read before this. */
export function guardRoutes(app: FastifyInstance, context: ServerContext): void {
  app.decorateRequest('user');
  app.decorateRequest('sessionId', '');

  app.addHook('onRequest', async (request) => {
    const { access = 'subscriber' } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = await resumeSession(context, token);
    request.user = session.user;
    request.sessionId = session.id;
    if (access === 'session') return;

    if (!hasAccess(await entitlementOf(context, session.user), context.now())) {
      throw new Refusal(402, 'no_access', 'This needs an active subscription.');
    }
  });
}
