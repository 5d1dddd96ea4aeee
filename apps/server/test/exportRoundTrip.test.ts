import {
  aFlight,
  aLogbook,
  anAircraft,
  aRequirement,
  aSortie,
  aTag,
} from '@rotorbook/dev/sample/builders';
import { generateCareer } from '@rotorbook/dev/sample/career';
import { startStack } from '@rotorbook/dev/stack';
import {
  flightsAsCivilCsv,
  flightsAsCsv,
  IMPORT_LIMITS,
  logbookAsJson,
  MAX_IMPORT_BYTES,
  totalsOf,
} from '@rotorbook/domain';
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
    anAircraft({
      designation: 'Homebuilt',
      civil: true,
      class: 'other',
      engine: 'jet',
      engines: 3,
    }),
  ];
  aircraft[1].simulatesId = aircraft[0].id;
  const tags = ['Hoist, live', 'Fast; rope', '=SUM(A1)', 'Nguyễn'].map((name) => aTag({ name }));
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
    { aircraftId: aircraft[3].id, dutyPosition: 'Total', mission: 'Same', route: 'KAAA-KBBB' },
    {
      tenths: { sim: 21 },
      slices: [
        { symbol: 'NS', tenths: 12 },
        { symbol: 'W', tenths: 9 },
      ],
    },
    { counts: { dayLandings: 1, nightLandings: 2, approaches: 3, holds: 4, nvgOperations: 5 } },
    { faaTenths: { pic: 0, sic: 5, instructor: 4, dual: 3, solo: 2, crossCountry: 15 } },
    {
      tagIds: [tags[1].id],
      tagCounts: ['D', 'NG'].map((mode) => ({ tagId: tags[1].id, mode, count: 4 })),
    },
  ].map((fields) => aFlight({ aircraftId: aircraft[0].id, ...fields }));
  const sortie = aSortie({ aircraftId: aircraft[0].id, date: '2025-02-01' }, [
    {
      dutyPosition: 'PI',
      slices: [
        { symbol: 'D', tenths: 8 },
        { symbol: 'H', tenths: 5, atNight: true },
      ],
    },
    { crewSeat: 'front', slices: [{ symbol: 'NG', tenths: 9 }] },
    { crewSeat: 'back', slices: [{ symbol: 'NG', tenths: 8 }] },
  ]);
  return aLogbook({
    profile: { displayName: 'Maria Reyes', rank: 'CW3', birthMonth: 3 },
    aircraft: [...aircraft, anAircraft({ designation: 'UH-1H', archived: true })],
    tags,
    requirements: [
      aRequirement({
        category: 'tag',
        tagId: tags[0].id,
        aircraftIds: [aircraft[0].id],
        warnDays: 0,
      }),
    ],
    flights: [...flights, ...sortie],
  });
}

/** The flights in their order, with aircraft, tags and sorties spelled out in place of their ids. */
function plainly({ aircraft, tags, flights }) {
  const tagName = (id) => tags.find((tag) => tag.id === id).name;
  const modelOf = (aircraftId) => {
    const { id, updatedAt, archived, simulatesId, ...facts } = aircraft.find(
      (each) => each.id === aircraftId,
    );
    return { ...facts, simulates: simulatesId && modelOf(simulatesId) };
  };
  return flights.map(({ updatedAt, source, ...flight }) => ({
    ...flight,
    aircraftId: modelOf(flight.aircraftId),
    tagIds: flight.tagIds.map(tagName),
    tagCounts: flight.tagCounts.map((count) => ({ ...count, tagId: tagName(count.tagId) })),
    sortieId: flight.sortieId && flights.findIndex((each) => each.sortieId === flight.sortieId),
  }));
}

function allButFlights({ flights, profile, ...lists }) {
  const unstamped = (list) =>
    list.map(({ updatedAt, ...record }) => record).sort((a, b) => a.id.localeCompare(b.id));
  return [profile, ...Object.values(lists).map(unstamped)];
}

const logbookOf = ({ api }) => api.reports.flightRecords();
const preview = ({ api }, text) => api.imports.parse({ files: [new File([text], 'export')] });

