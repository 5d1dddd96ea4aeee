import multipart from '@fastify/multipart';
import {
  idSchema,
  importBatchSchema,
  importConfirmationSchema,
  importPreviewSchema,
  importResultSchema,
  MAX_IMPORT_BYTES,
} from '@rotorbook/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { Routes } from '../../http/routes';
import { confirmImport, listImports, undoImport } from './batches.service';
import { readParseRequest } from './parseRequest';
import { previewFiles } from './preview.service';

const IMPORT_RATE = {
  name: 'imports',
  points: 600,
  seconds: 600,
  message: 'That is a lot of imports.',
};

// As JSON, the longest import's field names weigh about as much as the largest file.
const MAX_CONFIRM_BYTES = MAX_IMPORT_BYTES * 2.5;

export const importsRoutes: Routes = async (app, { context }) => {
  await app.register(multipart);
  const onRequest = async (request: FastifyRequest) =>
    context.limiter.take(IMPORT_RATE, request.user.id);

  app.post(
    '/imports/parse',
    {
      onRequest,
      schema: {
        summary: 'Preview the flights in PDF, CSV, TSV or xlsx files, saving none',
        description:
          'Multipart fields: `file`, once for each file; optionally `crewMember`, once for each spelling of the aviator’s name; optionally `choices`, the JSON that docs/import.md describes.',
        consumes: ['multipart/form-data'],
        response: { 200: importPreviewSchema },
      },
    },
    async (request, reply: FastifyReply) => {
      const preview = await previewFiles(context, request.user, await readParseRequest(request));
      await reply.type('application/json').send(preview);
    },
  );

  app.post(
    '/imports/confirm',
    {
      onRequest,
      bodyLimit: MAX_CONFIRM_BYTES,
      schema: {
        summary: 'Save previewed flights, all or none, and only once',
        body: importConfirmationSchema,
        response: { 200: importResultSchema },
      },
    },
    (request) => confirmImport(context, request.user.id, request.body),
  );

  app.get(
    '/imports',
    {
      schema: {
        summary: 'List your latest imports, newest first',
        response: { 200: z.object({ batches: z.array(importBatchSchema) }) },
      },
    },
    (request) => listImports(context, request.user.id),
  );

  app.post(
    '/imports/:id/undo',
    {
      schema: {
        summary: 'Delete the flights that one import brought',
        params: z.object({ id: idSchema() }),
        response: { 200: z.object({ removed: z.int() }) },
      },
    },
    (request) => undoImport(context, request.user.id, request.params.id),
  );
};
