import { z } from 'zod';

import type { Routes } from '../../http/routes';
import { requireDatabase } from './health.service';

const HEALTHY = { status: 'ok' } as const;
const response = { 200: z.object({ status: z.literal('ok') }) };

export const healthRoutes: Routes = async (app, { context }) => {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      logLevel: 'warn',
      schema: { summary: 'Check that the server is reachable', response },
    },
    async () => HEALTHY,
  );

  app.get(
    '/health/ready',
    {
      config: { access: 'public' },
      logLevel: 'warn',
      schema: { summary: 'Check that the server can reach its database', response },
    },
    async () => {
      await requireDatabase(context);
      return HEALTHY;
    },
  );
};
