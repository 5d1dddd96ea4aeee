import type { FastifyInstance } from 'fastify';

/** Many clients name a content type on every call. With no body to go with it, Fastify would refuse. */
export function allowEmptyBodies(app: FastifyInstance): void {
  app.addHook('onRequest', async ({ headers }) => {
    const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
    if (!hasBody) delete headers['content-type'];
  });
}
