import {
  aviatorDetailSchema,
  boardQuerySchema,
  boardSchema,
  briefQuerySchema,
  planQuerySchema,
  rosterItemsQuerySchema,
  rosterQuerySchema,
  rosterSchema,
  unitHoursQuerySchema,
  unitHoursSchema,
  unitPlanSchema,
  unitsOverviewSchema,
} from '@rotorbook/domain';
import { asStored, type Routes } from '../../../http/routes';
import { briefOf } from '../brief/brief.service';
import { aviatorParams, callOf, unitParams, viewOf } from '../unitCall';
import { hoursOf } from './hours.service';
import { overviewOf } from './overview.service';
import { aviatorOf, boardOf, planOf, rosterOf } from './roster.service';

/** These can wait for logbooks to be judged, and checking their answers would double their time. */
const JUDGED = { config: { bulky: true }, serializerCompiler: asStored };

const SCOPES = [
  { path: '/units/:id', whose: 'a unit', params: { params: unitParams } },
  { path: '/units', whose: 'all your units', params: {} },
];

export const rosterRoutes: Routes = async (app, { context }) => {
  app.get(
    '/units/overview',
    {
      ...JUDGED,
      schema: {
        summary: 'Compare the readiness and hours of every unit that you manage',
        querystring: rosterQuerySchema,
        response: { 200: unitsOverviewSchema },
      },
    },
    (request, reply) => overviewOf(context, viewOf(request, reply, request.query.on)),
  );

  app.get(
    '/units/:id/roster',
    {
      ...JUDGED,
      schema: {
        summary: 'Read the status of a unit’s aviators',
        description:
          '`on` judges a later day, with no more flying before it. A past day is refused.',
        params: unitParams,
        querystring: rosterItemsQuerySchema,
        response: { 200: rosterSchema },
      },
    },
    (request, reply) =>
      rosterOf(context, viewOf(request, reply, request.query.on), request.query.tasks),
  );

  app.get(
    '/units/:id/aviators/:userId',
    {
      ...JUDGED,
      schema: {
        summary: 'Read one aviator’s requirements, progress and career totals',
        params: aviatorParams,
        querystring: rosterQuerySchema,
        response: { 200: aviatorDetailSchema },
      },
    },
    (request, reply) =>
      aviatorOf(context, viewOf(request, reply, request.query.on), request.params.userId),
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

  for (const { path, whose, params } of SCOPES) {
    app.get(
      `${path}/board`,
      {
        ...JUDGED,
        schema: {
          summary: `Read the board of ${whose}: aviators down, requirements across`,
          ...params,
          querystring: boardQuerySchema,
          response: { 200: boardSchema },
        },
      },
      (request, reply) =>
        boardOf(context, viewOf(request, reply, request.query.on), request.query.columns),
    );

    app.get(
      `${path}/plan`,
      {
        ...JUDGED,
        schema: {
          summary: `Read what each aviator of ${whose} must fly through a day`,
          ...params,
          querystring: planQuerySchema,
          response: { 200: unitPlanSchema },
        },
      },
      (request, reply) => planOf(context, viewOf(request, reply, request.query.through)),
    );

    app.get(
      `${path}/brief`,
      {
        config: JUDGED.config,
        schema: {
          summary: `Download the commander’s brief of ${whose}`,
          ...params,
          querystring: briefQuerySchema,
          produces: ['application/pdf'],
        },
      },
      async (request, reply) => {
        const pdf = await briefOf(context, viewOf(request, reply, request.query.on), request.query);
        return reply
          .type('application/pdf')
          .header('content-disposition', 'attachment; filename="rotorbook-brief.pdf"')
          .send(Buffer.from(pdf));
      },
    );
  }
};
