import { pushRequestSchema } from '@rotorbook/domain';
import { z } from 'zod';

import { asStored, type Routes } from '../../http/routes';
import { refuseOldApp } from './appVersion';
import { pull } from './pull.service';
import { push } from './push.service';
import { pullQuerySchema, pullReplySchema, pushReplySchema } from './sync.schemas';

/** Room for a full push in which every flight has the longest notes, in any script. */
const MAX_PUSH_BYTES = 8 * 1024 * 1024;

export const syncRoutes: Routes = async (app, { context }) => {
  app.addHook('onRequest', async (request) => refuseOldApp(request, context.config.minAppVersion));

  app.get(
    '/sync',
    {
      schema: {
        summary: 'Pull the records that changed since a cursor',
        querystring: pullQuerySchema,
        response: { 200: pullReplySchema },
      },
      serializerCompiler: asStored,
    },
    ({ user, query }) => pull(context, user, query),
  );

  app.post(
    '/sync',
    {
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        summary: 'Push queued edits and deletes',
        description:
          'Each change gets its own answer, in order. Its record holds `id`, `updatedAt` and the fields that change.',
        body: z.compile(pushRequestSchema),
        response: { 200: pushReplySchema },
      },
      serializerCompiler: asStored,
    },
    ({ user, sessionId, body }) => push(context, { id: sessionId, user }, body),
  );
};
