import { aFlight, aLogbook, anAircraft } from '@rotorbook/dev/sample/builders';
import { anEntry } from '@rotorbook/dev/sample/mixedCareer';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { hoursBeyondEntry } from '../broughtForward';
import { shiftDays } from '../day';
import { summarizeCareer } from './career.service';
import { summarizeFlights, totalsOf } from './totals.service';
import { BREAKDOWNS, TOTAL_CATEGORIES } from './totals.types';

const fleet = ['UH-60M', 'UH-72A', '2B60M'].map((designation) => anAircraft({ designation }));
const [blackHawk, lakota, trainer] = fleet;

const flown = (fields) => aFlight({ aircraftId: blackHawk.id, ...fields });
const carried = (fields) => anEntry(blackHawk, fields);
const careerOf = (broughtForward, flights = [], through = undefined) =>
  summarizeCareer(aLogbook({ aircraft: fleet, broughtForward, flights }), through);
const hoursBy = (rows) => rows.map((row) => [row.label, row.total]);
const sum = (rows, figure) => rows.reduce((total, row) => total + row[figure], 0);

it('caps unaided night flight by flight', () => {
  const flights = [{ night: 10, nvg: 10, nvs: 10 }, { night: 10 }].map((tenths) =>
    flown({ tenths }),
  );
  expect(summarizeFlights(flights, fleet).totals).toMatchObject({ night: 20, unaided_night: 10 });
});

it('takes two spellings of a mission for one', () => {
  const flights = ['Medevac', 'MEDEVAC', ''].map((mission) => flown({ mission }));
  expect(hoursBy(summarizeFlights(flights, fleet).mission)).toEqual([
    ['Medevac', 30],
    ['No mission', 15],
  ]);
});

describe('hours brought forward', () => {
  it("stand in for that aircraft's flights up to and on their date", () => {
    const flights = [
      flown({ date: '2025-01-15' }),
      flown({ date: '2025-01-16', tenths: { day: 20 } }),
      flown({ date: '2025-01-01', tenths: { day: 30 }, aircraftId: lakota.id }),
    ];
    const career = careerOf([carried({})], flights);
    expect(career.totals).toMatchObject({ total: 1050, flights: 3 });
    expect(hoursBy(career.aircraft)).toEqual([
      ['UH-60M', 1020],
      ['UH-72A', 30],
    ]);
    expect(career.carried[0].covered.totals).toMatchObject({ total: 15, flights: 1 });
  });

  it('count once when two devices each entered them', () => {
    const first = carried({ updatedAt: '2026-01-01T20:00:00+09:00' });
    const last = carried({ updatedAt: '2026-01-01T12:00:00.000Z', tenths: { day: 900 } });
    expect(careerOf([first, last]).totals.total).toBe(900);
    expect(careerOf([last, first]).totals.total).toBe(900);
  });

  it('take from their flights the duties and missions that they do not state', () => {
    const entry = carried({ duties: [{ dutyPosition: 'pc', tenths: 400 }], combatTenths: 0 });
    const flights = [
      flown({ mission: 'Combat' }),
      flown({ mission: 'Imminent danger', dutyPosition: 'PI', tenths: { day: 20 } }),
    ];
    const { duty, mission } = careerOf([entry], flights);
    expect(hoursBy(duty)).toEqual([
      ['PC', 400],
      ['PI', 20],
      ['Not itemized', 580],
    ]);
    expect(hoursBy(mission)).toEqual([
      ['Imminent danger', 20],
      ['Combat', 15],
      ['Not itemized', 965],
    ]);
  });

  it('keep simulator duty out of aircraft time', () => {
    const entry = carried({ tenths: { sim: 500 }, duties: [{ dutyPosition: 'PC', tenths: 200 }] });
    expect(careerOf([entry]).duty[0]).toMatchObject({ label: 'PC', aircraft: 0, sim: 200 });
  });

  it('are left out of a career that ends before their date', () => {
    const flights = [flown({ date: '2025-01-10' }), flown({ date: '2025-01-15' })];
    expect(careerOf([carried({})], flights, '2025-01-14')).toMatchObject({
      totals: { total: 15 },
      leftOut: [{ label: 'UH-60M', asOf: '2025-01-15', tenths: 1000 }],
    });
  });

  it.each([
    ['the aircraft', trainer, [carried({ tenths: { day: 1000, sim: 1200 } })]],
    ['its simulator', blackHawk, [carried({}), anEntry(trainer, { tenths: { sim: 1200 } })]],
  ])('as sim time under %s hold the sessions logged under the other', (_, logged, entries) => {
    const flights = [
      flown({ aircraftId: logged.id, date: '2025-01-10', tenths: { sim: 60 } }),
      flown({ aircraftId: logged.id, date: '2025-01-20', tenths: { sim: 15 } }),
    ];
    const career = careerOf(entries, flights);
    expect(career.totals.sim).toBe(1215);
    expect(
      career.carried.flatMap(({ entry, covered }) =>
        hoursBeyondEntry(entry.tenths, covered.totals),
      ),
    ).toEqual([]);
  });

  it('hold no kind of time that they do not have', () => {
    const flights = [flown({ tenths: { sim: 20 } }), flown({ aircraftId: lakota.id })];
    const career = careerOf([carried({}), anEntry(lakota, { tenths: { sim: 300 } })], flights);
    expect(career.logged).toMatchObject({ aircraft: 15, sim: 20 });
  });

  it('share one simulator’s sessions between the two models that it serves', () => {
    const aircraft = ['UH-60A', 'UH-60L', '2B38'].map((designation) => anAircraft({ designation }));
    const broughtForward = aircraft
      .slice(0, 2)
      .map((each) => anEntry(each, { tenths: { sim: 40 } }));
    const flights = [20, 20, 20].map((sim) =>
      flown({ aircraftId: aircraft[2].id, tenths: { sim } }),
    );
    expect(summarizeCareer({ aircraft, broughtForward, flights }).totals.sim).toBe(80);
  });

  it.each([
    [{ day: 50 }, { aircraft: 70, day: 40, night: 30 }],
    [
      { day: 90, night: 10 },
      { aircraft: 100, day: 70, night: 30 },
    ],
  ])('of %j give way to flights that hold more', (tenths, totals) => {
    const flights = [flown({ tenths: { day: 40, night: 30 } })];
    expect(careerOf([carried({ tenths })], flights).totals).toMatchObject(totals);
  });
});

