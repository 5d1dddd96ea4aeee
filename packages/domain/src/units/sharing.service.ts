import { monthEnd } from '../day/day.service';
import type { Day } from '../day/day.types';
import { CATEGORY_LABELS } from '../hours/hours.types';
import { leadingMinimum } from '../readiness/dashboard.service';
import { assessInLogbook, assessLogbook } from '../readiness/readiness.service';
import type {
  AssessedRequirement,
  Readiness,
  StatusFlight,
  StatusLogbook,
} from '../readiness/readiness.types';
import { loggedByEachDay } from '../readiness/minimum.service';
import { mostUrgentFirst, worstStatus } from '../readiness/status.service';
import type { Logbook } from '../record/record.types';
import { summarizeCareer } from '../reports/career.service';
import { monthsOf } from '../reports/span.service';
import { describeRequirement, requirementDesignations } from '../requirement/requirement.format';
import type { Requirement } from '../requirement/requirement.validation';
import { compareText } from '../text/text.service';
import type { RosterItem } from './roster.validation';

export type RosterLogbook = Omit<StatusLogbook, 'aircraft'> & Pick<Logbook, 'aircraft'>;

function topicOf({ kind, category, name, tagId }: Requirement, { tags }: RosterLogbook): string {
  if (kind === 'readiness_item' || category === null) return name;
  const noun = kind === 'currency' ? 'currency' : 'hours';
  if (category === 'tag') {
    const tag = tags.find(({ id }) => id === tagId);
    return tag ? `${tag.name} ${noun}` : name;
  }
  const isAnyFlight = kind === 'currency' && category === 'total';
  return `${CATEGORY_LABELS[isAnyFlight ? 'aircraft' : category]} ${noun}`;
}

function shareItem(item: AssessedRequirement, logbook: RosterLogbook): RosterItem {
  const { requirement, title, status, badge, expiresOn, daysLeft, period } = item;
  return {
    id: requirement.id,
    kind: requirement.kind,
    title,
    topic: topicOf(requirement, logbook),
    aircraft: requirementDesignations(requirement, logbook),
    status,
    badge,
    // Here the phone counts the hours left in a sliding window. Asked for day after day, that
    // figure would give away the date and length of each flight.
    advice: item.standing === 'no_flight' ? describeRequirement(requirement, logbook) : item.advice,
    expiresOn,
    daysLeft,
    // The reason for an adjustment is the aviator's own text, and stays theirs.
    period: period && {
      start: period.start,
      end: period.end,
      loggedTenths: period.loggedTenths,
      minTenths: period.minTenths,
      remainingTenths: period.remainingTenths,
      paceTenths: period.paceTenths,
    },
    missedOn: item.missedPeriod?.end ?? null,
  };
}

function share<Item>(
  logbook: RosterLogbook,
  readiness: Pick<Readiness, 'day' | 'status' | 'items'>,
  itemOf: (item: AssessedRequirement) => Item,
) {
  const flown = logbook.aircraft.filter(({ archived, simulator }) => !archived && !simulator);
  return {
    day: readiness.day,
    status: readiness.status,
    aircraft: flown.map(({ designation }) => designation).sort(),
    items: readiness.items.map(itemOf),
    leadingItemId: leadingMinimum(readiness)?.requirement.id ?? null,
  };
}

/** The phone's own assessment, cut down to what a manager may see. A requirement can bring its own flights. */
export function shareReadiness(
  logbook: RosterLogbook,
  day: Day,
  flightsByRequirement?: ReadonlyMap<Requirement, readonly StatusFlight[]>,
) {
  const items = logbook.requirements
    .map((requirement) => {
      const flights = flightsByRequirement?.get(requirement) ?? logbook.flights;
      return assessInLogbook(requirement, { ...logbook, flights }, day);
    })
    .sort(
      (a, b) =>
        mostUrgentFirst(a, b) ||
        compareText(a.title + a.requirement.id, b.title + b.requirement.id),
    );
  return share(logbook, { day, status: worstStatus(items), items }, (item) =>
    shareItem(item, logbook),
  );
}

function monthlyProgress(
  { requirement, period }: AssessedRequirement,
  logbook: Logbook,
  today: Day,
): number[] {
  if (!period) return [];
  const ends = monthsOf({ start: period.start, end: today }).map((month) =>
    monthEnd(month) < today ? monthEnd(month) : today,
  );
  const logged = loggedByEachDay(ends, period, requirement, logbook);
  return logged.map((tenths, index) => tenths - (logged[index - 1] ?? 0));
}

/** As `shareReadiness`, with each requirement in words, its progress by month, and career totals. */
export function shareDetail(logbook: Logbook, day: Day) {
  const readiness = share(logbook, assessLogbook(logbook, day), (item) => ({
    ...shareItem(item, logbook),
    rule: describeRequirement(item.requirement, logbook),
    monthlyTenths: monthlyProgress(item, logbook, day),
  }));
  const career = summarizeCareer(logbook).aircraft.map((row) => {
    const { total, night, weather, hood, nvg, nvs, sim } = row;
    return {
      aircraft: row.label,
      tenths: { total, day: row.day, night, weather, hood, nvg, nvs, sim },
    };
  });
  return { ...readiness, career };
}
