import { randomUUID } from 'node:crypto';

import { pdfPages } from '@rotorbook/dev/pdfText';
import { aFlight, anAircraft } from '@rotorbook/dev/sample/builders';
import { startStack } from '@rotorbook/dev/stack';
import { comparisonSchema, summarizeCareer, tenthsOf } from '@rotorbook/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { readLogbook } from '../../src/modules/logbook/logbook.service';
import { sample } from './support';

let stack;
beforeAll(async () => {
  stack = await startStack();
});
afterAll(() => stack.stop());

const fileOf = (name, content = sample(name)) => new File([content], name);
const parse = (pilot, name, more) =>
  pilot.api.imports.parse({ files: [fileOf(name)], crewMembers: ['REYES M'], ...more });
const flightsIn = ({ rows }, status = 'new') =>
  rows.filter((row) => row.status === status).map((row) => row.flight);
const confirm = (pilot, flights, batchId = randomUUID()) =>
  pilot.api.imports.confirm({ batchId, filename: 'log.csv', flights });
const logbookOf = (pilot) => readLogbook(stack.context.db, pilot.id);

function push(pilot, record) {
  const updatedAt = new Date().toISOString();
  return pilot.api.sync.push({
    sentAt: updatedAt,
    changes: [{ changeId: randomUUID(), kind: 'flight', record: { ...record, updatedAt } }],
  });
}

const chinook = anAircraft({ designation: 'CH-47F' });
/** One of the two flights of 3 November in cafrs-detailed.csv. */
const twin = aFlight({ date: '2025-11-03', aircraftId: chinook.id, tailNumber: '0808761' });

const cases = JSON.parse(sample('expected.json')).cases.flatMap(({ files, ...rest }) =>
  files.map((file) => ({ file, ...rest })),
);

test.each(cases)(
  '$file reads as expected for $crewMember, and adds nothing the second time',
  async (expected) => {
    const pilot = await stack.createPilot();
    const read = () =>
      parse(pilot, expected.file, {
        crewMembers: expected.crewMember ? [expected.crewMember] : [],
      });
    if (expected.refusalMentions)
      return expect(read()).rejects.toMatchObject({
        kind: 'refused',
        message: expect.stringContaining(expected.refusalMentions),
      });

    const preview = await read();
    if (expected.crewMembers) expect(preview.crewMembers).toEqual(expected.crewMembers);
    expect(preview.rows).toMatchObject(
      expected.rows.map(({ status, flight, reasonMentions }) =>
        flight
          ? { status, flight: { ...flight, tenths: tenthsOf(flight.tenths) } }
          : { status, reason: expect.stringContaining(reasonMentions) },
      ),
    );
    expect(await logbookOf(pilot)).toMatchObject({ aircraft: [], flights: [] });

    expect((await confirm(pilot, flightsIn(preview))).imported).toBe(flightsIn(preview).length);
    expect(flightsIn(await read())).toEqual([]);
  },
);

