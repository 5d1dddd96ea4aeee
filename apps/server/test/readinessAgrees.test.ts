import { pdfPages } from '@rotorbook/dev/pdfText';
import { aFlight, aLogbook, anAircraft, aRequirement, aTag } from '@rotorbook/dev/sample/builders';
import { enlist, foundUnit } from '@rotorbook/dev/sample/enlist';
import { startStack } from '@rotorbook/dev/stack';
import {
  assessLogbook,
  describeRenewal,
  formatStatusCounts,
  planReminders,
} from '@rotorbook/domain';
import { afterAll, beforeAll, expect, it } from 'vitest';

const today = '2026-04-10';
const aircraft = ['UH-60M', 'CH-47F', '2B60M', 'C172'].map((designation) =>
  anAircraft({ designation }),
);
const [hawk, chinook, simulator, cessna] = aircraft;
const tag = aTag({ name: 'Task 1058' });
const flown = (date, { id }, fields) => aFlight({ date, aircraftId: id, ...fields });
const minimum = (fields) => aRequirement({ kind: 'semiannual_min', createdOn: today, ...fields });
const task = (mode) =>
  minimum({
    name: tag.name,
    span: 'year',
    category: 'tag',
    tagId: tag.id,
    measure: 'iterations',
    minCount: 2,
    modes: [mode],
  });

const underGoggles = flown('2026-04-02', hawk, {
  tenths: { night: 14, nvg: 14 },
  tagIds: [tag.id],
  tagCounts: [{ tagId: tag.id, mode: 'NG', count: 2 }],
});
const logbook = aLogbook({
  profile: { birthMonth: 3 },
  aircraft,
  tags: [tag],
  flights: [
    flown('2025-11-06', chinook, { tenths: { day: 90 } }),
    underGoggles,
    flown('2026-04-05', simulator, { tenths: { sim: 20 }, slices: [{ symbol: 'H', tenths: 20 }] }),
    flown('2026-04-06', cessna, { tenths: { day: 30, hood: 30 } }),
  ],
  requirements: [
    aRequirement({ name: 'NVG currency', aircraftIds: [hawk.id], category: 'nvg', minTenths: 10 }),
    minimum({ name: 'Aircraft hours', category: 'aircraft', seats: ['right'] }),
    minimum({
      name: 'Hood hours',
      category: 'hood',
      minTenths: 30,
      simCreditTenths: 10,
      startingPoint: { asOf: '2026-04-01', tenths: 5 },
    }),
    task('D'),
    task('NG'),
    aRequirement({ kind: 'readiness_item', name: 'Flight review', countsCivil: true }),
  ],
});
const dashboard = assessLogbook(logbook, today);

let stack;
let pilot;
beforeAll(async () => {
  stack = await startStack({ now: () => new Date(`${today}T12:00:00Z`) });
  pilot = await stack.createPilot({ logbook });
});
afterAll(() => stack.stop());

it('a flight renews to the day that the dashboard and the reminders give', () => {
  expect(describeRenewal([underGoggles], logbook, today)).toBe('Renews NVG currency to 1 Jun');
  expect(dashboard.aircraft[0].modes).toMatchObject([
    { name: 'NVG', item: { expiresOn: '2026-06-01' } },
  ]);
  expect(planReminders(dashboard, logbook)).toContainEqual(
    expect.objectContaining({ day: '2026-06-01', title: 'UH-60M NVG currency: last day' }),
  );
});

it('the PDF says what the dashboard does', async () => {
  const { url } = await pilot.api.reports.generate({ type: 'readiness', from: today, to: today });
  const text = (await pdfPages(await pilot.api.reports.download(url))).flat().join('\n');

  expect(formatStatusCounts(dashboard)).toBe('1 missed · 1 not set up · 3 good');
  for (const words of [
    formatStatusCounts(dashboard),
    'UH-60M Day: Not set up · NVG: Through 1 Jun 2026',
    'CH-47F Day: Not set up',
    '9.0 of 12.0 · 75% · 3.0 h short',
    '1.4 of 12.0 · 11% · 10.6 h to go · on pace · needs 0.5 h a week',
    '1.5 of 3.0 · 50%',
    'Starting point, entered by the aviator: 0.5 h as of 1 Apr 2026',
    'Task 1058 D 0 of 2, NG 2 of 2',
  ]) {
    expect(text).toContain(words);
  }
  expect(text.indexOf('Flight review')).toBeGreaterThan(text.indexOf('Civil recency'));
});

