import {
  idSchema,
  invitationListSchema,
  invitationReportSchema,
  invitationSchema,
  labelChangeSchema,
  unitMemberSchema,
} from '@rotorbook/domain';
import { z } from 'zod';

import { NO_CONTENT, type Routes } from '../../http/routes';
import { inviteList, inviteOne } from './invitations.service';
import {
  changeLabels,
  makeManager,
  membersOf,
  removeMember,
  withdrawInvitation,
} from './members.service';
import { callOf, CHOSEN_BODY_BYTES, unitParams } from './unitCall';

const memberParams = unitParams.extend({ memberId: idSchema() });

/** What a manager does about other people's membership. */
export const membersRoutes: Routes = async (app, { context }) => {
  app.get(
    '/units/:id/members',
    {
      schema: {
        summary: 'List a unit’s members and open invitations',
        params: unitParams,
        response: { 200: z.object({ members: z.array(unitMemberSchema) }) },
      },
    },
    async (request) => ({ members: await membersOf(context, callOf(request)) }),
  );

  app.post(
    '/units/:id/invitations',
    {
      schema: {
        summary: 'Invite one address, or send its invitation again',
        description: 'The answer is the same whether or not the address has an account.',
        params: unitParams,
        body: invitationSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await inviteOne(context, callOf(request), request.body);
      return reply.status(204).send();
    },
  );

  app.post(
    '/units/:id/invitation-lists',
    {
      schema: {
        summary: 'Invite every address in a pasted list',
        description: 'Each address that cannot be invited is named, and the rest still go.',
        params: unitParams,
        body: invitationListSchema,
        response: { 200: invitationReportSchema },
      },
    },
    (request) => inviteList(context, callOf(request), request.body),
  );

  app.post(
    '/units/:id/members/:memberId/promote',
    {
      schema: {
        summary: 'Make a member a manager as well',
        params: memberParams,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await makeManager(context, callOf(request), request.params.memberId);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/units/:id/members/:memberId',
    {
      schema: {
        summary: 'Remove a member or withdraw an invitation',
        description: '`allRoles` also ends the other role of someone who flies and manages.',
        params: memberParams,
        querystring: z.object({ allRoles: z.stringbool().optional() }),
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await removeMember(context, callOf(request), { ...request.params, ...request.query });
      return reply.status(204).send();
    },
  );

  app.delete(
    '/units/:id/invitations/:memberId',
    {
      schema: {
        summary: 'Withdraw an invitation, unless it has been accepted',
        params: memberParams,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await withdrawInvitation(context, callOf(request), request.params.memberId);
      return reply.status(204).send();
    },
  );

  app.post(
    '/units/:id/labels',
    {
      bodyLimit: CHOSEN_BODY_BYTES,
      schema: {
        summary: 'Add labels to aviators, or take them off',
        description: 'A company, FAC or readiness level replaces the one that an aviator had.',
        params: unitParams,
        body: labelChangeSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await changeLabels(context, callOf(request), request.body);
      return reply.status(204).send();
    },
  );
};
