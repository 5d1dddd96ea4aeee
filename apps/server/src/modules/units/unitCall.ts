import { type Day, idSchema } from '@rotorbook/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { callerOf } from '../../http/heavyRoutes';
import type { User } from '../account/account.types';

/** Who is asking, and about which unit. */
export type UnitCall = { user: User; unitId: string };

/** Room for the id of every aviator in a full unit. */
export const CHOSEN_BODY_BYTES = 128 * 1024;

export const unitParams = z.object({ id: idSchema('This is not the address of a unit.') });

export const aviatorParams = unitParams.extend({
  userId: idSchema('This is not the address of an aviator.'),
});

export function callOf({ user, params }: { user: User; params: { id: string } }): UnitCall {
  return { user, unitId: params.id };
}

/** A route with no unit in its path looks at all the units that the user manages. */
export function viewOf(request: FastifyRequest, reply: FastifyReply, on?: Day) {
  const { id } = unitParams.partial().parse({ ...Object(request.params) });
  return { user: request.user, unitId: id, on, caller: callerOf(request, reply) };
}
