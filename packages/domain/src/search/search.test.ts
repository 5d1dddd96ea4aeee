import { aFlight, aLogbook, anAircraft, aTag } from '@rotorbook/dev/sample/builders';
import { generateCareer } from '@rotorbook/dev/sample/career';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { noteExcerpt, searchFlights } from './search.service';

const [hawk, lakota] = [anAircraft(), anAircraft({ designation: 'UH-72A' })];
const hoist = aTag({ name: 'Hoist' });
const blank = { aircraftId: hawk.id, tailNumber: '', mission: '' };
const flights = {
  tagged: aFlight({ ...blank, tagIds: [hoist.id], mission: 'Training' }),
  noted: aFlight({ ...blank, notes: 'HOIST (wet) with Łukasz\nat Grafenwöhr, O’Neil’s pad' }),
  tailed: aFlight({ ...blank, tailNumber: '08-20123', mission: 'Évacuation' }),
  lakota: aFlight({ ...blank, aircraftId: lakota.id }),
};
const logbook = aLogbook({
  aircraft: [hawk, lakota],
  tags: [hoist],
  flights: Object.values(flights),
});

describe('searchFlights', () => {
  it.each([
    ['hoist', ['tagged', 'noted']],
    ['  HOI ', ['tagged', 'noted']],
    ['train hoist', ['tagged']],
    ['08-20123', ['tailed']],
    ['0820123', ['tailed']],
    ['123', ['tailed']],
    ['evacuation', ['tailed']],
    ['tráining', ['tagged']],
    ['lukasz grafenwohr', ['noted']],
    ["o'neil", ['noted']],
    ['(wet', ['noted']],
    ['uh72', ['lakota']],
    ['hoist 08-20123', []],
    ['-', []],
    ['.*', []],
  ])('finds %j', (query, names) => {
    expect(searchFlights(Object.values(flights), query, logbook)).toEqual(
      names.map((name) => flights[name]),
    );
  });

  it('leaves the list alone for a blank query', () => {
    expect(searchFlights(logbook.flights, ' \t', logbook)).toBe(logbook.flights);
  });

  it('follows a renamed tag and an edited flight', () => {
    expect(searchFlights(logbook.flights, 'winch', logbook)).toEqual([]);
    const edited = { ...flights.lakota, notes: 'Winch check' };
    const renamed = { ...logbook, tags: [{ ...hoist, name: 'Winch' }] };
    expect(searchFlights([flights.tagged, flights.noted, edited], 'winch', renamed)).toEqual([
      flights.tagged,
      edited,
    ]);
  });

  it('finds for two words just what it finds for both', () => {
    const career = generateCareer({ seed: 5, flights: 300, today: '2026-03-04' });
    const find = (query) => searchFlights(career.flights, query, career);
    const word = fc.stringMatching(/^[aeinorstH0-3-]{1,3}$/);
    fc.assert(
      fc.property(word, word, (first, second) => {
        const bySecond = new Set(find(second));
        expect(find(`${first} ${second}`)).toEqual(
          find(first).filter((each) => bySecond.has(each)),
        );
      }),
      { seed: 6 },
    );
  });
});

describe('noteExcerpt', () => {
  it.each([
    ['grafen', '…Łukasz at Grafenwöhr, O’Neil’s pad'],
    ['wet', 'HOIST (wet) with Łukasz at Grafenwöhr, O’Neil’s pad'],
    ['sling', null],
    ['', null],
  ])('for %j', (query, excerpt) => {
    expect(noteExcerpt(flights.noted.notes, query)).toBe(excerpt);
  });
});
