import { z } from 'zod';

import { NO_CONTENT, type Routes } from '../../http/routes';
import { takeStoreEvent } from './billing.service';

const header = z.string('The event is not signed.');

const signatureHeaders = z.object({
  'webhook-id': header,
  'webhook-timestamp': header,
  'webhook-signature': header,
});

export const storeEventRoutes: Routes = async (app, { context }) => {
  // The signature covers the bytes as sent, so this route alone leaves its body unparsed.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.post(
    '/billing/events',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Take a signed event from the store',
        headers: signatureHeaders,
        response: NO_CONTENT,
      },
    },
    async ({ body, headers }, reply) => {
      await takeStoreEvent(context, body as Buffer, signatureHeaders.parse(headers));
      return reply.status(204).send();
    },
  );
};
