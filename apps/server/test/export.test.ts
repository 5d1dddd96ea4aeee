import { text } from 'node:stream/consumers';

import { aFlight, anAircraft } from '@rotorbook/dev/sample/builders';
import { generateCareer } from '@rotorbook/dev/sample/career';
import { startStack } from '@rotorbook/dev/stack';
import { shiftDays } from '@rotorbook/domain';
import { exportLogbook } from '@rotorbook/server/modules/export/export.service';
import { readLogbook } from '@rotorbook/server/modules/logbook/logbook.service';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { edit, push } from './support/syncCalls';

let stack;
beforeAll(async () => void (stack = await startStack()));
afterAll(() => stack.stop());

it.each([0, 3, 4100])('gives every kind of record of a logbook of %i flights', async (flights) => {
  const logbook = flights ? generateCareer({ seed: 1, flights, today: '2026-06-15' }) : undefined;
  const { api, id } = await stack.createPilot({ logbook, entitlement: null });

  const exported = await api.reports.flightRecords();
  expect(exported.flights).toHaveLength(flights);
  expect(exported).toEqual(await readLogbook(stack.context.db, id));
});

it('reads a page only when the last is taken, and has each flight once despite edits', async () => {
  const [hawk, chinook] = [anAircraft(), anAircraft({ designation: 'CH-47F' })];
  const flights = Array.from({ length: 2002 }, (_, age) =>
    aFlight({ aircraftId: hawk.id, date: shiftDays('2025-01-01', -age) }),
  );
  const { api, id } = await stack.createPilot({ logbook: { aircraft: [hawk], flights } });

  const stream = await exportLogbook(stack.context, { userId: id });
  await push(api, [
    edit('aircraft', chinook),
    edit('flight', { ...flights[0], date: '2001-01-01' }),
    edit('flight', { ...flights[2001], date: '2025-06-01', aircraftId: chinook.id }),
  ]);
  const exported = JSON.parse(await text(stream));

  const idsOf = (records) => records.map((each) => each.id).sort();
  expect(idsOf(exported.flights)).toEqual(idsOf(flights));
  expect(exported.flights.filter((each) => each.aircraftId === chinook.id)).toHaveLength(1);
  expect(idsOf(exported.aircraft)).toEqual(idsOf([hawk, chinook]));
});
