import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import manifest from '../../package.json' with { type: 'json' };
import type { RouteAccess } from './routes';

const ACCESS_NOTES: Record<RouteAccess, string> = {
  public: 'Needs no session.',
  session: 'Needs a session, but no subscription.',
  subscriber: 'Needs a session and a subscription.',
};

const REFUSAL = {
  $id: 'Refusal',
  description: 'A refusal or a failure. The message is fit to show.',
  type: 'object',
  properties: { code: { type: 'string' }, message: { type: 'string' } },
  required: ['code', 'message'],
};

/** Lets `app.swagger()` describe the routes that are registered after this. */
export function describeRoutes(app: FastifyInstance): void {
  app.addSchema(REFUSAL);
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Rotorbook API', version: manifest.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: ({ $id }) => String($id) },
    transform(route) {
      const { schema, url } = jsonSchemaTransform(route);
      const access = route.route.config?.access ?? 'subscriber';
      return {
        url,
        schema: {
          ...schema,
          tags: url.split('/').slice(1, 2),
          description: [schema.description, ACCESS_NOTES[access]].filter(Boolean).join(' '),
          security: access === 'public' ? [] : [{ session: [] }],
          response: Object.assign({}, schema.response, { default: { $ref: 'Refusal#' } }),
        },
      };
    },
  });
}
