import { standardModel } from '../aircraft/aircraft.service';
import type { Day } from '../day/day.types';
import { leadingMinimum } from '../readiness/dashboard.service';
import { assessLogbook, lineOfRequirement } from '../readiness/readiness.service';
import type {
  AssessedRequirement,
  PeriodProgress,
  Readiness,
  StatusLogbook,
  SummaryLine,
} from '../readiness/readiness.types';
import {
  describeRequirement,
  requirementDesignations,
  requirementTagName,
} from '../requirement/requirement.format';
import type { RequirementNames, StatusAircraft } from '../requirement/requirement.types';
import type { RequirementFields } from '../requirement/requirement.validation';
import { suggestedRequirementName } from '../requirement/requirementDraft.service';
import { MEASURE_NOUNS } from '../requirement/requirement.choices';
import { untrackedItem } from './roster.service';
import type { RosterItem } from './roster.validation';

const isMilitary = ({ civil }: StatusAircraft) => civil === false;

/** Names a requirement by what it counts, so that like ones of different aviators go together. */
export function topicOf(requirement: RequirementFields, names: RequirementNames): string {
  const { kind, category, measure, name } = requirement;
  if (kind === 'readiness_item') return name;
  if (category === 'tag') {
    const noun = kind === 'currency' ? 'currency' : MEASURE_NOUNS[measure][1];
    const isGone = !requirement.issuedBy && !names.tags.some(({ id }) => id === requirement.tagId);
    return isGone ? name : `${requirementTagName(requirement, names)} ${noun}`;
  }
  const counted = suggestedRequirementName(requirement, names);
  return kind === 'currency' && measure !== 'hours' ? `${counted} currency` : counted;
}

/** The reason for an adjustment is the aviator's own text, and stays theirs. */
export function sharePeriod(period: PeriodProgress | null): RosterItem['period'] {
  if (!period) return null;
  const { start, end, measure, loggedTenths, minTenths, remainingTenths, paceTenths } = period;
  return { start, end, measure, loggedTenths, minTenths, remainingTenths, paceTenths };
}

function shareLine({
  id,
  title,
  status,
  label,
  badge,
  advice,
  expiresOn,
  daysLeft,
}: SummaryLine): RosterItem {
  const words = { title, topic: title, label, badge, advice };
  const periods = { period: null, missedPeriod: null, missedOn: null };
  return {
    id,
    kind: 'semiannual_min',
    aircraft: [],
    status,
    ...words,
    expiresOn,
    daysLeft,
    ...periods,
  };
}

export function shareItem(item: AssessedRequirement, names: RequirementNames): RosterItem {
  const { requirement, standing, period, missedPeriod } = item;
  return {
    ...shareLine(lineOfRequirement(item)),
    kind: requirement.kind,
    topic: topicOf(requirement, names),
    aircraft: requirementDesignations(requirement, names).map(standardModel),
    // Here the phone counts the hours left in a sliding window, which is no total of the logbook.
    advice: standing === 'no_flight' ? describeRequirement(requirement, names) : item.advice,
    period: sharePeriod(period),
    missedPeriod: sharePeriod(missedPeriod),
    missedOn: missedPeriod?.end ?? null,
  };
}

/** It may be civil, so it goes unnamed. It is still grey, as on the aviator's own screen. */
function unmarkedItem(id: string): RosterItem {
  const advice = 'An aircraft in use has yet to be marked military or civil';
  return { ...untrackedItem(''), id, title: 'Unmarked aircraft', aircraft: [], advice };
}

/** Each line of Army status as a manager sees it, with the requirement behind it, if it is one. */
export function shareLines({ lines, items, aircraft }: Readiness, names: RequirementNames) {
  const byId = new Map(items.map((item) => [item.requirement.id, item]));
  return lines.map((line): { shared: RosterItem; item?: AssessedRequirement } => {
    const item = byId.get(line.id);
    if (item) return { shared: shareItem(item, names), item };
    if (line.kind !== 'aircraft') return { shared: shareLine(line) };
    const isNamed = aircraft.some(
      (each) => each.aircraft.id === line.id && isMilitary(each.aircraft),
    );
    return { shared: isNamed ? untrackedItem(standardModel(line.title)) : unmarkedItem(line.id) };
  });
}

/** The phone's own assessment, cut down to what a manager may see. Tasks are one item. */
export function shareReadiness(
  logbook: StatusLogbook,
  day: Day,
  readiness = assessLogbook(logbook, day),
) {
  const flown = logbook.aircraft.filter(
    (each) => !each.archived && !each.simulator && isMilitary(each),
  );
  return {
    day,
    status: readiness.status,
    aircraft: flown.map(({ designation }) => standardModel(designation)).sort(),
    items: shareLines(readiness, logbook).map(({ shared }) => shared),
    byAircraft: readiness.aircraft.flatMap(({ aircraft, items }) =>
      items
        .filter(({ requirement }) => requirement.aircraftIds.length === 0)
        .map((item) => ({
          ...shareItem(item, logbook),
          aircraft: [standardModel(aircraft.designation)],
        })),
    ),
    leadingItemId: leadingMinimum(readiness)?.requirement.id ?? null,
  };
}

/** Leaves out what was flown in aircraft that are civil, or have yet to be marked. */
export function militaryOnly<Flown extends { aircraftId: string }>(
  flown: readonly Flown[],
  { aircraft }: Pick<StatusLogbook, 'aircraft'>,
): Flown[] {
  const ids = new Set(aircraft.filter(isMilitary).map(({ id }) => id));
  return flown.filter(({ aircraftId }) => ids.has(aircraftId));
}
