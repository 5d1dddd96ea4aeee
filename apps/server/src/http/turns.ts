import type { QueuePlace } from '@rotorbook/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { createFairQueue } from '../fairQueue';
import { callerOf, whenOver } from './heavyRoutes';

declare module 'fastify' {
  interface FastifyInstance {
    placeAmongUploads: (userId: string) => QueuePlace;
  }
}

const MEGABYTE = 2 ** 20;
const BULKY_BODY_BYTES = MEGABYTE;

function bodyBytesOf({ headers, routeOptions: { bodyLimit } }: FastifyRequest): number {
  const stated = 'transfer-encoding' in headers ? Infinity : Number(headers['content-length'] ?? 0);
  return Math.min(stated, bodyLimit);
}

const isBulky = (request: FastifyRequest) =>
  request.routeOptions.config.bulky || bodyBytesOf(request) > BULKY_BODY_BYTES;

/** Keeps one account from filling the memory, the event loop or the database's connections. */
export function makeAccountsTakeTurns(app: FastifyInstance): void {
  const bulky = createFairQueue({ capacity: 200 * MEGABYTE, perAccount: 2 });
  const ordinary = createFairQueue({ perAccount: 3 });
  app.decorate('placeAmongUploads', bulky.placeOf);

  // From before its body is read until its answer has left, since both take memory.
  app.addHook('onRequest', async (request, reply) => {
    if (!request.user || !isBulky(request)) return;
    whenOver(reply, await bulky.takeTurn(callerOf(request, reply), bodyBytesOf(request)));
  });

  // Only while it is being handled, so that a weak signal holds no turn.
  app.addHook('onRoute', (route) => {
    if (route.config?.access === 'public') return;
    const { handler } = route;
    route.handler = async function (request, reply) {
      const endTurn = isBulky(request)
        ? null
        : await ordinary.takeTurn({ userId: request.user.id });
      try {
        return await handler.call(this, request, reply);
      } finally {
        endTurn?.();
      }
    };
  });
}
