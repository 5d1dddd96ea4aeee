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
    async ({ user }) => {
      // A request waits first for its body to be read, and then for a job process.
      const [upload, job] = [app.placeAmongUploads(user.id), context.workers.placeOf(user.id)];
      return job.state === 'none' && upload.state === 'waiting' ? upload : job;
    },
  );
};
