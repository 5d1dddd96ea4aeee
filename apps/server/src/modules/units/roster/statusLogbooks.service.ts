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
  /** The flights for each rule that needs others. */
  flightsByRule: Map<Requirement, readonly StatusFlight[]>;
};

type RuleReading = Reading & { rule: Requirement };

/** How many flights each look back takes. The first nearly always holds a qualifying one. */
const LOOKS = [2, 30, null];

async function readRules(db: Knex, aviators: readonly JudgedAviator[]): Promise<Reading[]> {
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
    return { aviator, logbook, cuts: summingCuts(logbook, today, day), flightsByRule: new Map() };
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
async function addEarlierFlights(db: Knex, rules: readonly RuleReading[]): Promise<void> {
  if (rules.length === 0) return;
  const asked = rules.map(({ aviator, rule, cuts }) => ({
    userId: aviator.userId,
    through: shiftDays(cuts[0] ?? aviator.day, -1),
    aircraftIds: rule.aircraftIds,
    category: null,
    tagId: null,
    count: 1,
  }));
  const earlier = await selectNewestFlights(db, asked);
  rules.forEach(({ flightsByRule, rule, logbook }, index) =>
    flightsByRule.set(rule, logbook.flights.concat(earlier[index] ?? [])),
  );
}

async function addQualifyingFlights(db: Knex, currencies: readonly RuleReading[]): Promise<void> {
  let open = currencies;
  for (const count of LOOKS) {
    if (open.length === 0) return;
    const asked = open.map(({ aviator, rule }) => {
      const { aircraftIds, category, tagId } = rule;
      return { userId: aviator.userId, through: aviator.day, aircraftIds, category, tagId, count };
    });
    const found = await selectNewestFlights(db, asked);
    open = open.filter(({ flightsByRule, rule }, index) => {
      const flights = found[index] ?? [];
      flightsByRule.set(rule, flights);
      return flights.length === count && lacksQualifyingFlight(rule, flights);
    });
  }
}

/** For each aviator, a small part of their logbook that is judged just as the whole would be. */
export async function readStatusLogbooks(
  db: Knex,
  aviators: readonly JudgedAviator[],
): Promise<Reading[]> {
  const readings = await readRules(db, aviators);
  const rules = readings.flatMap((reading) =>
    reading.logbook.requirements.map((rule) => ({ ...reading, rule })),
  );
  await addSums(db, readings);
  await addEarlierFlights(
    db,
    rules.filter(({ rule, cuts }) => turnsOnEarlierFlying(rule, cuts)),
  );
  await addQualifyingFlights(
    db,
    rules.filter(({ rule }) => rule.kind === 'currency'),
  );
  return readings;
}
