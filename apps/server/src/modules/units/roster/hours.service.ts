import {
  aircraftKey,
  type DayRange,
  distinctNames,
  latestDayOnEarth,
  monthEnd,
  monthsOf,
  monthStart,
  shiftMonths,
  type UnitHours,
  type UnitHoursQuery,
} from '@rotorbook/domain';
import type { Knex } from 'knex';

import type { JobContext } from '../../../workers/jobs';
import { todayOf } from '../../logbook/logbook.service';
import type { UnitCall } from '../unitCall';
import { readAsManager } from '../units.service';
import { sharingAviator } from './aviators.service';
import { selectMonthlySums } from './hours.queries';
import { selectSharingAviators, type SharingAviator } from './roster.queries';

/** Whole months, up to the latest that any of the aviators has reached. */
function lastMonths(
  context: JobContext,
  sharing: readonly SharingAviator[],
  months: number,
): DayRange {
  const zones = new Set(sharing.map(({ timeZone }) => timeZone));
  const todays = [...zones].map((timeZone) => todayOf(context, { timeZone }));
  const today = todays.sort().at(-1) ?? latestDayOnEarth(context.now());
  return { start: shiftMonths(monthStart(today), 1 - months), end: monthEnd(today) };
}

export async function sumHours(
  context: JobContext,
  db: Knex,
  sharing: readonly SharingAviator[],
  { months, category }: UnitHoursQuery,
): Promise<UnitHours> {
  const range = lastMonths(context, sharing, months);
  const sums = await selectMonthlySums(
    db,
    sharing.map(({ userId }) => userId),
    range,
    category,
  );

  const series = (name: string) => ({ name, monthlyTenths: Array<number>(months).fill(0) });
  const aviators = new Map(
    sharing.map(({ userId, name }) => [userId, { userId, ...series(name) }]),
  );
  const models = distinctNames(sums.map(({ designation }) => designation));
  const aircraft = new Map(models.map((name) => [aircraftKey(name), series(name)]));
  const calendar = monthsOf(range);
  for (const { userId, designation, month, tenths } of sums) {
    const at = calendar.indexOf(month);
    for (const each of [aviators.get(userId), aircraft.get(aircraftKey(designation))]) {
      if (each) each.monthlyTenths[at] = (each.monthlyTenths[at] ?? 0) + tenths;
    }
  }
  return { range, category, aircraft: [...aircraft.values()], aviators: [...aviators.values()] };
}

export function hoursOf(
  context: JobContext,
  call: UnitCall,
  query: UnitHoursQuery,
): Promise<UnitHours> {
  return readAsManager(context, call, async (db) => {
    const sharing = query.userId
      ? [await sharingAviator(db, call.unitId, query.userId)]
      : await selectSharingAviators(db, [call.unitId]);
    return sumHours(context, db, sharing, query);
  });
}
