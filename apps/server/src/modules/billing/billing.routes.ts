import {
  accessReportSchema,
  checkoutRequestSchema,
  hostedPageSchema,
  legalLinksSchema,
  manageRequestSchema,
  planListSchema,
  plansQuerySchema,
} from '@rotorbook/domain';
import type { FastifyRequest } from 'fastify';

import type { Routes } from '../../http/routes';
import { restorePurchase, startCheckout, startManaging } from './billing.service';
import { storeEventRoutes } from './events.routes';

const STORE_CALLS = {
  name: 'store-calls',
  points: 30,
  seconds: 60,
  message: 'Too many requests to the store.',
};

export const billingRoutes: Routes = async (app, { context }) => {
  const { termsUrl, privacyUrl } = context.config;
  const reachesStore = {
    config: { access: 'session' as const },
    preHandler: (request: FastifyRequest) => context.limiter.take(STORE_CALLS, request.user.id),
  };

  app.get(
    '/billing/plans',
    {
      ...reachesStore,
      schema: {
        summary: 'List the plans with local prices',
        description: 'The list is empty when no store is connected.',
        querystring: plansQuerySchema,
        response: { 200: planListSchema },
      },
    },
    async ({ query }) => context.store?.plans(query.locale) ?? { plans: [] },
  );

  app.get(
    '/billing/legal-links',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Find the operator’s terms and privacy pages',
        response: { 200: legalLinksSchema },
      },
    },
    async () => ({ termsUrl, privacyUrl }),
  );

  app.post(
    '/billing/checkout',
    {
      ...reachesStore,
      schema: {
        summary: 'Start a checkout',
        body: checkoutRequestSchema,
        response: { 200: hostedPageSchema },
      },
    },
    ({ user, body }) => startCheckout(context, user, body),
  );

  app.post(
    '/billing/manage',
    {
      ...reachesStore,
      schema: {
        summary: 'Find the page that manages the subscription',
        body: manageRequestSchema,
        response: { 200: hostedPageSchema },
      },
    },
    ({ user, body }) => startManaging(context, user, body.returnUrl),
  );

  app.post(
    '/billing/restore',
    {
      ...reachesStore,
      schema: {
        summary: 'Read the entitlement afresh from the store',
        response: { 200: accessReportSchema },
      },
    },
    ({ user }) => restorePurchase(context, user),
  );

  app.register(storeEventRoutes, { context });
};
