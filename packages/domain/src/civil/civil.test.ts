import { aFlight, aLogbook, anAircraft } from '@rotorbook/dev/sample/builders';
import { generateCareer } from '@rotorbook/dev/sample/career';
import { anEntry, mixedCareer } from '@rotorbook/dev/sample/mixedCareer';
import { describe, expect, it } from 'vitest';

import { planMerge } from '../catalog';
import { flightsAsCivilCsv } from '../imports';
import { summarizeCareer } from '../reports';
import { filterFlights, listFlights, readFlightFilter } from '../search';
import {
  aircraftQuestions,
  atpProgress,
  civilAssumptions,
  civilCell,
  civilTimesOf,
  classTotals,
  formatCivil,
  formatDutyRoles,
  modelTable,
  overallTimes,
  pilotTimeGrid,
  summarizeCivil,
  withDutyRole,
} from '.';

const today = '2026-06-15';
const hawk = anAircraft();
const flown = (fields) => aFlight({ aircraftId: hawk.id, ...fields });
const civilOf = (logbook) => summarizeCivil(aLogbook({ aircraft: [hawk], ...logbook }), today);
const figuresOf = ({ models }, ...figures) =>
  figures.map((figure) => formatCivil(civilCell(models, figure))).join(' ');
const linesOf = ({ rows }) =>
  rows.map(({ label, cells }) => `${label}: ${cells.filter(Boolean).map(formatCivil).join(' ')}`);

// Every figure in this group was added up from the sample's flights, apart from the code.
describe('a mixed career', () => {
  const civil = summarizeCivil(mixedCareer, today);

  it('fills the 8710 grid, with no sortie addition and no simulator time in a flight row', () => {
    expect(linesOf(pilotTimeGrid(civil))).toEqual([
      'Airplanes: 9.4 1.5 2.2 3.7 4.2 1.2 2.2 2.2 3.2 1.2 1.0 11 0.0 1.2 0 1 4',
      'Rotorcraft: 1,013.5 1.4+ 0.0+ 609.3 402.6 0.0+ 0.0+ 4.0+ 0.0+ 66.8 0.0+ 6+ 7.3+ 0.0+ 6+ 0+ 505',
      'Military simulator: 122.0 0.0+ 1.5+ 1+',
      'Other simulator: 1.1 1.1 0.0 1',
    ]);
    expect(linesOf(classTotals(civil))).toEqual([
      'Single-engine airplane: 3.7 2.2 0.0 1.5',
      'Multi-engine airplane: 5.7 1.5 4.2 0.0',
      'Helicopter: 1,013.5 609.3 402.6 1.4+',
    ]);
  });

  it('fills the table by model', () => {
    expect(linesOf(modelTable(civil))).toEqual([
      'UH-60L: 1,003.0 603.0 450.0 400.0 153.0 300.0 60.0 240.0 25.0 40.0 220.0 501 0.0 0.0 0.0 1,153.3',
      'UH-60M: 9.1 6.3 4.5 1.2 1.8 5.3 1.2 4.1 0.5 0.7 4.0 3 1.6 4.6 9.1 10.0',
      'C-12: 5.7 1.5 1.5 4.2 0.0 1.2 1.2 0.0 0.9 0.0 3.2 2 5.7 5.7 5.7 6.3',
      'C172: 3.7 2.2 2.2 0.0 0.0 1.0 1.0 0.0 0.0 0.3 3.4 2 0.0 2.2 3.7 3.7',
      'TH-67: 1.4 0.0 0.0 1.4 0.0 0.0 0.0 0.0 0.0 0.6 0.0 1 0.0 0.0 0.0 1.7',
      'All aircraft: 1,022.9 613.0 458.2 406.8 154.8 307.5 63.4 244.1 26.4 41.6 230.6 509 7.3 12.5 18.5 1,175.0',
    ]);
    expect(modelTable(civil, 3).rows.map(({ label, note }) => `${label}: ${note}`)).toEqual([
      'UH-60L: 1 Feb 2020',
      'UH-60M: 20 Jan 2026',
      '3 other models: 4 Apr 2026',
      'All aircraft: 4 Apr 2026',
    ]);
  });

  it('sums by kind of aircraft', () => {
    const cells = overallTimes(civil).flatMap((list) => list.cells);
    expect(Object.fromEntries(cells.map((cell) => [cell.label, formatCivil(cell)]))).toMatchObject({
      Helicopter: '1,013.5',
      'Multi-engine helicopter': '1,012.1',
      Airplane: '9.4',
      'Multi-engine airplane': '5.7',
      Turbine: '1,019.2',
      'Turbine PIC': '610.8',
      Combat: '314.5',
      'Simulator, not in total': '123.1',
    });
  });

  it('says what each ATP still lacks', () => {
    expect(atpProgress(civil).map(({ lines }) => lines.map(({ missing }) => missing / 10))).toEqual(
      [
        [177.1, 269.4, 0, 0, 7, 0, 24.3, 0, 0],
        [0, 0, 0, 7, 44.3, 246.3, 97.8, 25],
        [477.1, 269.4, 0, 7, 44.3, 246.3, 97.8, 25],
      ],
    );
  });

  it('keeps its civil figures when two aircraft with totals are merged', () => {
    const [mike, lima] = mixedCareer.aircraft;
    const later = anEntry(mike, { civilTenths: { solo: 50 } });
    const before = { ...mixedCareer, broughtForward: [...mixedCareer.broughtForward, later] };
    const after = {
      ...before,
      broughtForward: planMerge(before, 'aircraft', lima, mike).broughtForward.slice(0, 1),
      flights: before.flights.map((each) =>
        each.aircraftId === lima.id ? { ...each, aircraftId: mike.id } : each,
      ),
    };
    const figures = ['total', 'pic', 'crossCountry', 'solo', 'flights', 'sim'];
    const sums = (logbook) =>
      figures.map((figure) => civilCell(summarizeCivil(logbook, today).models, figure).value);
    expect(sums(after)).toEqual(sums(before));
  });

  it('has behind every figure just the flights that make up its logged part', () => {
    const cells = [
      ...[pilotTimeGrid, classTotals, modelTable].flatMap((table) => table(civil).rows),
      ...overallTimes(civil),
      ...atpProgress(civil).map(({ lines }) => ({ cells: lines })),
    ].flatMap((row) => row.cells.filter((cell) => cell?.aircraftIds.length));
    expect(cells.length).toBeGreaterThan(100);
    for (const { figure, aircraftIds, from, value, unlogged, sortieAddition = 0 } of cells) {
      const link = JSON.stringify({ aircraftIds, from, civil: { figure, dutyRoles: [] } });
      const found = filterFlights(listFlights(mixedCareer.flights), readFlightFilter(link));
      const amounts = found.map(({ counted }) => civilTimesOf(counted, [])[figure]);
      expect(amounts).not.toContain(0);
      expect(amounts.reduce((sum, each) => sum + each, unlogged + sortieAddition)).toBe(value);
    }
  });
});