describe('confirming', () => {
  test('creates unknown aircraft and tags once, and keeps no name from the form', async () => {
    const pilot = await stack.createPilot();
    const preview = await parse(pilot, 'form-filled.pdf', {
      files: [fileOf('form-filled.pdf'), fileOf('cafrs-short.csv')],
    });
    await confirm(
      pilot,
      flightsIn(preview).map((flight, index) => ({ ...flight, tags: [index ? 'hoist' : 'Hoist'] })),
    );

    const logbook = await logbookOf(pilot);
    expect(logbook.aircraft.map((each) => [each.designation, each.simulator]).sort()).toEqual([
      ['2B64E', true],
      ['AH-64E', false],
      ['UH-60M', false],
    ]);
    expect(logbook.tags).toMatchObject([{ name: 'Hoist' }]);
    expect(logbook.flights).toMatchObject(
      Array(9).fill({ source: 'import', tagIds: [logbook.tags[0].id] }),
    );
    expect(JSON.stringify([logbook, await pilot.api.imports.list()])).not.toMatch(
      /REYES|OKAFOR|MR0001/,
    );
  });

  test('applies once, whether it is retried, raced or sent under another batch', async () => {
    const pilot = await stack.createPilot();
    const flights = flightsIn(await parse(pilot, 'cafrs-detailed.csv'));
    const batchId = randomUUID();
    const results = await Promise.all([
      confirm(pilot, flights, batchId),
      confirm(pilot, flights, batchId),
    ]);
    expect(results).toEqual(Array(2).fill({ imported: 4, skipped: 0, tenths: 81 }));
    expect(await confirm(pilot, flights)).toEqual({ imported: 0, skipped: 4, tenths: 0 });
    expect(
      await confirm(
        pilot,
        flights.map(({ previewed, ...bare }) => bare),
      ),
    ).toMatchObject({ imported: 0 });
    expect((await logbookOf(pilot)).flights).toHaveLength(4);
  });

  test.each([
    ['twins', ['PI,D,1.5', 'PI,D,1.5']],
    ['flights of equal length', ['PI,D,1.5', 'PC,NG,1.5']],
  ])('saves %s of one preview one by one, each once, and again after an undo', async (_, rows) => {
    const pilot = await stack.createPilot();
    const lines = rows.map((row) => `2025-03-04,AH-64E,${row}\n`).join('');
    const files = [fileOf('log.csv', `DATE,ACFT,DUTY,CONDITION,HRS\n${lines}`)];
    const [first, second] = flightsIn(await pilot.api.imports.parse({ files }));
    const onAnotherDevice = flightsIn(await pilot.api.imports.parse({ files }));
    const imported = async (...sent) => (await confirm(pilot, ...sent)).imported;

    const batchId = randomUUID();
    expect(await imported([second], batchId)).toBe(1);
    expect(await imported([second])).toBe(0);
    expect(await imported([first])).toBe(1);
    expect(await imported([first, second])).toBe(0);
    expect(await imported(onAnotherDevice)).toBe(0);
    await pilot.api.imports.undo(batchId);
    expect(await imported([first, second])).toBe(1);
    expect((await logbookOf(pilot)).flights).toHaveLength(2);
  });

  test('skips a flight that was typed after the preview', async () => {
    const pilot = await stack.createPilot({ logbook: { aircraft: [chinook] } });
    const flights = flightsIn(await parse(pilot, 'cafrs-detailed.csv'));
    await push(pilot, twin);
    expect(await confirm(pilot, flights)).toMatchObject({ imported: 3, skipped: 1 });
  });

  test('saves the twin of a saved flight, even if that one was edited meanwhile', async () => {
    const pilot = await stack.createPilot({ logbook: { aircraft: [chinook], flights: [twin] } });
    const flights = flightsIn(await parse(pilot, 'cafrs-detailed.csv'));
    await push(pilot, { ...twin, notes: 'Gusty' });
    expect(await confirm(pilot, flights)).toMatchObject({ imported: 3, skipped: 0 });
  });

  test('saves a ticked duplicate, once', async () => {
    const pilot = await stack.createPilot({ logbook: { aircraft: [chinook], flights: [twin] } });
    const ticked = flightsIn(await parse(pilot, 'cafrs-detailed.csv'), 'duplicate');
    expect([
      (await confirm(pilot, ticked)).imported,
      (await confirm(pilot, ticked)).imported,
    ]).toEqual([1, 0]);
  });

  test.each([
    [{ tenths: { day: 15, nvg: 5 } }, 'NVG cannot exceed night hours'],
    [{ date: '2199-01-01' }, 'future'],
    [{ aircraft: '2B47F', simulator: undefined }, 'only sim hours'],
  ])('saves nothing when one flight has %j', async (fault, message) => {
    const pilot = await stack.createPilot();
    const flights = flightsIn(await parse(pilot, 'cafrs-detailed.csv'));
    await expect(confirm(pilot, [...flights, { ...flights[0], ...fault }])).rejects.toThrow(
      message,
    );
    expect(await logbookOf(pilot)).toMatchObject({ aircraft: [], flights: [] });
    expect(await pilot.api.imports.list()).toEqual({ batches: [] });
  });
});

test('duplicates go by the present values of live flights', async () => {
  const pilot = await stack.createPilot({ logbook: { aircraft: [chinook], flights: [twin] } });
  const duplicates = async () =>
    flightsIn(await parse(pilot, 'cafrs-detailed.csv'), 'duplicate').map(({ date }) => date);
  const moved = { ...twin, date: '2025-10-14', dutyPosition: 'PI', tenths: tenthsOf({ day: 30 }) };
  await push(pilot, moved);
  expect(await duplicates()).toEqual(['2025-10-14']);
  await push(pilot, { ...moved, deleted: true });
  expect(await duplicates()).toEqual([]);
});

