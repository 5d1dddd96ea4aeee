import { z } from 'zod';

import type { Routes } from '../../http/routes';
import { unsubscribeRoutes } from '../unsubscribe/unsubscribe.routes';
import { choose, readChoice, unsubscribe } from './reminders.service';

const choiceSchema = z.object({ enabled: z.boolean() });

export const remindersRoutes: Routes = async (app, { context }) => {
  app.register(unsubscribeRoutes, {
    path: '/mail-reminders/unsubscribe',
    name: 'E-mail reminders',
    effect:
      'Rotorbook will no longer write when an item turns amber or reaches its last day. Notifications on your phone stay as they are.',
    setting: { name: 'Profile', path: '/app/profile' },
    unsubscribe: (token) => unsubscribe(context, token),
  });

  app.get(
    '/mail-reminders',
    {
      config: { access: 'session' },
      schema: {
        summary: 'See whether you get reminders by e-mail',
        description: '`enabled` is null until you have chosen, and nothing is sent.',
        response: { 200: z.object({ enabled: z.boolean().nullable() }) },
      },
    },
    async (request) => ({ enabled: await readChoice(context, request.user) }),
  );

  app.patch(
    '/mail-reminders',
    {
      config: { access: 'session' },
      schema: {
        summary: 'Turn e-mail reminders on or off',
        body: choiceSchema,
        response: { 200: choiceSchema },
      },
    },
    async ({ user, body }) => {
      await choose(context, user, body.enabled);
      return body;
    },
  );
};
