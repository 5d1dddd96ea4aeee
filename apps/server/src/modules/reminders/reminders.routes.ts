import { html } from 'ghtml';
import { z } from 'zod';

import { sendPage } from '../../http/page';
import type { Routes } from '../../http/routes';
import { choose, readChoice, unsubscribe } from './reminders.service';

const UNSUBSCRIBE = '/mail-reminders/unsubscribe/:token';
const params = z.object({ token: z.string().regex(/^[\w-]*$/) });
const choiceSchema = z.object({ enabled: z.boolean() });

const unsubscribeRoutes: Routes = async (app, { context }) => {
  // A mail program posts a form of one kind or another, and nothing in it matters.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

  app.get(
    UNSUBSCRIBE,
    {
      config: { access: 'public' },
      schema: {
        summary: 'Show the page that a reminder’s link opens',
        description: 'It changes nothing, since mail scanners open links too.',
        params,
        produces: ['text/html'],
      },
    },
    (_request, reply) =>
      sendPage(
        reply,
        'Stop e-mail reminders?',
        html`<form method="post">
          <p>
            Rotorbook will no longer write when an item turns amber or reaches its last day.
            Notifications on your phone stay as they are.
          </p>
          <button>Unsubscribe</button>
        </form>`,
      ),
  );

  app.post(
    UNSUBSCRIBE,
    {
      config: { access: 'public' },
      schema: { summary: 'Stop e-mail reminders in one click', params, produces: ['text/html'] },
    },
    async (request, reply) => {
      const [status, title, advice] = (await unsubscribe(context, request.params.token))
        ? [200, 'E-mail reminders are off', 'You can turn them on again in Profile.']
        : [404, 'This link does not work', 'You can turn e-mail reminders off in Profile.'];
      return sendPage(
        reply.status(status),
        title,
        html`<section>
          <p>${advice}</p>
          <a href="/app/profile">Open Rotorbook</a>
        </section>`,
      );
    },
  );
};

export const remindersRoutes: Routes = async (app, { context }) => {
  app.register(unsubscribeRoutes, { context });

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
