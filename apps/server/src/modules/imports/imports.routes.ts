import { Readable } from 'node:stream';
import { gunzipSync } from 'node:zlib';

import multipart from '@fastify/multipart';
import {
  comparisonSchema,
  differencesReportSchema,
  idSchema,
  importBatchSchema,
  importConfirmationSchema,
  importPreviewSchema,
  importResultSchema,
  MAX_IMPORT_BYTES,
} from '@rotorbook/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { bytesOf, callerOf, leaveJsonUnparsed } from '../../http/heavyRoutes';
import type { Routes } from '../../http/routes';
import { listImports } from './batches.service';
import type { ImportTask } from './imports.types';
import { holdsTooManyValues, tooManyRows } from './json';
import { readParseRequest } from './parseRequest';

const IMPORT_RATE = {
  name: 'imports',
  points: 600,
  seconds: 600,
  message: 'That is a lot of imports.',
};

// As JSON, the longest import's field names weigh more than the largest file.
const MAX_CONFIRM_BYTES = MAX_IMPORT_BYTES * 2.5;
/** Little enough to count on the event loop, and enough to turn nonsense away before it is copied to a job. */
const COUNTED_BYTES = 3 * 2 ** 20;

const UPLOAD =
  'Multipart fields: `file`, once for each file; optionally `crewMember`, once for each spelling of the aviator’s name; optionally `choices`, the JSON that docs/api.md describes.';

function* unpacked(parts: readonly Uint8Array[]): Generator<Buffer> {
  for (const part of parts) yield gunzipSync(part);
}

export const importsRoutes: Routes = async (app, { context }) => {
  await app.register(multipart);
  const heavy = {
    config: { bulky: true },
    onRequest: async (request: FastifyRequest) =>
      context.limiter.take(IMPORT_RATE, request.user.id),
  };

  async function answer(request: FastifyRequest, reply: FastifyReply, task: ImportTask) {
    const parts = await context.workers.run(
      'imports',
      { ...task, user: request.user },
      callerOf(request, reply),
    );
    const type = task.task === 'report' ? 'application/pdf' : 'application/json';
    const body = unpacked(parts);
    await reply
      .type(type)
      .send(
        parts.length > 1 ? Readable.from(body, { objectMode: false }) : Buffer.concat([...body]),
      );
  }

  app.post(
    '/imports/parse',
    {
      ...heavy,
      bodyLimit: MAX_IMPORT_BYTES,
      schema: {
        summary: 'Preview the flights in PDF, CSV, TSV, xlsx or Rotorbook JSON files, saving none',
        description: UPLOAD,
        consumes: ['multipart/form-data'],
        response: { 200: importPreviewSchema },
      },
    },
    async (request, reply) =>
      answer(request, reply, { task: 'parse', request: await readParseRequest(request) }),
  );

  app.post(
    '/imports/compare',
    {
      ...heavy,
      bodyLimit: MAX_IMPORT_BYTES,
      schema: {
        summary: 'List where the logbook’s military flights and the files’ differ, saving nothing',
        description: `${UPLOAD} The days \`from\` and \`to\` widen the comparison beyond the files’ own dates.`,
        consumes: ['multipart/form-data'],
        response: { 200: comparisonSchema },
      },
    },
    async (request, reply) =>
      answer(request, reply, { task: 'compare', request: await readParseRequest(request) }),
  );

  await app.register(async (unparsed) => {
    leaveJsonUnparsed(unparsed);

    unparsed.post(
      '/imports/compare/report',
      {
        ...heavy,
        bodyLimit: MAX_IMPORT_BYTES,
        schema: {
          summary: 'Draw a comparison’s differences as a PDF for flight operations',
          body: differencesReportSchema,
          produces: ['application/pdf'],
        },
      },
      (request, reply) => answer(request, reply, { task: 'report', body: bytesOf(request) }),
    );

    unparsed.post(
      '/imports/confirm',
      {
        ...heavy,
        bodyLimit: MAX_CONFIRM_BYTES,
        schema: {
          summary: 'Save previewed flights, all or none, and only once',
          body: importConfirmationSchema,
          response: { 200: importResultSchema },
        },
      },
      (request, reply) => {
        const body = bytesOf(request);
        if (body.length > COUNTED_BYTES && holdsTooManyValues(body.subarray(0, COUNTED_BYTES)))
          throw tooManyRows();
        return answer(request, reply, { task: 'confirm', body });
      },
    );
  });

  app.get(
    '/imports',
    {
      schema: {
        summary: 'List your latest imports, newest first',
        response: { 200: z.object({ batches: z.array(importBatchSchema) }) },
      },
    },
    async (request) => ({ batches: await listImports(context, request.user.id) }),
  );

  app.post(
    '/imports/:id/undo',
    {
      config: { bulky: true },
      schema: {
        summary: 'Delete the flights that one import brought, and what else it made that is unused',
        params: z.object({ id: idSchema() }),
        response: { 200: z.object({ removed: z.int() }) },
      },
    },
    (request, reply) => answer(request, reply, { task: 'undo', batchId: request.params.id }),
  );
};