describe('any career', () => {
  const upTo = (max) => fc.integer({ min: 0, max });
  const day = upTo(60).map((days) => shiftDays('2025-01-01', days));
  const aircraftId = fc.constantFrom(...fleet.map(({ id }) => id));
  const flying = (max) =>
    fc.tuple(upTo(max), upTo(max), upTo(max), upTo(max)).map(([day, night, nvg, hood]) => ({
      day: day + 1,
      night,
      nvg: Math.min(nvg, night),
      hood: Math.min(hood, day),
    }));
  const flight = fc
    .record({
      date: day,
      aircraftId,
      dutyPosition: fc.constantFrom('PI', 'PC', 'IP', 'constructor'),
      mission: fc.constantFrom('', 'Training', 'Combat', 'Imminent danger', 'Not itemized'),
      tenths: fc.oneof(
        flying(40),
        upTo(40).map((sim) => ({ sim: sim + 1 })),
      ),
    })
    .map(aFlight);
  const entry = fc
    .tuple(aircraftId, day, flying(200), upTo(50), fc.option(upTo(200)), fc.option(upTo(200)))
    .map(([aircraftId, asOf, tenths, sim, duty, combat]) =>
      carried({
        aircraftId,
        asOf,
        tenths: { ...tenths, sim },
        duties: duty === null ? [] : [{ dutyPosition: 'PC', tenths: Math.min(duty, tenths.day) }],
        combatTenths: combat && Math.min(combat, tenths.day),
      }),
    );
  const logbooks = fc
    .tuple(fc.array(flight, { maxLength: 40, size: 'max' }), fc.array(entry, { maxLength: 4 }))
    .map(([flights, broughtForward]) => aLogbook({ aircraft: fleet, flights, broughtForward }));
  const holds = (check) => fc.assert(fc.property(logbooks, check), { seed: 759, numRuns: 200 });

  it('has breakdowns that each add up to its totals', () => {
    holds((logbook) => {
      for (const summary of [summarizeCareer(logbook), summarizeFlights(logbook.flights, fleet)]) {
        expect(summary.totals.flights).toBe(logbook.flights.length);
        for (const figure of ['flights', 'total', 'aircraft', 'sim']) {
          const sums = BREAKDOWNS.map((by) => sum(summary[by], figure));
          expect(sums).toEqual(BREAKDOWNS.map(() => summary.totals[figure]));
          expect(BREAKDOWNS.flatMap((by) => summary[by]).every((row) => row[figure] >= 0)).toBe(
            true,
          );
        }
        for (const category of TOTAL_CATEGORIES) {
          expect(sum(summary.aircraft, category)).toBe(summary.totals[category]);
        }
      }
    });
  });

  it('is never less than its flights or its entries, nor more than both together', () => {
    holds((logbook) => {
      const career = summarizeCareer(logbook);
      const logged = summarizeFlights(logbook.flights, fleet);
      const entered = totalsOf(career.carried.map(({ entry }) => entry));
      for (const category of TOTAL_CATEGORIES) {
        expect(career.totals[category]).toBeGreaterThanOrEqual(logged.totals[category]);
      }
      for (const kind of ['aircraft', 'sim']) {
        expect(career.totals[kind]).toBeGreaterThanOrEqual(entered[kind]);
        expect(career.totals[kind]).toBeLessThanOrEqual(entered[kind] + logged.totals[kind]);
      }
      const shrunk = BREAKDOWNS.flatMap((by) =>
        logged[by].filter((row) => row.total > career[by].find(({ key }) => key === row.key).total),
      );
      expect(shrunk).toEqual([]);
    });
  });
});
