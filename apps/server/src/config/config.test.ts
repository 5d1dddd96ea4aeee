import { userInfo } from 'node:os';

import { expect, it } from 'vitest';

import { readConfig, readDatabaseUrl } from './config';

const NEEDED = {
  DATABASE_URL: 'postgres://localhost/rotorbook',
  PUBLIC_URL: 'https://logbook.test/',
  SMTP_HOST: 'mail.test',
  MAIL_FROM: 'Rotorbook <no-reply@logbook.test>',
};

it('names every missing setting at once', () => {
  const names = Object.keys(NEEDED).map((name) => `${name} is not set.`);
  expect(() => readConfig({ SMTP_HOST: ' ' })).toThrow(names.join('\n'));
});

it.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ PUBLIC_URL: 'logbook.test' }, 'PUBLIC_URL must be an http or https address.'],
  [{ ALLOWED_ORIGINS: 'https://a.test, *' }, 'ALLOWED_ORIGINS must be an http or https address.'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must list IP addresses'],
  [{ DATABASE_URL: 'mysql://localhost' }, 'DATABASE_URL must be a postgres:// address.'],
  [{ SMTP_USER: 'rotorbook' }, 'SMTP_PASSWORD is not set.'],
  [{ STORE_URL: 'https://store.test', STORE_API_KEY: 'key' }, 'STORE_WEBHOOK_SECRET is not set.'],
])('refuses %j', (settings, message) => {
  expect(() => readConfig({ ...NEEDED, ...settings })).toThrow(message);
});

it('is closed by default', () => {
  expect(readConfig(NEEDED)).toMatchObject({
    host: '127.0.0.1',
    publicUrl: 'https://logbook.test',
    allowedOrigins: [],
    trustedProxies: [],
    smtp: { port: 587, tls: 'starttls' },
    store: null,
  });
});

it('connects as the system user unless another is named', () => {
  const userIn = (settings) => new URL(readDatabaseUrl(settings)).searchParams.get('user');
  expect(userIn(NEEDED)).toBe(userInfo().username);
  expect(userIn({ DATABASE_URL: 'postgres:///rotorbook?host=/run/postgresql' })).toBe(
    userInfo().username,
  );
  expect(userIn({ ...NEEDED, PGUSER: 'other' })).toBe('other');
  expect(userIn({ DATABASE_URL: 'postgres://named@localhost/rotorbook' })).toBeNull();
});