test('an import is listed and can be undone, by its owner alone', async () => {
  const [pilot, stranger] = [
    await stack.createPilot({ logbook: { aircraft: [chinook], flights: [twin] } }),
    await stack.createPilot(),
  ];
  const id = randomUUID();
  const flights = flightsIn(await parse(pilot, 'cafrs-detailed.csv'));
  await confirm(pilot, flights, id);
  await push(pilot, { ...(await logbookOf(pilot)).flights[0], notes: 'Edited since' });
  expect((await pilot.api.imports.list()).batches).toMatchObject([
    { id, filename: 'log.csv', imported: 3, tenths: 66, remaining: 3, undone: false },
  ]);

  expect(await stranger.api.imports.list()).toEqual({ batches: [] });
  await expect(stranger.api.imports.undo(id)).rejects.toMatchObject({ code: 'not_found' });
  expect((await confirm(stranger, flights, id)).imported).toBe(3);

  expect(await pilot.api.imports.undo(id)).toEqual({ removed: 3 });
  expect((await logbookOf(pilot)).flights).toMatchObject([{ id: twin.id }]);
  expect((await logbookOf(stranger)).flights).toHaveLength(3);
  expect((await pilot.api.imports.list()).batches).toMatchObject([{ remaining: 0, undone: true }]);
  expect(flightsIn(await parse(pilot, 'cafrs-detailed.csv'))).toHaveLength(3);
});

test('Undo takes the aircraft, tags and hours brought forward that nothing else has come to use', async () => {
  const pilot = await stack.createPilot();
  const { rows } = await parse(pilot, 'logbooks/catch-up-rows.csv');
  const [first, second] = [randomUUID(), randomUUID()];
  const flight = { ...rows[2].flight, tags: ['Hoist'] };
  const broughtForward = rows.flatMap((row) => row.broughtForward ?? []);
  await pilot.api.imports.confirm({
    batchId: first,
    filename: '',
    flights: [flight],
    broughtForward,
  });
  expect(summarizeCareer(await logbookOf(pilot)).totals.total).toBe(14_015);
  await confirm(pilot, [{ ...flight, date: '2026-04-01', tags: [], previewed: undefined }], second);

  await pilot.api.imports.undo(first);
  expect(await logbookOf(pilot)).toMatchObject({
    aircraft: [{ designation: 'UH-60M' }],
    tags: [],
    broughtForward: [],
  });
  await pilot.api.imports.undo(second);
  expect(await logbookOf(pilot)).toMatchObject({ aircraft: [], flights: [] });
});

test.each(['before', 'after'])(
  'a batch that got no answer gives way to its replacement, arriving %s it',
  async (when) => {
    const pilot = await stack.createPilot();
    const flights = flightsIn(await parse(pilot, 'cafrs-detailed.csv'));
    const lost = randomUUID();
    if (when === 'before') await confirm(pilot, flights, lost);
    const again = {
      batchId: randomUUID(),
      filename: '',
      flights: flights.slice(1),
      replaces: [lost],
    };
    expect(await pilot.api.imports.confirm(again)).toEqual({ imported: 3, skipped: 0, tenths: 51 });
    if (when === 'after') await confirm(pilot, flights, lost);
    expect((await logbookOf(pilot)).flights).toHaveLength(3);
  },
);

test.each([
  ['500 aircraft', (nth) => ({ aircraft: `X-${nth}` })],
  ['2,000 tags', (nth) => ({ tags: [...'abcd'].map((letter) => letter + nth) })],
])('an import that would pass %s saves nothing', async (limit, fieldsOf) => {
  const pilot = await stack.createPilot();
  const [{ previewed, ...flight }] = flightsIn(await parse(pilot, 'cafrs-detailed.csv'));
  const flights = Array.from({ length: 501 }, (_, nth) => ({ ...flight, ...fieldsOf(nth) }));
  await expect(confirm(pilot, flights)).rejects.toThrow(limit);
  expect(await logbookOf(pilot)).toMatchObject({ aircraft: [], tags: [], flights: [] });
});

test.each([
  ['{},', 1_000_000, 413],
  ['0,', 6_000_000, 413],
  ['{},', 50_000, 413],
  ['{},', 40_000, 400],
])('a confirmation of %s %i times is refused', async (item, times, status) => {
  const { token } = await stack.createPilot();
  const response = await fetch(`${stack.url}/imports/confirm`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: `{"batchId":"${randomUUID()}","filename":"","flights":[${item.repeat(times)}{}]}`,
  });
  expect(response.status).toBe(status);
});

