import { queuePlaceSchema } from '@rotorbook/domain';

import type { Routes } from '../../http/routes';

export const queueRoutes: Routes = async (app, { context }) => {
  app.get(
    '/queue',
    {
      config: { access: 'session' },
      logLevel: 'warn',
      schema: {
        summary: 'See how far your import, report or export has come',
        description: 'A process knows only its own queue, so among several `none` says nothing.',
        response: { 200: queuePlaceSchema },
      },
    },
    async (request) => context.workers.placeOf(request.user.id),
  );
};
