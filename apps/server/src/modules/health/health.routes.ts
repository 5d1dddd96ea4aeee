import { z } from 'zod';

import type { Routes } from '../../http/routes';
import { requireDatabase } from './health.service';

const HEALTHY = { status: 'ok' } as const;
const response = { 200: z.object({ status: z.literal('ok') }) };

const check = (summary: string) =>
  ({ config: { access: 'public' }, logLevel: 'warn', schema: { summary, response } }) as const;

export const healthRoutes: Routes = async (app, { context }) => {
  app.get('/health/live', check('Check that the process is up'), async () => HEALTHY);

  for (const path of ['/health', '/health/ready']) {
    app.get(path, check('Check that the server can reach its database'), async () => {
      await requireDatabase(context);
      return HEALTHY;
    });
  }
};
