import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

import type { Config } from '../config/config';

const PREFLIGHT_CACHE_SECONDS = 2 * 60 * 60;

function contentPolicy({ crashReportOrigin }: Config) {
  return {
    defaultSrc: ["'none'"],
    scriptSrc: ["'self'"],
    // react-native-web writes its style sheet into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:'],
    fontSrc: ["'self'"],
    connectSrc: ["'self'", ...(crashReportOrigin ? [crashReportOrigin] : [])],
    manifestSrc: ["'self'"],
    workerSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  };
}

/** Tells browsers what our pages may load, which other origins may call us, and what not to keep. */
export function protectResponses(app: FastifyInstance, config: Config): void {
  app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: contentPolicy(config) },
    xFrameOptions: { action: 'deny' },
  });
  app.register(cors, {
    origin: [config.publicUrl, ...config.allowedOrigins],
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
}
