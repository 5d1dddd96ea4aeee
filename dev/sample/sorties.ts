import {
  loggedAfter,
  NO_COUNTS,
  NO_FAA_TENTHS,
  slicesToTenths,
  tenthsOf,
  totalTenths,
  withInstrumentLight,
  type ConditionSymbol,
  type Flight,
} from '@rotorbook/domain';

import type { Random } from './random';

type SliceRange = [symbol: ConditionSymbol, minTenths: number, maxTenths: number];
type SortiePattern = { weight: number; slices: SliceRange[]; tags: string[]; notes: string[] };

type Sortie = Pick<Flight, 'tenths' | 'slices' | 'notes'> & { tagName: string | null };

const patterns: SortiePattern[] = [
  {
    weight: 9,
    slices: [['D', 8, 30]],
    tags: ['Hoist', 'Sling load', 'Multi-ship', 'Mountain'],
    notes: [
      'Pinnacle and slope landings, winds 240 at 18.',
      'Range sweep, then a hot refuel at the FARP.',
      'Cross-country to Grafenwöhr with two passengers.',
      'Traffic patterns and roll-on landings.',
    ],
  },
  {
    weight: 3,
    slices: [
      ['D', 3, 10],
      ['NG', 10, 22],
    ],
    tags: ['Multi-ship', 'Hoist', 'Dust landings'],
    notes: ['Day recon of the LZ, goggles after sunset.', 'Air assault rehearsal, chalk two.'],
  },
  {
    weight: 3,
    slices: [['NG', 12, 28]],
    tags: ['Sling load', 'Dust landings'],
    notes: ['Zero illumination. Terrain flight on the north route.', 'Goggle failure drill.'],
  },
  {
    weight: 1,
    slices: [
      ['N', 5, 12],
      ['NG', 4, 9],
    ],
    tags: ['Emergency procedures'],
    notes: ['Unaided patterns at the airfield.'],
  },
  {
    weight: 3,
    slices: [
      ['D', 5, 14],
      ['H', 6, 14],
    ],
    tags: ['Instrument approach'],
    notes: ['ILS and RNAV to minimums, one hold.', 'Inadvertent IMC recovery.'],
  },
  {
    weight: 1,
    slices: [
      ['D', 6, 15],
      ['W', 3, 12],
    ],
    tags: ['Instrument approach'],
    notes: ['Filed IFR for the leg home. Broke out at 600 ft.'],
  },
];

const weighted = patterns.flatMap((pattern) => Array<SortiePattern>(pattern.weight).fill(pattern));

export const SAMPLE_TAG_NAMES = [...new Set(patterns.flatMap((pattern) => pattern.tags))];

export function aircraftSortie(random: Random): Sortie {
  const { slices, tags, notes } = random.pick(weighted);
  const flown = slices.map(([symbol, min, max]) => ({ symbol, tenths: random.between(min, max) }));
  return {
    tenths: slicesToTenths(flown),
    slices: withInstrumentLight(flown, false),
    tagName: random.chance(0.4) ? random.pick(tags) : null,
    notes: random.chance(0.3) ? random.pick(notes) : '',
  };
}

export function simulatorPeriod(random: Random): Sortie {
  return {
    tenths: tenthsOf({ sim: random.pick([15, 20, 20, 30]) }),
    slices: [],
    tagName: random.chance(0.6) ? 'Emergency procedures' : null,
    notes: random.chance(0.3) ? 'Engine failures and tail rotor malfunctions.' : '',
  };
}

const ROUTES = ['KHOP KBNA KHOP', 'KHOP KEOD', 'KEOD KPAH KHOP', 'KOZR KDHN KOZR', 'ETEB ETIC'];

/** Adds the landings, approaches, route and tag counts that a careful pilot logs. */
export function withDetails(flight: Flight, random: Random): Flight {
  const { tenths, slices, tagIds } = flight;
  const mode = slices.at(-1)?.symbol;
  if (!mode) return flight;
  const some = (time: number, most: number) => (time > 0 ? random.between(1, most) : 0);
  const isAway = random.chance(0.25);
  return {
    ...flight,
    route: isAway ? random.pick(ROUTES) : '',
    faaTenths: { ...NO_FAA_TENTHS, crossCountry: isAway ? totalTenths(tenths) : null },
    counts: {
      ...NO_COUNTS,
      dayLandings: some(tenths.day, 6),
      nightLandings: some(tenths.night, 5),
      approaches: some(tenths.hood + tenths.weather, 3),
      nvgOperations: some(tenths.nvg, 3),
    },
    tagCounts: random.chance(0.4)
      ? tagIds.map((tagId) => ({ tagId, mode, count: random.between(2, 6) }))
      : [],
  };
}

/** Makes one sortie of two flights: the earlier becomes its first part, in the other seat. */
export function asOneSortie(later: Flight, earlier: Flight, sortieId: string): [Flight, Flight] {
  const { date, tailNumber, mission, updatedAt } = later;
  const crewSeat = later.crewSeat === 'left' ? 'right' : 'left';
  return [
    { ...later, sortieId, loggedAt: loggedAfter(updatedAt), route: '', notes: '' },
    { ...earlier, sortieId, loggedAt: updatedAt, updatedAt, date, tailNumber, mission, crewSeat },
  ];
}
