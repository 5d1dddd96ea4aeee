import compress from '@fastify/compress';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import type { ServerContext } from './context';
import { guardRoutes } from './http/access';
import { sendError, sendNotFound } from './http/errors';
import { protectResponses } from './http/headers';
import { readJsonBodies } from './http/jsonBodies';
import { loggingOptions } from './http/logging';
import { describeRoutes } from './http/openApi';
import { makeAccountsTakeTurns } from './http/turns';
import { accountRoutes } from './modules/account/account.routes';
import { billingRoutes } from './modules/billing/billing.routes';
import { exportRoutes } from './modules/export/export.routes';
import { healthRoutes } from './modules/health/health.routes';
import { importsRoutes } from './modules/imports/imports.routes';
import { queueRoutes } from './modules/queue/queue.routes';
import { remindersRoutes } from './modules/reminders/reminders.routes';
import { reportsRoutes } from './modules/reports/reports.routes';
import { syncRoutes } from './modules/sync/sync.routes';
import { unitsRoutes } from './modules/units/units.routes';
import { webRoutes } from './modules/web/web.routes';

const MAX_BODY_BYTES = 64 * 1024;
const UPLOAD_DEADLINE_MS = 5 * 60_000;
/** Longer than a request can wait and run. It ends a client that has stopped reading its answer. */
const SILENT_CONNECTION_MS = 6 * 60_000;

/** Routes load at `ready()` or `listen()`. */
export function createServer(context: ServerContext): FastifyInstance {
  const { config } = context;
  const app = Fastify({
    ...loggingOptions(config),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: UPLOAD_DEADLINE_MS,
    connectionTimeout: SILENT_CONNECTION_MS,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(sendNotFound);

  protectResponses(app, config);
  app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    // At a low level a page of flights is packed in less time than handing it to a thread takes.
    zlibOptions: { level: 3 },
    syncThreshold: 1024 * 1024,
  });
  guardRoutes(app, context);
  makeAccountsTakeTurns(app);
  readJsonBodies(app, context);
  describeRoutes(app);

  app.register(healthRoutes, { context });
  app.register(accountRoutes, { context });
  app.register(syncRoutes, { context });
  app.register(billingRoutes, { context });
  app.register(importsRoutes, { context });
  app.register(reportsRoutes, { context });
  app.register(exportRoutes, { context });
  app.register(queueRoutes, { context });
  app.register(remindersRoutes, { context });
  app.register(unitsRoutes, { context });
  app.register(webRoutes, { context });
  return app;
}
