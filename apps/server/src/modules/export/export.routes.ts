import { exportedLogbookSchema } from '@rotorbook/domain';
import type { FastifyReply } from 'fastify';

import { callerOf } from '../../http/heavyRoutes';
import type { Routes } from '../../http/routes';
import { exportLogbook } from './export.service';

export const exportRoutes: Routes = async (app, { context }) => {
  app.get(
    '/export',
    {
      config: { access: 'session', bulky: true },
      schema: {
        summary: 'Read your whole logbook, with or without a subscription',
        response: { 200: exportedLogbookSchema },
      },
    },
    async (request, reply: FastifyReply) => {
      const logbook = await exportLogbook(context, callerOf(request, reply));
      await reply.type('application/json; charset=utf-8').send(logbook);
    },
  );
};
