import {
  type Day,
  lacksQualifyingFlight,
  type Requirement,
  type RosterLogbook,
  type StatusFlight,
  summedSince,
  turnsOnEarlierFlying,
  compareText,
} from '@rotorbook/domain';
import type { Knex } from 'knex';

import {
  type OlderFlights,
  selectFlightsSince,
  selectLiveByUser,
  selectOlderFlights,
  type SharingAviator,
} from './roster.queries';

export type JudgedAviator = SharingAviator & { today: Day; day: Day };
type Reading = { aviator: JudgedAviator; logbook: RosterLogbook; since: Day };
type OpenRule = { reading: Reading; rule: Requirement };

/** Nearly always holds a lapsed currency's last qualifying flight. */
const FIRST_LOOK_FLIGHTS = 12;

async function readRecent(db: Knex, aviators: readonly JudgedAviator[]): Promise<Reading[]> {
  const userIds = aviators.map(({ userId }) => userId);
  const aircraft = await selectLiveByUser(db, 'aircraft', userIds);
  const tags = await selectLiveByUser(db, 'tag', userIds);
  const requirements = await selectLiveByUser(db, 'requirement', userIds);

  const readings = aviators.map((aviator): Reading => {
    const { userId, birthMonth, today, day } = aviator;
    const logbook = {
      profile: { birthMonth },
      aircraft: aircraft.get(userId) ?? [],
      tags: tags.get(userId) ?? [],
      requirements: requirements.get(userId) ?? [],
      flights: [],
    };
    return { aviator, logbook, since: summedSince(logbook, today, day) };
  });
  const flights = await selectFlightsSince(
    db,
    readings.map(({ aviator, since }) => ({ userId: aviator.userId, since })),
  );
  readings.forEach(({ logbook }, index) => (logbook.flights = flights[index] ?? []));
  return readings;
}

function olderFlightsFor({ reading, rule }: OpenRule, count: number | null): OlderFlights {
  const { kind, aircraftIds, category, tagId } = rule;
  const scope = { userId: reading.aviator.userId, before: reading.since, aircraftIds, tagId };
  // Any one flight in its aircraft tells a minimum all that it asks.
  return kind === 'currency'
    ? { ...scope, category, count }
    : { ...scope, category: null, count: 1 };
}

/** Finds the older flights that each open rule turns on, and adds them to `found` by id. */
async function lookBack(
  db: Knex,
  open: readonly OpenRule[],
  count: number | null,
  found: Map<Reading, Map<unknown, StatusFlight>>,
): Promise<void> {
  const answers = await selectOlderFlights(
    db,
    open.map((each) => olderFlightsFor(each, count)),
  );
  const stillOpen = open.filter(({ reading, rule }, index) => {
    const older = answers[index] ?? [];
    for (const flight of older) found.get(reading)?.set(flight.id, flight);
    return (
      older.length === count &&
      lacksQualifyingFlight(rule, [...reading.logbook.flights, ...older], reading.aviator.day)
    );
  });
  if (stillOpen.length > 0) await lookBack(db, stillOpen, null, found);
}

/** For each aviator, a part of their logbook that is judged just as the whole would be. */
export async function readStatusLogbooks(db: Knex, aviators: readonly JudgedAviator[]) {
  const readings = await readRecent(db, aviators);
  const open = readings.flatMap((reading) => {
    const { aviator, logbook, since } = reading;
    return logbook.requirements
      .filter(
        (rule) =>
          lacksQualifyingFlight(rule, logbook.flights, aviator.day) ||
          turnsOnEarlierFlying(rule, since),
      )
      .map((rule) => ({ reading, rule }));
  });
  const found = new Map(readings.map((reading) => [reading, new Map<unknown, StatusFlight>()]));
  await lookBack(db, open, FIRST_LOOK_FLIGHTS, found);

  return [...found].map(([{ aviator, logbook }, byId]) => {
    const older = [...byId.values()].sort((a, b) => compareText(b.date, a.date));
    return { aviator, logbook: { ...logbook, flights: [...logbook.flights, ...older] } };
  });
}
