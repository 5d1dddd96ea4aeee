import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { startStack } from '@rotorbook/dev/stack';
import { createServer } from '@rotorbook/server/server';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { describeApi } from '../scripts/describeApi';

const PUBLIC = [
  'GET /',
  'GET /app',
  'GET /app/*',
  'GET /billing/legal-links',
  'GET /console',
  'GET /console/*',
  'GET /health',
  'GET /health/live',
  'GET /health/ready',
  'GET /mail-reminders/unsubscribe/:token',
  'GET /units/digests/unsubscribe/:token',
  'OPTIONS *',
  'POST /auth/code',
  'POST /auth/deleted',
  'POST /auth/link',
  'POST /auth/revoke',
  'POST /auth/verify',
  'POST /billing/events',
  'POST /mail-reminders/unsubscribe/:token',
  'POST /units/digests/unsubscribe/:token',
];

const WITHOUT_SUBSCRIPTION = [
  'DELETE /account',
  'DELETE /units/:id',
  'GET /account',
  'GET /billing/plans',
  'GET /export',
  'GET /mail-reminders',
  'GET /queue',
  'GET /units',
  'GET /units/:id/successors',
  'PATCH /mail-reminders',
  'POST /auth/sign-out',
  'POST /auth/sign-out-everywhere',
  'POST /billing/checkout',
  'POST /billing/manage',
  'POST /billing/restore',
  'POST /units/:id/decline',
  'POST /units/:id/leave',
];

const APP_BUNDLE = `_expo/static/js/web/entry-${'a1'.repeat(16)}.js`;
const FILES = {
  'app/index.html': 'the app',
  'app/sw.js': 'the service worker',
  [`app/${APP_BUNDLE}`]: 'code;'.repeat(1000),
  'console/index.html': 'the console',
  'console/assets/index-B3x_9.js': 'code',
  'secret.txt': 'beside the served folders',
};

let stack, server, folder;
const routes = [];

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'rotorbook-'));
  for (const [name, text] of Object.entries(FILES)) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await writeFile(join(folder, name), text);
  }
  stack = await startStack({
    settings: {
      APP_FOLDER: join(folder, 'app'),
      CONSOLE_FOLDER: join(folder, 'console'),
      ALLOWED_ORIGINS: 'https://friend.test',
    },
  });
  server = createServer(stack.context);
  server.addHook('onRoute', ({ method, url }) => {
    routes.push(...[method].flat().map((each) => ({ method: each, url })));
  });
  await server.ready();
});

afterAll(async () => {
  await server.close();
  await stack.stop();
  await rm(folder, { recursive: true });
});

async function routesAnsweringWithout(status, headers) {
  const answering = new Set();
  for (const { method, url } of routes) {
    const path = url.replace(/:\w+/g, crypto.randomUUID()).replace(/\/?\*/, '/');
    const { statusCode } = await server.inject({ method, url: path, headers });
    if (statusCode !== status) answering.add(`${method.replace('HEAD', 'GET')} ${url}`);
  }
  return [...answering].sort();
}

describe('every registered route', () => {
  it('needs a session unless it is listed as public', async () => {
    expect(await routesAnsweringWithout(401, {})).toEqual(PUBLIC);
    expect(await routesAnsweringWithout(401, { authorization: 'Bearer made-up' })).toEqual(PUBLIC);
  });

  it('needs a subscription unless it is listed as free', async () => {
    const { token } = await stack.createPilot({ entitlement: null });
    // The walk must outlast its own calls to sign out and to delete the account.
    await stack.context.db.raw('create rule keep as on delete to users do instead nothing');
    await stack.context.db.raw('create rule keep as on delete to sessions do instead nothing');
    const answering = await routesAnsweringWithout(402, { authorization: `Bearer ${token}` });
    expect(answering.filter((route) => !PUBLIC.includes(route))).toEqual(WITHOUT_SUBSCRIPTION);
  });

  it('is in docs/openapi.json, which `npm run openapi -w @rotorbook/server` writes', async () => {
    const written = await readFile(new URL('../../../docs/openapi.json', import.meta.url), 'utf8');
    expect(JSON.parse(written)).toEqual(JSON.parse(JSON.stringify(await describeApi())));
  });
});

describe('a request that cannot be served', () => {
  const post = (payload, type = 'application/json') => ({
    method: 'POST',
    url: '/auth/code',
    headers: { 'content-type': type },
    payload,
  });

  it.each([
    ['an unknown path', { url: '/nothing' }, 404, 'There is nothing at this address.'],
    ['a broken path', { url: '/app/%E0%A4' }, 400, 'url'],
    ['broken JSON', post('{"email":'), 400, 'JSON'],
    ['a missing field', post('{}'), 400, 'Enter an e-mail address'],
    ['deep nesting', post('['.repeat(30_000) + ']'.repeat(30_000)), 400, 'expected object'],
    ['another format', post('<email/>', 'text/xml'), 415, 'Media Type'],
    ['a large body', post(JSON.stringify({ email: 'a'.repeat(70_000) })), 413, 'up to 64 KB'],
  ])('gets a code and a message for %s', async (_what, request, status, words) => {
    const response = await server.inject(request);
    expect(response.json()).toEqual({
      code: expect.any(String),
      message: expect.stringContaining(words),
    });
    expect(response.statusCode).toBe(status);
  });
});

describe('the web clients', () => {
  it.each([
    ['/app/', 'the app'],
    ['/app/flight/new?repeat=1.5', 'the app'],
    ['/app/sw.js', 'the service worker'],
    ['/console/units/1', 'the console'],
  ])('serve %s afresh, under a strict content policy', async (url, text) => {
    const { body, headers } = await server.inject(url);
    expect([body, headers['cache-control']]).toEqual([text, 'no-cache']);
    expect(headers['content-security-policy']).toContain("default-src 'none';script-src 'self';");
  });

  it('serve hashed files compressed and for keeps, and missing ones not at all', async () => {
    const get = (url) => server.inject({ url, headers: { 'accept-encoding': 'gzip' } });
    expect((await get(`/app/${APP_BUNDLE}`)).headers['content-encoding']).toBe('gzip');
    for (const url of [`/app/${APP_BUNDLE}`, '/console/assets/index-B3x_9.js']) {
      expect((await get(url)).headers['cache-control']).toContain('immutable');
    }
    expect(await get('/console/assets/gone.js')).toMatchObject({
      statusCode: 404,
      headers: { 'cache-control': 'no-store' },
    });
  });

  it('serve nothing from outside their folders', async () => {
    expect((await server.inject('/app/..%2Fsecret.txt')).statusCode).toBe(403);
  });

  it('are the only pages that may call the API, beside the listed origins', async () => {
    const allowed = async (origin) =>
      (await server.inject({ url: '/sync', headers: { origin } })).headers[
        'access-control-allow-origin'
      ];
    expect(await allowed('https://friend.test')).toBe('https://friend.test');
    expect(await allowed('https://stranger.test')).toBeUndefined();
  });
});
