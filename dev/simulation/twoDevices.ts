import type { Logbook, RecordKind } from '@rotorbook/domain';
import { readLogbook } from '@rotorbook/server/modules/logbook/logbook.service';
import type { Edit } from '@rotorbook/sync';
import { afterAll, beforeAll, expect } from 'vitest';

import { createMemoryStorage } from '../memory/memoryStorage';
import { startStack, type Stack } from '../stack';
import { comparable } from './comparable';
import { startApp } from './device';

export const ORDERS = ['A', 'B'] as const;

const STEP_MS = 5000;

/** The same edit of each of these records. */
export function edits(kind: RecordKind, records: { id: string }[], fields = {}, more = {}): Edit[] {
  return records.map(({ id }) => ({ kind, fields: { id, ...fields }, ...more }));
}

/** Starts the real server for a test file, and gives the way to open an account on two devices. */
export function serveTwoDevices() {
  // Every save moves the clock on, so edits are in the order that a test makes them.
  let time = Date.parse('2026-03-01T00:00:00Z');
  let stack: Stack;
  beforeAll(async () => void (stack = await startStack({ now: () => new Date(time) })));
  afterAll(() => stack.stop());

  return async (logbook: Partial<Logbook>, firstToReconnect: (typeof ORDERS)[number] = 'A') => {
    const pilot = await stack.createPilot({ logbook });
    async function open() {
      const clock = { errorMs: 0 };
      const now = () => new Date(time + clock.errorMs);
      const storage = createMemoryStorage({ megabytes: 200 });
      const app = await startApp({ pilot, baseUrl: stack.url, storage, now });
      await app.sync();
      const { save } = app;
      app.save = (edits) => {
        time += STEP_MS;
        return save(edits).finally(() => (time += STEP_MS));
      };
      return Object.assign(app, { clock });
    }
    const [a, b] = [await open(), await open()];

    /** Syncs both, and gives the logbook that they and the server then agree on. */
    async function reconnect() {
      for (const app of firstToReconnect === 'A' ? [a, b, a] : [b, a, b]) await app.sync();
      const onServer = comparable(await readLogbook(stack.context.db, pilot.id));
      const settled = [a, b].filter(({ state }) => state.refused?.length === 0);
      for (const app of settled) expect(comparable(app.logbook)).toEqual(onServer);
      const refusals = [a, b].flatMap(({ state }) => state.refused ?? []).map((it) => it.refusal);
      return { ...(settled[0] ?? a).logbook, refusals };
    }
    return { a, b, reconnect, pilot, stack };
  };
}
