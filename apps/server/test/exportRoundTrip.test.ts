import { aFlight, aLogbook, anAircraft, aTag } from '@rotorbook/dev/sample/builders';
import { generateCareer } from '@rotorbook/dev/sample/career';
import { startStack } from '@rotorbook/dev/stack';
import { flightsAsCsv } from '@rotorbook/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

let stack;
beforeAll(async () => {
  stack = await startStack();
});
afterAll(() => stack.stop());

function awkwardLogbook() {
  const aircraft = [
    anAircraft(),
    anAircraft({ designation: 'AVCATT', simulator: true }),
    anAircraft({ designation: 'Bell 206 (civil)' }),
  ];
  const tags = ['Hoist, live', 'Fast; rope', '=SUM(A1)', 'Nguyễn'].map((name) => aTag({ name }));
  const sortieId = crypto.randomUUID();
  const notes = ['=1+1', "'=1+1", '-5 °C, "icing"\nsecond line', '@Łukasz 🚁', 'Total', '0123'];
  const flights = [
    {},
    {},
    ...notes.map((note) => ({ notes: note })),
    { tagIds: tags.map(({ id }) => id), tailNumber: '0026865' },
    { tailNumber: '', mission: '', crewSeat: 'other' },
    { mission: '+Medevac', dutyPosition: 'Air mission cdr', tailNumber: '12E45' },
    { tenths: { day: 5, night: 30, nvg: 20, nvs: 15, hood: 12, weather: 9 } },
    { tenths: { sim: 20 } },
    { tenths: { sim: 20 }, aircraftId: aircraft[1].id },
    { aircraftId: aircraft[2].id, date: '1989-12-31' },
    { sortieId, date: '2025-02-01', crewSeat: 'front' },
    { sortieId, date: '2025-02-01', crewSeat: 'back' },
  ].map((fields) => aFlight({ aircraftId: aircraft[0].id, ...fields }));
  return aLogbook({ aircraft, tags, flights });
}

/** The flights as a pilot knows them, with no ids. */
function plainly({ aircraft, tags, flights }) {
  const plain = flights.map(({ id, updatedAt, source, aircraftId, tagIds, sortieId, ...rest }) => {
    const { designation, simulator } = aircraft.find((each) => each.id === aircraftId);
    const tagNames = tags.filter((tag) => tagIds.includes(tag.id)).map((tag) => tag.name);
    const entries = sortieId ? flights.filter((each) => each.sortieId === sortieId).length : 1;
    return JSON.stringify({ ...rest, designation, simulator, entries, tags: tagNames.sort() });
  });
  return plain.sort();
}

const preview = ({ api }, records) =>
  api.imports.parse({ files: [new File([flightsAsCsv(records)], 'flights.csv')] });

describe.each([
  ['twins and awkward text', awkwardLogbook()],
  ['a career', generateCareer({ seed: 8, flights: 400, today: '2026-06-15' })],
])('the export of %s', (_, logbook) => {
  it('imports into an empty account as the same logbook', async () => {
    const [owner, heir] = [await stack.createPilot({ logbook }), await stack.createPilot()];
    const exported = await owner.api.reports.flightRecords();

    const { rows } = await preview(heir, exported);
    expect(rows.filter((row) => row.status !== 'new')).toEqual([]);
    const flights = rows.map((row) => row.flight);
    await heir.api.imports.confirm({
      batchId: crypto.randomUUID(),
      filename: 'flights.csv',
      flights,
    });

    expect(plainly(await heir.api.reports.flightRecords())).toEqual(plainly(exported));
  });

  it('imports into its own account as all duplicates', async () => {
    const owner = await stack.createPilot({ logbook });
    const { rows } = await preview(owner, await owner.api.reports.flightRecords());
    expect(rows.map((row) => row.status)).toEqual(logbook.flights.map(() => 'duplicate'));
  });
});
