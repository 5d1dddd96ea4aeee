import {
  type AviatorDetail,
  type Day,
  dayInZone,
  daysBetween,
  laterDaySchema,
  recentFlying,
  type Roster,
  shareDetail,
  shareReadiness,
  sumOfTenths,
} from '@rotorbook/domain';
import type { Knex } from 'knex';

import type { ServerContext } from '../../../context';
import { Refusal } from '../../../refusal';
import { readLogbook, todayOf } from '../../logbook/logbook.service';
import { batchesOf } from '../batches';
import type { UnitCall } from '../unitCall';
import { readAsManager } from '../units.service';
import { selectSharingAviators, type SharingAviator } from './roster.queries';
import { type JudgedAviator, readStatusLogbooks } from './statusLogbooks.service';

/** Bounds the memory that a large unit takes, and how long others wait for the process. */
const AVIATORS_AT_ONCE = 150;
const LAST_ZONE_ON_EARTH = 'Etc/GMT+12';

export function refusePastDay(context: ServerContext, on?: Day): void {
  if (!on) return;
  const { error } = laterDaySchema(dayInZone(context.now(), LAST_ZONE_ON_EARTH)).safeParse({ on });
  if (error?.issues[0]) throw new Refusal(400, 'past_day', error.issues[0].message);
}

function withDays(context: ServerContext, aviator: SharingAviator, on?: Day): JudgedAviator {
  const today = todayOf(context, aviator);
  return { ...aviator, today, day: on && on > today ? on : today };
}

function identityOf({ userId, name, lastSyncedAt, timeZone, today }: JudgedAviator) {
  return {
    userId,
    name,
    lastSyncedAt: lastSyncedAt && lastSyncedAt.toISOString(),
    daysSinceSync:
      lastSyncedAt && Math.max(0, daysBetween(dayInZone(lastSyncedAt, timeZone), today)),
  };
}

export async function assessAviators(
  context: ServerContext,
  db: Knex,
  sharing: readonly SharingAviator[],
  on?: Day,
) {
  const assessed = [];
  for (const batch of batchesOf(sharing, AVIATORS_AT_ONCE)) {
    const judged = batch.map((aviator) => withDays(context, aviator, on));
    for (const { aviator, logbook, flightsByRequirement } of await readStatusLogbooks(db, judged)) {
      assessed.push({
        shared: {
          ...identityOf(aviator),
          ...shareReadiness(logbook, aviator.day, flightsByRequirement),
        },
        unitIds: aviator.unitIds,
        recentTenths: recentFlying(logbook.flights, aviator.today).tenths,
      });
    }
  }
  return assessed;
}

export function rosterOf(context: ServerContext, call: UnitCall, on?: Day): Promise<Roster> {
  return readAsManager(context, call, async (db) => {
    refusePastDay(context, on);
    const assessed = await assessAviators(
      context,
      db,
      await selectSharingAviators(db, [call.unitId]),
      on,
    );
    return {
      recentTenths: sumOfTenths(assessed.map(({ recentTenths }) => recentTenths)),
      aviators: assessed.map(({ shared }) => shared),
    };
  });
}

export async function sharingAviator(
  db: Knex,
  unitId: string,
  userId: string,
): Promise<SharingAviator> {
  const [aviator] = await selectSharingAviators(db, [unitId], userId);
  if (!aviator)
    throw new Refusal(404, 'no_such_aviator', 'This aviator is not on the unit’s roster.');
  return aviator;
}

export function aviatorOf(
  context: ServerContext,
  call: UnitCall,
  userId: string,
  on?: Day,
): Promise<AviatorDetail> {
  return readAsManager(context, call, async (db) => {
    refusePastDay(context, on);
    const aviator = withDays(context, await sharingAviator(db, call.unitId, userId), on);
    return { ...identityOf(aviator), ...shareDetail(await readLogbook(db, userId), aviator.day) };
  });
}
