import {
  type Day,
  lacksQualifyingFlight,
  type Requirement,
  type RosterLogbook,
  shiftDays,
  type StatusFlight,
  summingCuts,
  turnsOnEarlierFlying,
} from '@rotorbook/domain';
import type { Knex } from 'knex';

import { selectLiveByUser, type SharingAviator } from './roster.queries';
import { selectNewestFlights, selectSummedFlights } from './statusFlights.queries';

export type JudgedAviator = SharingAviator & { today: Day; day: Day };

type Reading = {
  aviator: JudgedAviator;
  cuts: Day[];
  /** Its flights are sums, which is all that most minimums need. */
  logbook: RosterLogbook;
  /** The flights for each requirement that needs others. */
  flightsByRequirement: Map<Requirement, readonly StatusFlight[]>;
};

type RequirementReading = Reading & { requirement: Requirement };

/** How many flights each look back takes. The first nearly always holds a qualifying one. */
const LOOKS = [2, 30, null];

async function readRequirements(db: Knex, aviators: readonly JudgedAviator[]): Promise<Reading[]> {
  const userIds = aviators.map(({ userId }) => userId);
  const aircraft = await selectLiveByUser(db, 'aircraft', userIds);
  const tags = await selectLiveByUser(db, 'tag', userIds);
  const requirements = await selectLiveByUser(db, 'requirement', userIds);
  return aviators.map((aviator) => {
    const { userId, birthMonth, today, day } = aviator;
    const logbook = {
      profile: { birthMonth },
      aircraft: aircraft.get(userId) ?? [],
      tags: tags.get(userId) ?? [],
      requirements: requirements.get(userId) ?? [],
      flights: [],
    };
    return {
      aviator,
      logbook,
      cuts: summingCuts(logbook, today, day),
      flightsByRequirement: new Map(),
    };
  });
}

async function addSums(db: Knex, readings: readonly Reading[]): Promise<void> {
  const asked = readings.map(({ aviator: { userId, day }, logbook, cuts }) => {
    const countedTagIds = logbook.requirements.flatMap(({ kind, tagId }) =>
      kind === 'semiannual_min' && tagId ? [tagId] : [],
    );
    return { userId, through: day, cuts, countedTagIds };
  });
  const sums = await selectSummedFlights(db, asked);
  readings.forEach(({ logbook }, index) => (logbook.flights = sums[index] ?? []));
}

/** Any one earlier flight in its aircraft tells a young minimum all that it asks. */
async function addEarlierFlights(
  db: Knex,
  requirements: readonly RequirementReading[],
): Promise<void> {
  if (requirements.length === 0) return;
  const asked = requirements.map(({ aviator, requirement, cuts }) => ({
    userId: aviator.userId,
    through: shiftDays(cuts[0] ?? aviator.day, -1),
    aircraftIds: requirement.aircraftIds,
    category: null,
    tagId: null,
    count: 1,
  }));
  const earlier = await selectNewestFlights(db, asked);
  requirements.forEach(({ flightsByRequirement, requirement, logbook }, index) =>
    flightsByRequirement.set(requirement, logbook.flights.concat(earlier[index] ?? [])),
  );
}

async function addQualifyingFlights(
  db: Knex,
  currencies: readonly RequirementReading[],
): Promise<void> {
  let open = currencies;
  for (const count of LOOKS) {
    if (open.length === 0) return;
    const asked = open.map(({ aviator, requirement }) => {
      const { aircraftIds, category, tagId } = requirement;
      return { userId: aviator.userId, through: aviator.day, aircraftIds, category, tagId, count };
    });
    const found = await selectNewestFlights(db, asked);
    open = open.filter(({ flightsByRequirement, requirement }, index) => {
      const flights = found[index] ?? [];
      flightsByRequirement.set(requirement, flights);
      return flights.length === count && lacksQualifyingFlight(requirement, flights);
    });
  }
}

/** For each aviator, a small part of their logbook that is judged just as the whole would be. */
export async function readStatusLogbooks(
  db: Knex,
  aviators: readonly JudgedAviator[],
): Promise<Reading[]> {
  const readings = await readRequirements(db, aviators);
  const requirements = readings.flatMap((reading) =>
    reading.logbook.requirements.map((requirement) => ({ ...reading, requirement })),
  );
  await addSums(db, readings);
  await addEarlierFlights(
    db,
    requirements.filter(({ requirement, cuts }) => turnsOnEarlierFlying(requirement, cuts)),
  );
  await addQualifyingFlights(
    db,
    requirements.filter(({ requirement }) => requirement.kind === 'currency'),
  );
  return readings;
}
