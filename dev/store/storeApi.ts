import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { Ledger } from './ledger';
import { localPlans } from './plans';

const fieldsOf = (request: FastifyRequest) => z.record(z.string(), z.string()).parse(request.body);

const emailOf = (request: FastifyRequest) => fieldsOf(request).email ?? '';

const pageFor = (page: string) => (request: FastifyRequest) => ({
  url: `http://${request.host}/${page}?${new URLSearchParams(fieldsOf(request))}`,
});

type StoreApiOptions = { ledger: Ledger; apiKey: string; isDown: () => boolean };

/** The store's side of the contract in docs/billing.md. */
export async function storeApi(
  app: FastifyInstance,
  { ledger, apiKey, isDown }: StoreApiOptions,
): Promise<void> {
  app.addHook('onRequest', async (request, reply) => {
    if (isDown()) return reply.code(503).send();
    if (request.headers.authorization !== `Bearer ${apiKey}`) return reply.code(401).send();
  });
  app.addHook('onSend', async () => void (await ledger.faults.beforeAnswer()));

  app.post('/plans', (request) => ({ plans: localPlans(fieldsOf(request).locale ?? '') }));
  app.post('/checkout', pageFor('checkout'));
  app.post('/manage', pageFor('manage'));
  app.post('/subscription', (request) => ({ subscription: ledger.lookUp(emailOf(request)) }));
  app.post('/stop-renewal', async (request, reply) => {
    if (ledger.faults.cannotStopRenewal) return reply.code(404).send();
    const email = emailOf(request);
    if (ledger.find(email)) await ledger.change(email, { willRenew: false });
    return { subscription: ledger.find(email) };
  });
}