it('so does the roster, without what is civil', async () => {
  const unit = await foundUnit(stack);
  await enlist(unit, pilot);
  const { aviators } = await unit.manager.api.units.roster(unit.unitId, today);
  const [{ status, items }] = aviators;

  expect(status).toBe(dashboard.status);
  for (const line of dashboard.lines.filter(({ kind }) => kind === 'requirement')) {
    const { id, badge, expiresOn } = line;
    expect(items).toContainEqual(
      expect.objectContaining({ id, status: line.status, badge, expiresOn }),
    );
  }
  expect(JSON.stringify(aviators)).not.toMatch(/Flight review|C172/);
});

it('judges requirements that were sent with no more fields than they need', async () => {
  const sender = await stack.createPilot({ logbook: aLogbook({ profile: { birthMonth: 3 } }) });
  const change = (kind, fields) => ({
    changeId: crypto.randomUUID(),
    kind,
    record: { id: crypto.randomUUID(), updatedAt: `${today}T11:00:00Z`, ...fields },
  });
  const flight = (date, { id }, fields) =>
    change('flight', { date, aircraftId: id, dutyPosition: 'PI', ...fields });
  const perPeriod = (name, fields) =>
    change('requirement', { kind: 'semiannual_min', name, ...fields });
  const currency = (name, fields) => change('requirement', { kind: 'currency', name, ...fields });
  const changes = [
    ...aircraft.map(({ id, designation }) => change('aircraft', { id, designation })),
    change('tag', { id: tag.id, name: tag.name }),
    flight('2026-04-02', hawk, {
      tenths: { day: 10 },
      counts: { dayLandings: 2, holds: 1 },
      tagIds: [tag.id],
    }),
    flight('2026-04-03', hawk, {
      tenths: { day: 10 },
      counts: { dayLandings: 1 },
      crewSeat: 'left',
    }),
    flight('2026-04-04', simulator, { tenths: { sim: 20 }, slices: [{ symbol: 'H', tenths: 20 }] }),
    flight('2026-04-05', cessna, { tenths: { day: 30, hood: 30 }, counts: { dayLandings: 9 } }),
    currency('Landings', { measure: 'landings', minCount: 3, windowDays: 90, accumulate: true }),
    currency('In one flight', { measure: 'landings', minCount: 3, windowDays: 90 }),
    currency('Two flights', { measure: 'flights', minCount: 2, windowDays: 60 }),
    currency('Hold', { measure: 'holds', minCount: 1, windowMonths: 6 }),
    currency('Under goggles', {
      category: 'tag',
      tagId: tag.id,
      measure: 'iterations',
      modes: ['NG'],
      windowDays: 90,
    }),
    perPeriod('Hood', { category: 'hood', minTenths: 30, simCreditTenths: 5 }),
    perPeriod('Left seat', { category: 'total', minTenths: 10, seats: ['left'], duties: ['pi'] }),
    perPeriod('Sent last period', {
      category: 'hood',
      minTenths: 20,
      updatedAt: '2026-03-01T12:00:00Z',
    }),
  ];
  const reply = await fetch(`${stack.url}/sync`, {
    method: 'POST',
    headers: { authorization: `Bearer ${sender.token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ sentAt: `${today}T12:00:00Z`, changes }),
  });
  expect(await reply.json()).toMatchObject({
    results: changes.map(() => ({ outcome: 'applied' })),
  });

  const unit = await foundUnit(stack);
  await enlist(unit, sender);
  const [{ items }] = (await unit.manager.api.units.roster(unit.unitId, today)).aviators;
  expect(Object.fromEntries(items.map((item) => [item.title, item]))).toMatchObject({
    Landings: { status: 'green', expiresOn: '2026-07-01' },
    'In one flight': { status: 'red' },
    'Two flights': { status: 'green', expiresOn: '2026-06-01' },
    Hold: { status: 'green', expiresOn: '2026-10-31' },
    'Under goggles': { status: 'red' },
    Hood: { status: 'green', period: { loggedTenths: 5 } },
    'Left seat': { badge: 'Met', period: { loggedTenths: 10 } },
    'Sent last period': { status: 'red', missedOn: '2026-03-31', period: { loggedTenths: 0 } },
  });
});
