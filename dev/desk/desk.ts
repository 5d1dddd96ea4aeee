import { randomBytes } from 'node:crypto';

import formBody from '@fastify/formbody';
import { sendPage } from '@rotorbook/server/http/page';
import Fastify from 'fastify';

import { startStack, type StackOptions } from '../stack';
import { createLedger, signedEvent } from '../store/ledger';
import { storeApi } from '../store/storeApi';
import { addStorePages } from '../store/storePages';
import { addDeskPages } from './deskPages';

export type StackWithDesk = Awaited<ReturnType<typeof startStackWithDesk>>;

/** The real server, connected to the dev desk: the caught mail and the local store. */
export async function startStackWithDesk({
  deskPort = 0,
  ...options
}: StackOptions & { deskPort?: number } = {}) {
  const apiKey = randomBytes(16).toString('hex');
  const secret = `whsec_${randomBytes(24).toString('base64')}`;
  const ledger = createLedger((subscription): Promise<Response> =>
    fetch(`${stack.url}/billing/events`, signedEvent(secret, subscription)),
  );
  const store = { ...ledger, secret, down: false };

  const desk = Fastify({ forceCloseConnections: true });
  desk.register(formBody);
  desk.register(storeApi, { prefix: '/store', ledger, apiKey, isDown: () => store.down });
  addStorePages(desk, ledger);
  addDeskPages(desk, () => stack.inbox.mails);
  desk.get('/legal', (_request, reply) =>
    sendPage(reply, 'Terms and privacy', '<p>An operator sets TERMS_URL and PRIVACY_URL.</p>'),
  );
  const deskUrl = await desk.listen({ host: '127.0.0.1', port: deskPort });

  const settings = {
    STORE_URL: `${deskUrl}/store`,
    STORE_API_KEY: apiKey,
    STORE_WEBHOOK_SECRET: secret,
    TERMS_URL: `${deskUrl}/legal`,
    PRIVACY_URL: `${deskUrl}/legal`,
    ...options.settings,
  };
  const stack = await startStack({ ...options, settings }).catch(async (error: unknown) => {
    await desk.close();
    throw error;
  });

  return { ...stack, deskUrl, store, stop: () => stack.stop().then(() => desk.close()) };
}
