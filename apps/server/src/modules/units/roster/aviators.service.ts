import {
  type Day,
  dayInZone,
  daysBetween,
  distinctLabels,
  type JudgedPerson,
  laterDaySchema,
  type Status,
  unacceptedItems,
  worstStatus,
} from '@rotorbook/domain';
import type { Knex } from 'knex';
import { Refusal } from '../../../refusal';
import type { JobContext } from '../../../workers/jobs';
import type { User } from '../../account/account.types';
import { inSnapshot } from '../../logbook/logbook.queries';
import { todayOf } from '../../logbook/logbook.service';
import { assignedSetsOf, type HeldSet, standingOf } from '../sets/assigned.service';
import { selectManagedUnits } from '../units.queries';
import { managedUnit, notOnRoster } from '../units.service';
import { selectSharingAviators, type SharingAviator } from './roster.queries';

const LAST_ZONE_ON_EARTH = 'Etc/GMT+12';

/** A manager's look at one unit or, with no `unitId`, at all of theirs. */
export type UnitView = { user: User; unitId?: string; on?: Day };

export type ViewedAviator = SharingAviator & { today: Day; day: Day; sets: HeldSet[] };

export async function sharingAviator(
  db: Knex,
  unitId: string,
  userId: string,
): Promise<SharingAviator> {
  const [aviator] = await selectSharingAviators(db, [unitId], userId);
  if (!aviator) throw notOnRoster();
  return aviator;
}

function refusePastDay({ now }: JobContext, on?: Day): void {
  if (!on) return;
  const { error } = laterDaySchema(dayInZone(now(), LAST_ZONE_ON_EARTH)).safeParse({ on });
  if (error?.issues[0]) throw new Refusal(400, 'past_day', error.issues[0].message);
}

/** The units and aviators that a manager may see at this moment, each with the day to judge. */
export function aviatorsInView(
  context: JobContext,
  { user, unitId, on }: UnitView,
  onlyUserId?: string,
) {
  return inSnapshot(context.db, async (db) => {
    const units = unitId
      ? [await managedUnit(db, { user, unitId })]
      : await selectManagedUnits(db, user.id);
    refusePastDay(context, on);
    const sharing = await selectSharingAviators(
      db,
      units.map(({ id }) => id),
      onlyUserId,
    );
    const memberIds = ({ memberships }: SharingAviator) => memberships.map(({ id }) => id);
    const setsOf = await assignedSetsOf(db, sharing.flatMap(memberIds));
    const aviators = sharing.map((aviator): ViewedAviator => {
      const today = todayOf(context, aviator);
      return {
        ...aviator,
        today,
        day: on && on > today ? on : today,
        sets: memberIds(aviator).flatMap(setsOf),
      };
    });
    return { units, aviators };
  });
}

/** Who an aviator is to a manager. `status` is that of their logbook alone. */
export function personOf(aviator: ViewedAviator, status: Status, view: UnitView): JudgedPerson {
  const { userId, name, lastSyncedAt, timeZone, today, day, memberships } = aviator;
  const sets = aviator.sets.map(standingOf);
  const labels = memberships.flatMap((each) =>
    view.unitId ? each.labels : [{ kind: 'unit', name: each.unitName } as const, ...each.labels],
  );
  return {
    userId,
    name,
    unitId: memberships[0]?.unitId ?? '',
    labels: distinctLabels(labels),
    sets,
    status: worstStatus([{ status }, ...unacceptedItems(sets)]),
    day,
    lastSyncedAt: lastSyncedAt && lastSyncedAt.toISOString(),
    daysSinceSync:
      lastSyncedAt && Math.max(0, daysBetween(dayInZone(lastSyncedAt, timeZone), today)),
  };
}