describe('a duty', () => {
  it.each([
    [['PC', 'UT', 'MP', 'XP'], '6.0 6.0 0.0 0.0 0.0'],
    [['IP', 'SP', 'IE', 'ME'], '6.0 6.0 0.0 6.0 0.0'],
    [['PI'], '1.5 0.0 1.5 0.0 0.0'],
    [['CP', 'AMC', 'constructor'], '4.5 0.0 0.0 0.0 0.0'],
  ])('of %j on a training mission counts as %s', (duties, figures) => {
    const civil = civilOf({ flights: duties.map((dutyPosition) => flown({ dutyPosition })) });
    expect(figuresOf(civil, 'total', 'pic', 'sic', 'instructor', 'dual')).toBe(figures);
  });

  it.each([
    ['PI', { pic: 10 }, '1.0 0.5'],
    ['PC', { sic: 15 }, '0.0 1.5'],
    ['PC', { pic: 0 }, '0.0 0.0'],
    ['PI', { solo: 15 }, '0.0 0.0'],
    ['PI', { pic: 15, sic: 15 }, '1.5 1.5'],
  ])('of %s gives way to the typed %j', (dutyPosition, faaTenths, figures) => {
    expect(
      figuresOf(civilOf({ flights: [flown({ dutyPosition, faaTenths })] }), 'pic', 'sic'),
    ).toBe(figures);
  });

  it('follows the pilot’s own table, in flights and totals alike', () => {
    const dutyRoles = withDutyRole(withDutyRole([], 'AMC', 'pic'), 'CP', 'sic');
    const civil = civilOf({
      profile: { dutyRoles },
      flights: [flown({ dutyPosition: 'amc', date: today })],
      broughtForward: [anEntry(hawk, { duties: [{ dutyPosition: 'CP', tenths: 1000 }] })],
    });
    expect(figuresOf(civil, 'pic', 'sic')).toBe('1.5 100.0');
    expect(formatDutyRoles(dutyRoles)).toMatch(/^PIC: PC, UT, MP, XP, AMC\..* SIC: PI, CP\./);
    expect(withDutyRole(dutyRoles, 'amc', 'total')).toEqual([{ duty: 'CP', role: 'sic' }]);
  });

  it('follows that table in the civil CSV', () => {
    const profile = { dutyRoles: withDutyRole([], 'PI', 'instructor') };
    const flights = [flown({ dutyPosition: 'PI' })];
    const csv = flightsAsCivilCsv(aLogbook({ profile, aircraft: [hawk], flights }));
    const [headings, cells] = csv.split('\r\n').map((line) => line.split(','));
    const under = (heading) => cells[headings.indexOf(heading)];
    expect(['PIC', 'CFI', 'SIC'].map(under)).toEqual(['1.5', '1.5', '']);
  });
});

