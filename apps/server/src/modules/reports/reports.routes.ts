import { idSchema, reportLinkSchema, reportRequestSchema } from '@rotorbook/domain';
import { z } from 'zod';

import { callerOf } from '../../http/heavyRoutes';
import type { Routes } from '../../http/routes';
import { createReport, readReport } from './reports.service';

export const reportsRoutes: Routes = async (app, { context }) => {
  app.post(
    '/reports',
    {
      config: { bulky: true },
      schema: {
        summary: 'Build a summary, career, readiness, FAA or logbook PDF',
        body: reportRequestSchema,
        response: { 200: reportLinkSchema },
      },
    },
    (request, reply) => createReport(context, request.user, request.body, callerOf(request, reply)),
  );

  app.get(
    '/reports/:id',
    {
      config: { bulky: true },
      schema: {
        summary: 'Download one of your own PDFs, within an hour of building it',
        params: z.object({ id: idSchema() }),
        produces: ['application/pdf'],
      },
    },
    async (request, reply) => {
      const { filename, content } = await readReport(context, request.user, request.params.id);
      return reply
        .type('application/pdf')
        .header('content-disposition', `attachment; filename="${filename}"`)
        .send(content);
    },
  );
};