async function importInto(pilot, text) {
  const { rows, restore } = await preview(pilot, text);
  expect(rows.filter((row) => row.status === 'error' || row.warnings)).toEqual([]);
  const flights = rows.flatMap((row) => (row.status === 'new' ? row.flight : []));
  const batchId = crypto.randomUUID();
  await pilot.api.imports.confirm({
    batchId,
    filename: 'export',
    flights,
    restore: restore?.records,
  });
  return batchId;
}

describe.each([
  ['twins, details and awkward text', awkwardLogbook()],
  ['a career', generateCareer({ seed: 8, flights: 400, today: '2026-06-15' })],
])('the export of %s', (_, logbook) => {
  let owner, exported;
  beforeAll(async () => {
    owner = await stack.createPilot({ logbook });
    exported = await logbookOf(owner);
  });

  it('as CSV gives an empty account the same flights', async () => {
    const heir = await stack.createPilot();
    await importInto(heir, flightsAsCsv(exported));
    expect(plainly(await logbookOf(heir))).toEqual(plainly(exported));
  });

  it('as one file gives an empty account everything, once, and again after an undo', async () => {
    const heir = await stack.createPilot();
    const batchId = await importInto(heir, logbookAsJson(exported));
    await importInto(heir, logbookAsJson(exported));
    const restored = await logbookOf(heir);
    expect(allButFlights(restored)).toEqual(allButFlights(exported));
    expect(plainly(restored)).toEqual(plainly(exported));

    await heir.api.imports.undo(batchId);
    expect(await logbookOf(heir)).toMatchObject({
      aircraft: [],
      tags: [],
      requirements: [],
      flights: [],
    });
    await importInto(heir, logbookAsJson(exported));
    const again = await logbookOf(heir);
    expect(again.requirements).toHaveLength(exported.requirements.length);
    expect(totalsOf(again.flights)).toEqual(totalsOf(exported.flights));
  });

  it('in civil headings keeps every hour', async () => {
    const { rows, sources } = await preview(await stack.createPilot(), flightsAsCivilCsv(exported));
    expect(sources[0].format).toBe('MyFlightbook');
    expect(rows.map((row) => row.flight.tenths)).toEqual(
      exported.flights.map((each) => each.tenths).reverse(),
    );
  });

  it.each([flightsAsCsv, logbookAsJson])(
    'is all duplicates at home, a flight corrected since included',
    async (write) => {
      const [latest, ...rest] = exported.flights;
      const mistyped = { ...latest, date: '2001-02-03', dutyPosition: 'XP' };
      const { rows } = await preview(owner, write({ ...exported, flights: [mistyped, ...rest] }));
      expect(rows.map((row) => row.status)).toEqual(logbook.flights.map(() => 'duplicate'));
      expect(rows.at(-1).reason).toContain('this has Date 3 Feb 2001, Duty XP');
    },
  );
});

it('keeps the whole export of the longest logbook within the size of one import', () => {
  const career = generateCareer({ seed: 8, flights: 1000, today: '2026-06-15' });
  const perFlight = logbookAsJson(career).length / career.flights.length;
  expect(perFlight * IMPORT_LIMITS.rows).toBeLessThan(MAX_IMPORT_BYTES);
});

it('brings a unit’s requirement back as the pilot’s own, and one whose tag is gone as it was', async () => {
  const issuedBy = { unitId: crypto.randomUUID(), unitName: 'A Co', setId: crypto.randomUUID() };
  const tagId = crypto.randomUUID();
  const requirements = [
    aRequirement({ name: 'A', issuedBy }),
    aRequirement({ name: 'B', category: 'tag', tagId }),
  ];
  const heir = await stack.createPilot();
  await importInto(heir, logbookAsJson(aLogbook({ requirements })));
  const restored = await logbookOf(heir);
  expect(restored.tags).toEqual([]);
  expect(restored.requirements.toSorted((a, b) => a.name.localeCompare(b.name))).toMatchObject([
    { issuedBy: null },
    { tagId },
  ]);
});
