import { rm, writeFile } from 'node:fs/promises';

import { createApi } from '@rotorbook/client';
import { bundleServer, startBuiltServer } from '@rotorbook/dev/builtServer';
import { startInbox } from '@rotorbook/dev/desk/inbox';
import { inProject } from '@rotorbook/dev/project';
import { createScratchDatabase } from '@rotorbook/dev/scratchDatabase';
import { generate } from 'selfsigned';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

// A bundle of its own, since another test may be writing the usual one.
const folder = inProject('apps/server/dist/smtp-test');
const certificateFile = `${folder}/certificate.pem`;
const PASSWORD = 'pä$$ word"1';

let database, certificate;
beforeAll(async () => {
  [database, certificate] = await Promise.all([
    createScratchDatabase(),
    generate([{ name: 'commonName', value: 'Test mail server' }], {
      algorithm: 'sha256',
      extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
    }),
    bundleServer(folder),
  ]);
  await writeFile(certificateFile, certificate.cert);
});
afterAll(() => Promise.all([database.drop(), rm(folder, { recursive: true })]));

/** Asks the production build for a code, which it mails through a server that wants a password. */
async function askForCode(mailServer, settings) {
  const logins = [];
  const inbox = await startInbox({
    key: certificate.private,
    cert: certificate.cert,
    allowInsecureAuth: true,
    onAuth({ username, password }, { secure }, done) {
      logins.push({ username, secure });
      done(password === PASSWORD ? null : new Error('Wrong password'), { user: username });
    },
    ...mailServer,
  });
  onTestFinished(inbox.stop);
  const server = await startBuiltServer(
    {
      DATABASE_URL: database.url,
      MAIL_FROM: 'no-reply@rotorbook.test',
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(inbox.port),
      SMTP_TLS: '',
      SMTP_USER: 'rotorbook',
      SMTP_PASSWORD: PASSWORD,
      NODE_EXTRA_CA_CERTS: certificateFile,
      ...settings,
    },
    { quiet: true, folder },
  );
  const failure = await createApi({ baseUrl: server.url, getToken: () => null })
    .account.requestCode('pilot@rotorbook.test')
    .then(
      () => null,
      ({ code }) => code,
    );
  await server.stop();
  expect(server.output()).not.toContain('word"1');
  return { failure, logins, mails: inbox.mails.length, log: server.output() };
}

it.each([
  ['STARTTLS, by default', {}, {}],
  ['implicit TLS', { secure: true, authMethods: ['LOGIN'] }, { SMTP_TLS: 'implicit' }],
])('signs in to the mail server and sends over %s', async (_how, mailServer, settings) => {
  expect(await askForCode(mailServer, settings)).toMatchObject({
    failure: null,
    logins: [{ username: 'rotorbook', secure: true }],
    mails: 1,
  });
});

it('logs a wrong password as EAUTH', async () => {
  expect(await askForCode({}, { SMTP_PASSWORD: 'wrong' })).toMatchObject({
    failure: 'mail_failed',
    mails: 0,
    log: expect.stringContaining('EAUTH'),
  });
});

describe('sends neither the password nor the mail', () => {
  it.each([
    ['offers no STARTTLS', { disabledCommands: ['STARTTLS'] }, {}, 'ETLS'],
    ['has a certificate that is not trusted', {}, { NODE_EXTRA_CA_CERTS: undefined }, 'ESOCKET'],
  ])('to a server that %s', async (_what, mailServer, settings, code) => {
    expect(await askForCode(mailServer, settings)).toEqual({
      failure: 'mail_failed',
      logins: [],
      mails: 0,
      log: expect.stringContaining(code),
    });
  });
});