it('marks what totals brought forward do not state, and estimates none of it', () => {
  const civil = civilOf({ profile: { sortieAdditionTenths: 2 }, broughtForward: [anEntry(hawk)] });
  expect(linesOf(modelTable(civil))).toEqual([
    'UH-60M: 100.0 0.0+ 0.0+ 0.0+ 0.0+ 0.0 0.0 0.0 0.0 0.0 0.0+ 0+ 0.0 0.0 0.0+ 100.0+',
  ]);
  expect(modelTable(civil).rows[0].note).toBe('by 15 Jan 2025');
  expect(figuresOf(civil, 'nightPic', 'nightLandings')).toBe('0.0 0');
});

it('marks night instruction when only the totals say that logged night flying held any', () => {
  const tenths = { night: 20 };
  const civil = civilOf({
    flights: [flown({ date: '2025-01-01', tenths })],
    broughtForward: [anEntry(hawk, { tenths, civilTenths: { dual: 20 } })],
  });
  expect(figuresOf(civil, 'dual', 'nightDual', 'nightPic')).toBe('2.0 0.0+ 2.0');
});

it('keeps an aircraft of unknown class in the total and asks about it, step by step', () => {
  const withFacts = (facts) => {
    const hip = anAircraft({ designation: 'Mi-17', ...facts });
    return civilOf({ aircraft: [hip], flights: [flown({ aircraftId: hip.id })] });
  };
  const asked = (facts) => aircraftQuestions(withFacts(facts)).map(({ asks }) => asks);
  const totals = pilotTimeGrid(withFacts({})).rows.map(({ label, cells }) => [
    label,
    cells[0].value,
  ]);

  expect(Object.fromEntries(totals)).toEqual({ Airplanes: 0, Rotorcraft: 0, 'Class not set': 15 });
  expect(civilAssumptions(withFacts({})).at(-1)).toContain('Mi-17');
  expect(asked({})).toEqual(['class']);
  expect(asked({ class: 'helicopter' })).toEqual(['engine']);
  expect(asked({ class: 'helicopter', engine: 'turbine' })).toEqual(['engines']);
  expect(asked({ class: 'helicopter', engine: 'turbine', engines: 2 })).toEqual([]);
  expect(asked({ class: 'other', engines: 0 })).toEqual([]);
});

it.each([10, 2000, 90_000])('agrees with the Army totals when entries state %i tenths', (day) => {
  const career = generateCareer({ seed: 17, flights: 600, today });
  const asOf = career.flights[200].date;
  const broughtForward = career.aircraft
    .filter(({ simulator }) => !simulator)
    .map((each) => anEntry(each, { asOf, tenths: { day, night: day, nvg: 5, hood: 5, sim: day } }));
  const logbook = { ...career, broughtForward };
  const { totals } = summarizeCareer(logbook);
  const { models } = summarizeCivil(logbook, today);
  const sum = (figure) => civilCell(models, figure).value;
  const shared = ['night', 'nvg', 'hood', 'weather', 'sim'];

  expect(sum('total')).toBe(totals.aircraft);
  expect(shared.map(sum)).toEqual(shared.map((figure) => totals[figure]));
  expect(sum('flights') + sum('simSessions')).toBe(totals.flights);
  expect(models.flatMap(({ unlogged }) => Object.values(unlogged)).every((each) => each >= 0)).toBe(
    true,
  );
});
