import { writeCsv } from '../reports/csv.format';
import { type BoardLayout, shownCell } from './board/layout.service';
import type { FlyingGroup } from './plan.service';
import { aviatorStatusLabel, describeItemPeriods, describeMostUrgent } from './roster.format';
import { dueDayOf, leadingItem } from './roster.service';
import type { JudgedPerson, RosterAviator, RosterItem } from './roster.validation';
import type { Shortfall } from './shortfall.service';

const hours = (tenths: number | undefined) =>
  tenths === undefined ? '' : (tenths / 10).toFixed(1);
const hoursLeft = (period?: RosterItem['period']) =>
  period?.measure === 'hours' ? hours(period.remainingTenths) : '';
const labelsOf = ({ labels }: JudgedPerson) => labels.map(({ name }) => name).join(', ');

/** With a topic, the status column is named for it, since it then speaks of nothing else. */
export function rosterAsCsv(aviators: readonly RosterAviator[], topic?: string): string {
  const status = topic ? `Status of ${topic}` : 'Status';
  return writeCsv([
    [
      'Aviator',
      'Aircraft',
      status,
      'As of',
      'Most urgent',
      'Minimum',
      'Hours logged',
      'Hours required',
      'Period ends',
      'Days since sync',
      'Hours short last period',
    ],
    ...aviators.map((aviator) => {
      const minimum = leadingItem(aviator);
      return [
        aviator.name,
        aviator.aircraft.join(', '),
        aviatorStatusLabel(aviator),
        aviator.day,
        describeMostUrgent(aviator, topic),
        minimum?.title ?? '',
        hours(minimum?.period?.loggedTenths),
        hours(minimum?.period?.minTenths),
        minimum?.period?.end ?? '',
        aviator.daysSinceSync ?? 'Never',
        hoursLeft(minimum?.missedPeriod),
      ];
    }),
  ]);
}

export function shortfallsAsCsv(shortfalls: readonly Shortfall[]): string {
  return writeCsv([
    [
      'Aviator',
      'Requirement',
      'Standing',
      'As of',
      'Due',
      'Hours needed',
      'Detail',
      'Days since sync',
      'Progress',
    ],
    ...shortfalls.map(({ aviator, item, badge }) => [
      aviator.name,
      item.title,
      badge,
      aviator.day,
      dueDayOf(item),
      hoursLeft(item.missedPeriod ?? item.period),
      item.advice,
      aviator.daysSinceSync ?? 'Never',
      describeItemPeriods(item),
    ]),
  ]);
}

/** Two columns for each requirement, so that a spreadsheet can sort the dates and filter the words. */
export function boardAsCsv({ columns, groups }: BoardLayout): string {
  const rows = groups
    .flatMap(({ people }) => people)
    .map((aviator) => [
      aviator.name,
      labelsOf(aviator),
      aviatorStatusLabel({ ...aviator, items: aviator.cells }),
      aviator.day,
      aviator.daysSinceSync ?? 'Never',
      ...columns.flatMap((column) => {
        const { figure = '', label = '', detail = '' } = shownCell(aviator, column) ?? {};
        return [figure, detail ? `${label} (${detail})` : label];
      }),
    ]);
  const headings = columns.flatMap(({ title }) => [title, `${title} status`]);
  return writeCsv([
    ['Aviator', 'Labels', 'Status', 'As of', 'Days since sync', ...headings],
    ...rows,
  ]);
}

export function flyingAsCsv(groups: readonly FlyingGroup[]): string {
  const rows = groups.flatMap(({ aircraft, condition, needs }) =>
    needs.map(({ aviator, position, tenths, serves }) => [
      aircraft,
      condition,
      aviator.name,
      labelsOf(aviator),
      position,
      tenths > 0 ? hours(tenths) : 'One flight',
      serves,
      aviator.day,
    ]),
  );
  return writeCsv([
    ['Aircraft', 'Condition', 'Aviator', 'Labels', 'Position', 'Hours', 'For', 'Through'],
    ...rows,
  ]);
}
