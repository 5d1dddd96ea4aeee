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
import type { FastifyReply } from 'fastify';
import { callerOf } from '../../../http/heavyRoutes';
import type { Routes } from '../../../http/routes';
import { DOWNLOAD_LIMIT } from '../../reports/reports.service';
import { aviatorParams, callOf, unitParams, viewOf } from '../unitCall';
import { readView } from './views.service';

const SCOPES = [
  { path: '/units/:id', whose: 'a unit', params: { params: unitParams } },
  { path: '/units', whose: 'all your units', params: {} },
];

async function sendJson(reply: FastifyReply, json: Promise<Uint8Array>): Promise<void> {
  await reply.type('application/json; charset=utf-8').send(await json);
}

export const rosterRoutes: Routes = async (app, { context }) => {
  app.get(
    '/units/overview',
    {
      config: { bulky: true },
      schema: {
        summary: 'Compare the readiness and hours of every unit that you manage',
        querystring: rosterQuerySchema,
        response: { 200: unitsOverviewSchema },
      },
    },
    (request, reply) =>
      sendJson(reply, readView(context, 'overview', viewOf(request, reply, request.query.on))),
  );

  app.get(
    '/units/:id/roster',
    {
      config: { bulky: true },
      schema: {
        summary: 'Read the status of a unit’s aviators',
        description:
          '`on` judges a later day, with no more flying before it. A past day is refused.',
        params: unitParams,
        querystring: rosterItemsQuerySchema,
        response: { 200: rosterSchema },
      },
    },
    (request, reply) => {
      const { on, tasks } = request.query;
      return sendJson(reply, readView(context, 'roster', viewOf(request, reply, on), tasks));
    },
  );

  app.get(
    '/units/:id/aviators/:userId',
    {
      config: { bulky: true },
      schema: {
        summary: 'Read one aviator’s requirements, progress and career totals',
        params: aviatorParams,
        querystring: rosterQuerySchema,
        response: { 200: aviatorDetailSchema },
      },
    },
    (request, reply) => {
      const view = viewOf(request, reply, request.query.on);
      return sendJson(reply, readView(context, 'aviator', view, request.params.userId));
    },
  );

  app.get(
    '/units/:id/hours',
    {
      config: { bulky: true },
      schema: {
        summary: 'Read a unit’s monthly hours by aircraft and by aviator',
        params: unitParams,
        querystring: unitHoursQuerySchema,
        response: { 200: unitHoursSchema },
      },
    },
    (request, reply) => {
      const call = { ...callOf(request), caller: callerOf(request, reply) };
      return sendJson(reply, readView(context, 'hours', call, request.query));
    },
  );

  for (const { path, whose, params } of SCOPES) {
    app.get(
      `${path}/board`,
      {
        config: { bulky: true },
        schema: {
          summary: `Read the board of ${whose}: aviators down, requirements across`,
          ...params,
          querystring: boardQuerySchema,
          response: { 200: boardSchema },
        },
      },
      (request, reply) => {
        const { on, columns } = request.query;
        return sendJson(reply, readView(context, 'board', viewOf(request, reply, on), columns));
      },
    );

    app.get(
      `${path}/plan`,
      {
        config: { bulky: true },
        schema: {
          summary: `Read what each aviator of ${whose} must fly through a day`,
          ...params,
          querystring: planQuerySchema,
          response: { 200: unitPlanSchema },
        },
      },
      (request, reply) =>
        sendJson(reply, readView(context, 'plan', viewOf(request, reply, request.query.through))),
    );

    app.get(
      `${path}/brief`,
      {
        config: { bulky: true },
        schema: {
          summary: `Download the commander’s brief of ${whose}`,
          ...params,
          querystring: briefQuerySchema,
          produces: ['application/pdf'],
        },
      },
      async (request, reply) => {
        const { user, query } = request;
        await context.limiter.take(DOWNLOAD_LIMIT, user.id);
        const pdf = await readView(context, 'brief', viewOf(request, reply, query.on), query);
        return reply
          .type('application/pdf')
          .header('content-disposition', 'attachment; filename="rotorbook-brief.pdf"')
          .send(Buffer.from(pdf));
      },
    );
  }
};
