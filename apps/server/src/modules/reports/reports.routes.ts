import {
  flightRecordsSchema,
  idSchema,
  reportLinkSchema,
  reportRequestSchema,
} from '@rotorbook/domain';
import { z } from 'zod';

import { asStored, type Routes } from '../../http/routes';
import { createReport, readFlightRecords, readReport } from './reports.service';

export const reportsRoutes: Routes = async (app, { context }) => {
  app.post(
    '/reports',
    {
      schema: {
        summary: 'Build a summary, career or readiness PDF',
        body: reportRequestSchema,
        response: { 200: reportLinkSchema },
      },
    },
    (request) => createReport(context, request.user, request.body),
  );

  app.get(
    '/reports/:id',
    {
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

  app.get(
    '/export',
    {
      config: { access: 'session' },
      schema: {
        summary: 'Read every flight with its aircraft and tags, with or without a subscription',
        response: { 200: flightRecordsSchema },
      },
      serializerCompiler: asStored,
    },
    (request) => readFlightRecords(context, request.user),
  );
};
