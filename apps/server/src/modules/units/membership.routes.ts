import {
  acceptRequestSchema,
  leaveRequestSchema,
  membershipSchema,
  successorSchema,
} from '@rotorbook/domain';
import { z } from 'zod';

import { NO_CONTENT, type Routes } from '../../http/routes';
import { successorsOf } from './members.service';
import {
  acceptInvitation,
  declineInvitation,
  leaveUnit,
  membershipsOf,
} from './membership.service';
import { callOf, unitParams } from './unitCall';

/** What people do about their own membership. Leaving never needs a subscription. */
export const membershipRoutes: Routes = async (app, { context }) => {
  app.get(
    '/units',
    {
      config: { access: 'session' },
      schema: {
        summary: 'List your memberships and invitations',
        response: { 200: z.object({ memberships: z.array(membershipSchema) }) },
      },
    },
    async ({ user }) => ({ memberships: await membershipsOf(context, user) }),
  );

  app.post(
    '/units/:id/accept',
    {
      schema: {
        summary: 'Accept an invitation',
        params: unitParams,
        body: acceptRequestSchema.nullish(),
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await acceptInvitation(context, callOf(request), request.body?.role);
      return reply.status(204).send();
    },
  );

  app.post(
    '/units/:id/decline',
    {
      config: { access: 'session' },
      schema: {
        summary: 'Decline an invitation, unless it has been accepted',
        params: unitParams,
        body: acceptRequestSchema.nullish(),
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await declineInvitation(context, callOf(request), request.body?.role);
      return reply.status(204).send();
    },
  );

  app.post(
    '/units/:id/leave',
    {
      config: { access: 'session' },
      schema: {
        summary: 'Leave a unit or decline its invitation',
        description: 'The last manager of a unit that has members must name a successor.',
        params: unitParams,
        body: leaveRequestSchema.nullish(),
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await leaveUnit(context, callOf(request), request.body ?? {});
      return reply.status(204).send();
    },
  );

  app.get(
    '/units/:id/successors',
    {
      config: { access: 'session' },
      schema: {
        summary: 'List the members whom a manager can hand the unit to',
        params: unitParams,
        response: { 200: z.object({ successors: z.array(successorSchema) }) },
      },
    },
    async (request) => ({ successors: await successorsOf(context, callOf(request)) }),
  );
};
