import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { html } from 'ghtml';
import { z } from 'zod';
import { sendPage } from '../../http/page';

type Mailing = {
  /** The token follows it. */
  path: string;
  /** In the plural, to start a sentence: `E-mail reminders`. */
  name: string;
  /** What stops, and what does not. */
  effect: string;
  /** Where it is turned on and off. */
  setting: { name: string; path: string };
  /** False when the token is nobody's. */
  unsubscribe: (token: string) => Promise<boolean>;
};

const params = z.object({ token: z.string().regex(/^[\w-]*$/) });

/** The link at the foot of a recurring mail, which works without signing in. */
export const unsubscribeRoutes: FastifyPluginAsyncZod<Mailing> = async (
  app,
  { path, name, effect, setting, unsubscribe },
) => {
  const mails = name.toLowerCase();
  // A mail program posts a form of one kind or another, and nothing in it matters.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

  app.get(
    `${path}/:token`,
    {
      config: { access: 'public' },
      schema: {
        summary: `Show the page that stops ${mails}`,
        description: 'It changes nothing, since mail scanners open links too.',
        params,
        produces: ['text/html'],
      },
    },
    (_request, reply) =>
      sendPage(
        reply,
        `Stop ${mails}?`,
        html`<form method="post">
          <p>${effect}</p>
          <button>Unsubscribe</button>
        </form>`,
      ),
  );

  app.post(
    `${path}/:token`,
    {
      config: { access: 'public' },
      schema: { summary: `Stop ${mails} in one click`, params, produces: ['text/html'] },
    },
    async (request, reply) => {
      const [status, title, advice] = (await unsubscribe(request.params.token))
        ? [200, `${name} are off`, `You can turn them on again in ${setting.name}.`]
        : [404, 'This link does not work', `You can turn ${mails} off in ${setting.name}.`];
      return sendPage(
        reply.status(status),
        title,
        html`<section>
          <p>${advice}</p>
          <a href="${setting.path}">Open Rotorbook</a>
        </section>`,
      );
    },
  );
};
