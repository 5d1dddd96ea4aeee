import { standardModel } from '../aircraft/aircraft.service';
import { monthEnd } from '../day/day.service';
import type { Day } from '../day/day.types';
import { loggedByEachDay } from '../readiness/minimum.service';
import { assessLogbook } from '../readiness/readiness.service';
import type { AssessedRequirement } from '../readiness/readiness.types';
import type { Logbook } from '../record/record.types';
import { summarizeCareer } from '../reports/career.service';
import { monthsOf } from '../reports/span.service';
import { describeRequirement } from '../requirement/requirement.format';
import type { DetailItem, RosterItem } from './roster.validation';
import { adjustableOf } from './sets/issuedAdjustment.service';
import { militaryOnly, shareItem, shareLines, shareReadiness } from './sharing.service';

function monthlyProgress(
  { requirement, period }: AssessedRequirement,
  logbook: Logbook,
  today: Day,
): number[] {
  if (period?.measure !== 'hours') return [];
  const ends = monthsOf({ start: period.start, end: today }).map((month) =>
    monthEnd(month) < today ? monthEnd(month) : today,
  );
  const logged = loggedByEachDay(ends, period, requirement, logbook);
  return logged.map((tenths, index) => tenths - (logged[index - 1] ?? 0));
}

/** For an item that is no single requirement. */
export function withNoDetail(item: RosterItem): DetailItem {
  return { ...item, rule: '', monthlyTenths: [], setName: null, adjustable: null };
}

/** As `shareReadiness`, with each requirement and task in words, its progress, and career totals. */
export function shareDetail(logbook: Logbook, day: Day, { unitId = '', today = day } = {}) {
  const readiness = assessLogbook(logbook, day);
  const { birthMonth } = logbook.profile;
  const detailOf = (item: AssessedRequirement): DetailItem => {
    const { requirement } = item;
    // What another unit has issued is shown as the aviator's own.
    const issuedBy = requirement.issuedBy?.unitId === unitId ? requirement.issuedBy : null;
    return {
      ...shareItem(item, logbook),
      rule: describeRequirement(requirement, logbook),
      monthlyTenths: monthlyProgress(item, logbook, day),
      setName: issuedBy && issuedBy.setName,
      adjustable: issuedBy && adjustableOf(requirement, { today, birthMonth }),
    };
  };
  const career = summarizeCareer({
    ...logbook,
    flights: militaryOnly(logbook.flights, logbook),
    broughtForward: militaryOnly(logbook.broughtForward, logbook),
  });
  return {
    ...shareReadiness(logbook, day, readiness),
    items: shareLines(readiness, logbook).map(({ shared, item }) =>
      item ? detailOf(item) : withNoDetail(shared),
    ),
    tasks: readiness.taskList?.tasks.flatMap(({ items }) => items.map(detailOf)) ?? [],
    career: career.aircraft.map((row) => {
      const { total, night, weather, hood, nvg, nvs, sim } = row;
      const tenths = { total, day: row.day, night, weather, hood, nvg, nvs, sim };
      return { aircraft: standardModel(row.label), tenths };
    }),
  };
}
