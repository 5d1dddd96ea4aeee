import { sendPage } from '@rotorbook/server/http/page';
import type { FastifyInstance } from 'fastify';
import { html } from 'ghtml';

import { TEST_LOGINS } from '../sample/logins';
import type { Inbox } from './inbox';

const MAILS_SHOWN = 20;

export function addDeskPages(app: FastifyInstance, mails: () => Inbox['mails']): void {
  app.get('/inbox.json', mails);

  app.get('/', (_request, reply) => {
    const caught = mails()
      .slice(0, MAILS_SHOWN)
      .map(
        ({ to, subject, text }) =>
          html`<section>
            <h2>${subject}</h2>
            <p>To ${to}</p>
            <pre>${text}</pre>
          </section>`,
      );
    const logins = TEST_LOGINS.map(({ email, about }) => html`<p><b>${email}</b>: ${about}</p>`);
    return sendPage(
      reply,
      'Rotorbook dev desk',
      html`<p>Mail that the server sent, newest first. <a href="/">Check for more</a></p>
        !${caught}
        <section>
          <h2>Test logins</h2>
          !${logins}
        </section>`,
    );
  });
}
