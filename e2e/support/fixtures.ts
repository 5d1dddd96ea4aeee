import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { startStackWithDesk, type StackWithDesk } from '@rotorbook/dev/desk/desk';
import { DEV_ORIGINS } from '@rotorbook/dev/ports';

import { live } from './app';

type TestFixtures = {
  prepareContext: (context: BrowserContext) => Promise<void>;
  /** A page in a browser profile of its own, as another phone or computer would have. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
};

// The browser's own notes of refused or offline requests, and of workers that the tests block.
const EXPECTED_LOGS = /^Failed to load resource|^Service Worker registration blocked/;

export const test = base.extend<TestFixtures, { stack: StackWithDesk }>({
  stack: [
    async ({}, provide) => {
      const stack = await startStackWithDesk({ settings: { ALLOWED_ORIGINS: DEV_ORIGINS.app } });
      // Tests date flights by this machine's day, so a pilot who has not synced lives in its zone.
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      const createPilot: typeof stack.createPilot = async (options) => {
        const pilot = await stack.createPilot(options);
        await stack.context.db('users').where({ id: pilot.id }).update({ time_zone: timeZone });
        return pilot;
      };
      await provide({ ...stack, createPilot });
      await stack.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ stack }, provide) => provide(live ? DEV_ORIGINS.app : stack.url),

  async prepareContext({ stack }, provide) {
    const complaints = new Set<string>();
    await provide(async (context) => {
      context.on('weberror', (failure) => complaints.add(String(failure.error().stack)));
      context.on('console', (log) => {
        const serious = log.type() === 'error' || log.type() === 'warning';
        if (serious && !EXPECTED_LOGS.test(log.text())) complaints.add(log.text());
      });
      if (!live) return;
      await context.routeWebSocket(/./, () => undefined);
      await context.route(`${DEV_ORIGINS.api}/**`, (route) =>
        route.continue({ url: route.request().url().replace(DEV_ORIGINS.api, stack.url) }),
      );
    });
    expect([...complaints], 'errors and warnings in the browser’s console').toEqual([]);
  },

  async context({ context, prepareContext }, provide) {
    await prepareContext(context);
    await provide(context);
  },

  async newDevice({ browser, prepareContext }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await prepareContext(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
