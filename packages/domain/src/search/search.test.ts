import { aFlight, aLogbook, anAircraft, aSortie, aTag } from '@rotorbook/dev/sample/builders';
import { generateCareer } from '@rotorbook/dev/sample/career';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { listFlights, noteExcerpt, searchFlights } from '.';

const search = (flights, query, catalog) =>
  searchFlights(listFlights(flights), query, catalog).flatMap(({ parts }) => parts);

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
    expect(search(Object.values(flights), query, logbook)).toEqual(
      names.map((name) => flights[name]),
    );
  });

  it('leaves the list alone for a blank query', () => {
    expect(search(logbook.flights, ' \t', logbook)).toEqual(logbook.flights);
  });

  it('follows a renamed tag and an edited flight', () => {
    expect(search(logbook.flights, 'winch', logbook)).toEqual([]);
    const edited = { ...flights.lakota, notes: 'Winch check' };
    const renamed = { ...logbook, tags: [{ ...hoist, name: 'Winch' }] };
    expect(search([flights.tagged, flights.noted, edited], 'winch', renamed)).toEqual([
      flights.tagged,
      edited,
    ]);
  });

  describe('beside other words', () => {
    const medevac = anAircraft({ designation: 'HH-60M' });
    const notes = [
      'Gunnery table 3',
      'Gunnery table 4',
      'Gunnery  table\n6.',
      'Table 16',
      'Table IV',
    ];
    const gunnery = notes.map((each) => aFlight({ aircraftId: medevac.id, notes: each }));

    it.each([
      ['table 6', [2]],
      ['"table 6"', [2]],
      ['“gunnery table 6”', [2]],
      ['"table 1', [3]],
      ['"table 1"', []],
      ['"6 table"', []],
      ['table v', []],
      ['table 4 624', [1]],
      ['table 3 60', [0]],
      ['"HH-60M" ta 3', [0]],
      ['gunnery ""', [0, 1, 2]],
    ])('%s finds only what was meant', (query, places) => {
      expect(search(gunnery, query, { aircraft: [medevac], tags: [] })).toEqual(
        places.map((place) => gunnery[place]),
      );
    });
  });

  it('finds a whole sortie by words from different parts', () => {
    const parts = aSortie(blank, [{ route: 'KOZR-KDHN' }, { tagIds: [hoist.id] }, {}]);
    expect(search(aLogbook({ flights: parts }).flights, 'kdhn hoist', logbook)).toEqual(parts);
  });

  it('finds for two words just what it finds for both', () => {
    const career = generateCareer({ seed: 5, flights: 300, today: '2026-03-04' });
    const find = (query) => search(career.flights, query, career);
    const word = fc.stringMatching(/^(ing|ain|the|h-6|624|hop|and|ois|x{3})$/);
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
