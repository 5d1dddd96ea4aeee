import {
  aviatorDetailSchema,
  idSchema,
  rosterQuerySchema,
  rosterSchema,
  unitHoursQuerySchema,
  unitHoursSchema,
  unitsOverviewSchema,
} from '@rotorbook/domain';

import type { Routes } from '../../../http/routes';
import { callOf, unitParams } from '../unitCall';
import { hoursOf } from './hours.service';
import { overviewOf } from './overview.service';
import { aviatorOf, rosterOf } from './roster.service';

export const rosterRoutes: Routes = async (app, { context }) => {
  app.get(
    '/units/overview',
    {
      schema: {
        summary: 'Compare the readiness and hours of every unit that you manage',
        querystring: rosterQuerySchema,
        response: { 200: unitsOverviewSchema },
      },
    },
    ({ user, query }) => overviewOf(context, user, query.on),
  );

  app.get(
    '/units/:id/roster',
    {
      schema: {
        summary: 'Read the status of a unit’s aviators',
        description:
          '`on` judges a later day, with no more flying before it. A past day is refused.',
        params: unitParams,
        querystring: rosterQuerySchema,
        response: { 200: rosterSchema },
      },
    },
    (request) => rosterOf(context, callOf(request), request.query.on),
  );

  app.get(
    '/units/:id/aviators/:userId',
    {
      schema: {
        summary: 'Read one aviator’s requirements, progress and career totals',
        params: unitParams.extend({ userId: idSchema('This is not the address of an aviator.') }),
        querystring: rosterQuerySchema,
        response: { 200: aviatorDetailSchema },
      },
    },
    (request) => aviatorOf(context, callOf(request), request.params.userId, request.query.on),
  );

  app.get(
    '/units/:id/hours',
    {
      schema: {
        summary: 'Read a unit’s monthly hours by aircraft and by aviator',
        params: unitParams,
        querystring: unitHoursQuerySchema,
        response: { 200: unitHoursSchema },
      },
    },
    (request) => hoursOf(context, callOf(request), request.query),
  );
};
