import { newUnitSchema, unitFieldsSchema } from '@rotorbook/domain';
import { z } from 'zod';

import { NO_CONTENT, type Routes } from '../../http/routes';
import { chasingRoutes } from './chasing/chasing.routes';
import { membersRoutes } from './members.routes';
import { membershipRoutes } from './membership.routes';
import { rosterRoutes } from './roster/roster.routes';
import { setsRoutes } from './sets/sets.routes';
import { callOf, unitParams } from './unitCall';
import { createUnit, dissolveUnit, renameUnit } from './units.service';

export const unitsRoutes: Routes = async (app, { context }) => {
  app.register(membershipRoutes, { context });
  app.register(membersRoutes, { context });
  app.register(rosterRoutes, { context });
  app.register(setsRoutes, { context });
  app.register(chasingRoutes, { context });

  app.post(
    '/units',
    {
      schema: {
        summary: 'Create a unit, with you as its manager',
        body: newUnitSchema,
        response: { 200: z.object({ id: z.string() }) },
      },
    },
    ({ user, body }) => createUnit(context, user, body),
  );

  app.patch(
    '/units/:id',
    {
      schema: {
        summary: 'Rename a unit',
        params: unitParams,
        body: unitFieldsSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await renameUnit(context, callOf(request), request.body);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/units/:id',
    {
      // This is one of a last manager's two ways to leave.
      config: { access: 'session' },
      schema: { summary: 'Dissolve a unit', params: unitParams, response: NO_CONTENT },
    },
    async (request, reply) => {
      await dissolveUnit(context, callOf(request));
      return reply.status(204).send();
    },
  );
};
