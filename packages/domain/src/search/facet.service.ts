import { shiftDays, shiftMonths } from '../day/day.service';
import type { Day } from '../day/day.types';
import { wordKey } from '../flight/flight.choices';
import type { Flight } from '../flight/flight.validation';
import { CATEGORY_LABELS, TIME_FIELDS } from '../hours/hours.types';
import type { Logbook } from '../record/record.types';
import { groupFlights } from '../reports/totals.service';
import { taskTagIds } from '../readiness/tasks/taskTags.service';
import type { FlightFilter } from './filter.validation';

/** The parts of a filter that are lists of choices. */
export const FACETS = ['aircraftIds', 'categories', 'duties', 'missions', 'tagIds'] as const;
export type Facet = (typeof FACETS)[number];

export const FACET_LABELS: Record<Facet, string> = {
  aircraftIds: 'Aircraft',
  categories: 'Time category',
  duties: 'Duty position',
  missions: 'Mission',
  tagIds: 'Tag',
};

type Catalog = Pick<Logbook, 'aircraft' | 'tags'>;

/**
 * What a logbook can be filtered by. Archived aircraft and tags keep their history, so they stay.
 * A task list's tags are too many for chips, and are found by search.
 */
export function facetValues({
  aircraft,
  tags,
  flights,
  requirements,
}: Catalog & Pick<Logbook, 'flights' | 'requirements'>): Record<Facet, readonly string[]> {
  const tasks = taskTagIds(requirements);
  return {
    aircraftIds: aircraft.map(({ id }) => id),
    categories: TIME_FIELDS,
    duties: mostFlownFirst(groupFlights(flights, 'duty')),
    missions: mostFlownFirst(groupFlights(flights, 'mission')),
    tagIds: tags.map(({ id }) => id).filter((id) => !tasks.has(id)),
  };
}

function mostFlownFirst(groups: Map<string, Flight[]>): string[] {
  return [...groups].sort(([, a], [, b]) => b.length - a.length).map(([key]) => key);
}

export function facetValueLabel(facet: Facet, value: string, { aircraft, tags }: Catalog): string {
  const categoryLabels: Record<string, string> = CATEGORY_LABELS;
  switch (facet) {
    case 'aircraftIds':
      return aircraft.find(({ id }) => id === value)?.designation ?? 'Unknown aircraft';
    case 'tagIds':
      return tags.find(({ id }) => id === value)?.name ?? 'Deleted tag';
    case 'categories':
      return categoryLabels[value] ?? value;
    default:
      return value || 'No mission';
  }
}

export function chosenValues(filter: FlightFilter, facet: Facet): readonly string[] {
  return filter[facet] ?? [];
}

export function isChosen(filter: FlightFilter, facet: Facet, value: string): boolean {
  return chosenValues(filter, facet).some((each) => wordKey(each) === wordKey(value));
}

/** The filter with `value` added to a facet, or taken out if it was there. */
export function toggleFacetValue(filter: FlightFilter, facet: Facet, value: string): FlightFilter {
  const chosen = chosenValues(filter, facet);
  const next = isChosen(filter, facet, value)
    ? chosen.filter((each) => wordKey(each) !== wordKey(value))
    : [...chosen, value];
  return { ...filter, [facet]: next.length > 0 ? next : undefined };
}

/** A date range counts as one choice. */
export function countFilterChoices(filter: FlightFilter): number {
  const dates = filter.from || filter.to ? 1 : 0;
  return FACETS.reduce((count, facet) => count + chosenValues(filter, facet).length, dates);
}

/** The spans that pilots look back over most, each ending with today. */
export function recentStarts(today: Day): { label: string; start: Day }[] {
  return [
    { label: '30 days', start: shiftDays(today, -29) },
    { label: '90 days', start: shiftDays(today, -89) },
    { label: '12 months', start: shiftDays(shiftMonths(today, -12), 1) },
  ];
}
