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
