import {
  NO_COUNTS,
  NO_FAA_TENTHS,
  partsOf,
  shiftDays,
  shiftMonths,
  type Aircraft,
  type Day,
  type Flight,
  type Logbook,
} from '@rotorbook/domain';
import { TAG_COLORS } from '@rotorbook/theme';

import { aLogbook, anAircraft, aRequirement, aTag } from './builders';
import { careerRequirements } from './careerRequirements';
import { seededRandom, type Random } from './random';
import {
  aircraftSortie,
  asOneSortie,
  SAMPLE_TAG_NAMES,
  simulatorPeriod,
  withDetails,
} from './sorties';

type CareerOptions = { seed: number; flights: number; today: Day };

const DAYS_PER_FLIGHT = 3.5;
const SORTIE_EVERY = 11;
const LONGEST_CAREER_DAYS = 30 * 365;
/** The second aircraft goes unflown for this long, so that its 60-day currency has lapsed. */
const SECOND_AIRCRAFT_IDLE_DAYS = 66;

const TAILS: Record<string, string[]> = {
  'UH-72A': ['0872044', '1272231', '1472318', ''],
  'UH-60L': ['9426571', '9626702', '0026865', ''],
  'UH-60M': ['1320624', '1220456', '0820123', '1520741', '1320624', '1220456', ''],
};

/** `stage` runs from 0, the first day of flight school, to 1, today. */
function dutyAt(stage: number, random: Random): string {
  if (stage < 0.3) return 'PI';
  return random.pick(stage < 0.7 ? ['PC', 'PC', 'PC', 'PI'] : ['PC', 'PC', 'PC', 'IP', 'IP', 'PI']);
}

function missionAt(stage: number, random: Random): string {
  if (stage > 0.35 && stage < 0.48) return 'Combat';
  if (stage > 0.62 && stage < 0.67) return 'Imminent danger';
  if (stage < 0.08 || random.chance(0.75)) return 'Training';
  return random.chance(0.85) ? 'Service' : 'Maintenance test';
}

/**
 * A believable career that ends yesterday: flight school, two models of one aircraft, a deployment
 * and simulator periods. It has green, amber and red items on `today`. 1,500 flights are about
 * 3,000 hours. `flights` counts records, and some pairs of them are one sortie.
 */
export function generateCareer({ seed, flights: count, today }: CareerOptions): Logbook {
  const random = seededRandom(seed);
  const model = (designation: string, archived = false) =>
    anAircraft({ id: random.uuid(), designation, archived });
  const trainer = model('UH-72A', true);
  const secondary = model('UH-60L');
  const primary = model('UH-60M');
  const simulator = model('2B60M');
  const tags = SAMPLE_TAG_NAMES.map((name, index) =>
    aTag({ id: random.uuid(), name, color: TAG_COLORS[index % TAG_COLORS.length] }),
  );
  const tagIdsOf = (name: string | null) =>
    tags.filter((tag) => tag.name === name).map((tag) => tag.id);

  function aircraftAt(stage: number, daysAgo: number): Aircraft {
    if (stage < 0.08) return trainer;
    if (stage < 1 && random.chance(0.09)) return simulator;
    const flewSecondary = stage < 0.5 || random.chance(0.2);
    return flewSecondary && daysAgo >= SECOND_AIRCRAFT_IDLE_DAYS ? secondary : primary;
  }

  const spacing = Math.min(DAYS_PER_FLIGHT, LONGEST_CAREER_DAYS / count);
  const plain = Array.from({ length: count }, (_, index): Flight => {
    const stage = 1 - index / count;
    const daysAgo = 1 + Math.floor((index === 0 ? 0 : index + random.next()) * spacing);
    const date = shiftDays(today, -daysAgo);
    const aircraft = aircraftAt(stage, daysAgo);
    const sortie = aircraft.simulator ? simulatorPeriod(random) : aircraftSortie(random);
    return {
      id: random.uuid(),
      updatedAt: `${date}T00:00:00.000Z`,
      deleted: false,
      date,
      aircraftId: aircraft.id,
      tailNumber: random.pick(TAILS[aircraft.designation] ?? ['']),
      mission: aircraft.simulator ? 'Training' : missionAt(stage, random),
      dutyPosition: dutyAt(stage, random),
      crewSeat: random.pick(['left', 'right'] as const),
      tenths: sortie.tenths,
      tagIds: tagIdsOf(sortie.tagName),
      notes: sortie.notes,
      source: 'manual',
      sortieId: null,
      loggedAt: `${date}T00:00:00.000Z`,
      slices: sortie.slices,
      route: '',
      counts: NO_COUNTS,
      faaTenths: NO_FAA_TENTHS,
      tagCounts: [],
    };
  });

  const flights = plain.map((flight) =>
    random.chance(0.6) ? withDetails(flight, random) : { ...flight, slices: [] },
  );
  for (let at = 1; at < count; at += SORTIE_EVERY) {
    const [later, earlier] = flights.slice(at, at + 2);
    if (later && later.aircraftId === earlier?.aircraftId) {
      flights.splice(at, 2, ...asOneSortie(later, earlier, random.uuid()));
    }
  }

  const [hoistTagId = null] = tagIdsOf('Hoist');
  return aLogbook({
    // The birth month puts today a little past the middle of a period.
    profile: {
      displayName: 'Marisol Reyes',
      rank: 'CW3',
      birthMonth: partsOf(shiftMonths(today, 2)).month,
    },
    aircraft: [primary, secondary, simulator, trainer],
    tags,
    flights,
    requirements: careerRequirements({ today, primary, secondary, hoistTagId }).map((requirement) =>
      aRequirement({ id: random.uuid(), createdOn: shiftMonths(today, -24), ...requirement }),
    ),
  });
}