test('comparing saves nothing, and its differences make a PDF', async () => {
  const missing = aFlight({ date: '2025-11-05', aircraftId: chinook.id, notes: 'Private' });
  const logbook = { aircraft: [chinook], flights: [{ ...twin, dutyPosition: 'IP' }, missing] };
  const pilot = await stack.createPilot({ logbook });
  const before = await logbookOf(pilot);
  const comparison = await pilot.api.imports.compare({
    files: [fileOf('cafrs-detailed.csv')],
    from: '2025-10-01',
  });
  expect(comparisonSchema.parse(comparison)).toMatchObject({
    from: '2025-10-01',
    to: '2025-11-20',
  });
  expect(comparison.differences.map(({ kind }) => kind)).toEqual([
    'only_file',
    'differs',
    'only_file',
    'only_logbook',
    'only_file',
  ]);
  expect(await logbookOf(pilot)).toEqual(before);

  const text = (
    await pdfPages(await pilot.api.imports.differencesPdf({ ...comparison, filename: 'cafrs.csv' }))
  ).join();
  expect(text).toMatch(/5 Nov 2025[^]*Duty PC[^]*Duty IP/);
  expect(text).not.toContain('Private');
});

test('matched columns are remembered for that pilot', async () => {
  const [pilot, stranger] = [await stack.createPilot(), await stack.createPilot()];
  const files = [fileOf('mine.csv', 'When,Bird,Fuel,Sun\n2025-05-02,UH-60M,900,1.5\n')];
  const { headings } = (await pilot.api.imports.parse({ files })).sources[0].columns;
  await pilot.api.imports.parse({
    files,
    choices: { columns: [{ headings, roles: ['date', 'aircraft', null, 'day'], duty: 'PC' }] },
  });

  expect(flightsIn(await pilot.api.imports.parse({ files }))).toMatchObject([
    { dutyPosition: 'PC', tenths: { day: 15 } },
  ]);
  expect((await stranger.api.imports.parse({ files })).rows).toMatchObject([{ status: 'error' }]);
});

const moonFile = (name, date, moon) =>
  fileOf(name, `When,Bird,Fuel,Sun,Moon\n${date},UH-60M,900,1.5,${moon}\n`);

test.each([
  ['', '0.8', 8],
  ['0', '2', 20],
])('a left-out column that held "%s" is asked about once it holds %s', async (was, is, night) => {
  const { parse } = (await stack.createPilot()).api.imports;
  const headings = ['When', 'Bird', 'Fuel', 'Sun', 'Moon'];
  const moonAs = (role) => ({
    columns: [{ headings, roles: ['date', 'aircraft', null, 'day', role], duty: 'PC' }],
  });
  await parse({ files: [moonFile('may.csv', '2025-05-02', was)], choices: moonAs(null) });

  const files = [moonFile('june.csv', '2025-06-02', is)];
  const asked = await parse({ files });
  expect(asked.rows).toMatchObject([{ status: 'error' }]);
  expect(asked.sources).toMatchObject([
    { problem: expect.stringContaining('Moon'), columns: { doubted: [4], duty: 'PC' } },
  ]);

  await parse({ files, choices: moonAs(null) });
  expect(flightsIn(await parse({ files }))).toMatchObject([{ tenths: { day: 15, night: 0 } }]);
  await parse({ files, choices: moonAs('night') });
  expect(flightsIn(await parse({ files }))).toMatchObject([{ tenths: { day: 15, night } }]);
});

test('the question about one file shows a column that only another like it fills', async () => {
  const files = [moonFile('may.csv', '2025-05-02', ''), moonFile('june.csv', '2025-06-02', '0.8')];
  const { sources } = await (await stack.createPilot()).api.imports.parse({ files });
  expect(sources[0].columns.samples[4]).toEqual(['0.8']);
  expect(sources[0].columns.doubted).toContain(4);
});

test.each([
  ['no file', [], 'Choose a file'],
  ['one file past the limit', [21], '20 MB'],
  ['files that pass it together', [11, 11], '20 MB'],
])('an upload of %s is refused', async (_, megabytes, message) => {
  const files = megabytes.map((size) => fileOf('big.csv', new Uint8Array(size * 2 ** 20)));
  await expect((await stack.createPilot()).api.imports.parse({ files })).rejects.toThrow(message);
});

test('a file name that a phone percent-encoded reads as it was', async () => {
  const files = [fileOf('M%C3%A4rz%202025.csv', sample('cafrs-short.csv'))];
  expect((await (await stack.createPilot()).api.imports.parse({ files })).sources[0].name).toBe(
    'März 2025.csv',
  );
});
