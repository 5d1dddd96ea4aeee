import { broughtForwardSchema, type Aircraft, type BroughtForward } from '@rotorbook/domain';

import { aFlight, aLogbook, anAircraft, aSortie } from './builders';

/** 100.0 day hours as of 15 Jan 2025, unless told otherwise. */
export function anEntry(aircraft: Aircraft, fields: object = {}): BroughtForward {
  return broughtForwardSchema.parse({
    id: crypto.randomUUID(),
    updatedAt: aircraft.updatedAt,
    aircraftId: aircraft.id,
    asOf: '2025-01-15',
    tenths: { day: 1000 },
    ...fields,
  });
}

const named = (designation: string) => anAircraft({ designation });
const [mike, lima, creek] = [named('UH-60M'), named('UH-60L'), named('TH-67')];
const [huron, cessna, trainer] = [named('C-12'), named('C172'), named('2B60M')];
const redbird = anAircraft({ designation: 'Redbird FMX', simulator: true, civil: true });

type Sketch = Parameters<typeof aFlight>[0];

const flown = ({ id }: Aircraft, date: string, dutyPosition: string, fields: Sketch) =>
  aFlight({ aircraftId: id, date, dutyPosition, ...fields });

const inCessna = (date: string, duty: string, fields: Sketch) =>
  flown(cessna, date, duty, { tailNumber: 'N738GK', mission: '', ...fields });

/** A short career with one of everything, small enough to total by hand. */
export const mixedCareer = aLogbook({
  profile: { rank: 'CW3', displayName: 'Dana Whitfield', sortieAdditionTenths: 3 },
  aircraft: [mike, lima, creek, huron, cessna, trainer, redbird],
  broughtForward: [
    anEntry(lima, {
      asOf: '2019-12-31',
      tenths: { day: 7000, night: 3000, nvg: 2400, hood: 400, weather: 250, sim: 1200 },
      duties: Object.entries({ PI: 4000, PC: 4500, IP: 1500 }).map(([dutyPosition, tenths]) => ({
        dutyPosition,
        tenths,
      })),
      combatTenths: 3100,
      civilTenths: { crossCountry: 2200 },
      civilCounts: { flights: 500 },
    }),
  ],
  flights: [
    flown(creek, '2012-03-05', 'PI', { tenths: { day: 14, hood: 6 }, faaTenths: { dual: 14 } }),
    flown(lima, '2019-06-01', 'PC', { tenths: { night: 20, nvg: 20 } }),
    flown(lima, '2020-02-01', 'IP', { tenths: { day: 30 } }),
    flown(mike, '2024-08-10', 'PC', {
      mission: 'Combat',
      tenths: { day: 10, night: 35, nvg: 30 },
      faaTenths: { crossCountry: 40 },
      counts: { nightLandings: 4 },
    }),
    ...aSortie({ aircraftId: mike.id, date: '2025-09-01' }, [
      { dutyPosition: 'PI', tenths: { day: 12, weather: 5 } },
      { dutyPosition: 'SP', tenths: { night: 18, nvg: 11, hood: 7 }, counts: { nightLandings: 2 } },
    ]),
    flown(mike, '2026-01-20', 'CP', { tenths: { day: 16 } }),
    flown(trainer, '2026-02-02', 'PC', {
      tenths: { sim: 20 },
      slices: [
        { symbol: 'D', tenths: 5 },
        { symbol: 'W', tenths: 15 },
      ],
    }),
    flown(huron, '2026-03-03', 'PI', {
      route: 'KOZR KHOP',
      tenths: { day: 20, night: 12, weather: 9 },
      faaTenths: { crossCountry: 32 },
      counts: { nightLandings: 1, approaches: 2 },
    }),
    flown(huron, '2026-04-04', 'PC', { tenths: { day: 25 }, faaTenths: { pic: 15, sic: 10 } }),
    inCessna('2025-05-05', 'PI', {
      tenths: { day: 5, night: 10, hood: 3 },
      faaTenths: { sic: 0, dual: 15, crossCountry: 12 },
      counts: { nightLandings: 10 },
    }),
    inCessna('2025-07-07', 'PC', {
      tenths: { day: 22 },
      faaTenths: { solo: 22, crossCountry: 22 },
      counts: { dayLandings: 3 },
    }),
    flown(redbird, '2025-06-06', 'PI', { tenths: { sim: 11 }, faaTenths: { dual: 11 } }),
  ],
});
