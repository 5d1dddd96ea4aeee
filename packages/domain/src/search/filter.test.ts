import { aFlight, aLogbook, anAircraft, aSortie, aTag } from '@rotorbook/dev/sample/builders';
import { generateCareer } from '@rotorbook/dev/sample/career';
import { describe, expect, it } from 'vitest';

import { summarizeFlights } from '../reports/totals.service';
import {
  countFilterChoices,
  facetValues,
  filterFlights,
  formatCategorySums,
  listByMonth,
  listFlights,
  readFlightFilter,
  recentStarts,
  toggleFacetValue,
} from '.';

const [hawk, sim] = [anAircraft(), anAircraft({ designation: '2B60M' })];
const hoist = aTag();
const goggles = aFlight({
  date: '2026-03-01',
  aircraftId: hawk.id,
  tenths: { day: 5, night: 18, nvg: 18 },
  tagIds: [hoist.id],
});
const unaided = aFlight({
  date: '2026-02-28',
  aircraftId: hawk.id,
  tenths: { night: 10 },
  mission: '',
  dutyPosition: 'PI',
});
const period = aFlight({
  date: '2026-02-01',
  aircraftId: sim.id,
  tenths: { sim: 20 },
  dutyPosition: 'PI',
});
const flights = [goggles, unaided, period];

describe('filterFlights', () => {
  it.each([
    ['both ends of a date range', { from: '2026-02-01', to: '2026-02-28' }, [unaided, period]],
    ['a range that ends before it starts', { from: '2026-03-01', to: '2026-02-01' }, []],
    ['an aircraft', { aircraftIds: [sim.id] }, [period]],
    ['a mission', { missions: ['Training'] }, [goggles, period]],
    ['no mission', { missions: [''] }, [unaided]],
    ['a duty', { duties: ['PC'] }, [goggles]],
    ['either of two categories', { categories: ['nvg', 'sim'] }, [goggles, period]],
    ['a derived category', { categories: ['unaided_night'] }, [unaided]],
    ['a tag', { tagIds: [hoist.id] }, [goggles]],
    ['two filters together', { duties: ['PI'], categories: ['night'] }, [unaided]],
    ['empty lists', { tagIds: [], duties: [] }, flights],
  ])('takes %s', (_, filter, expected) => {
    expect(filterFlights(listFlights(flights), filter)).toEqual(listFlights(expected));
  });

  it('takes missions and duties in any letter case, as a report does', () => {
    const spelled = ['Medevac', 'MEDEVAC', 'medevac'].map((word) =>
      aFlight({ mission: word, dutyPosition: word }),
    );
    for (const facet of ['missions', 'duties']) {
      expect(filterFlights(listFlights(spelled), { [facet]: ['MEDEVAC'] })).toHaveLength(3);
      expect(toggleFacetValue({ [facet]: ['MEDEVAC'] }, facet, 'Medevac')).toEqual({});
    }
    expect(summarizeFlights(spelled, [])).toMatchObject({
      mission: [{ flights: 3 }],
      duty: [{ flights: 3 }],
    });
  });

  it('counts a sortie once, with the hours of the parts that pass', () => {
    const parts = aSortie({}, [
      { dutyPosition: 'PI', tenths: { day: 9 }, tagIds: [hoist.id] },
      { dutyPosition: 'PC', tenths: { night: 8 } },
    ]);
    const listed = listFlights(aLogbook({ flights: parts }).flights);
    const tally = (filter) => listByMonth(filterFlights(listed, filter));
    expect(tally({})).toMatchObject({ count: 1, tenths: 17 });
    expect(tally({ tagIds: [hoist.id] })).toMatchObject({ count: 1, tenths: 17 });
    expect(tally({ duties: ['PC'] })).toMatchObject({ tenths: 8, entries: [{}, { parts }] });
    expect(tally({ duties: ['PC'], categories: ['day'] }).count).toBe(0);
    expect(summarizeFlights(parts, []).totals.flights).toBe(1);
  });

  it('lists exactly the hours behind each row of a report', () => {
    const career = generateCareer({ seed: 9, flights: 500, today: '2026-03-04' });
    const summary = summarizeFlights(career.flights, career.aircraft);
    for (const [by, facet] of Object.entries({
      aircraft: 'aircraftIds',
      duty: 'duties',
      mission: 'missions',
    })) {
      for (const row of summary[by]) {
        const { count, tenths } = listByMonth(
          filterFlights(listFlights(career.flights), { [facet]: [row.key] }),
        );
        expect([count, tenths]).toEqual([row.flights, row.total]);
      }
    }
  });
});

it('heads each month with its count and hours', () => {
  expect(listByMonth(listFlights(flights))).toEqual({
    count: 3,
    tenths: 53,
    entries: [
      { month: '2026-03', count: 1, tenths: 23 },
      ...listFlights([goggles]),
      { month: '2026-02', count: 2, tenths: 30 },
      ...listFlights([unaided, period]),
    ],
  });
});

it('sums the categories that a filter names', () => {
  expect(formatCategorySums(listFlights(flights), { categories: ['total', 'night'] })).toEqual([
    'Night 2.8',
  ]);
});

it('offers the duties and missions that were flown, the commonest first', () => {
  expect(facetValues(aLogbook({ flights }))).toMatchObject({
    duties: ['PI', 'PC'],
    missions: ['Training', ''],
  });
});

it('turns a choice on and off, and counts a date range once', () => {
  const dates = { from: '2026-02-01', to: '2026-02-28' };
  const on = toggleFacetValue(dates, 'duties', 'PC');
  expect(countFilterChoices(on)).toBe(2);
  expect(toggleFacetValue(on, 'duties', 'PC')).toEqual(dates);
});

it('counts today as one of the recent days', () => {
  expect(recentStarts('2026-03-31').map(({ start }) => start)).toEqual([
    '2026-03-02',
    '2026-01-01',
    '2025-04-01',
  ]);
});

describe('readFlightFilter', () => {
  it('reads a link', () => {
    expect(readFlightFilter('{"categories":["nvg"]}')).toEqual({ categories: ['nvg'] });
  });

  it.each(['{"duties":', 'null', '{"from":"2026-02-30"}', '{"categories":["dusk"]}'])(
    'refuses %s',
    (json) => {
      expect(readFlightFilter(json)).toBeNull();
    },
  );
});
