import { writeCsv } from '../reports/csv.format';
import { describeMostUrgent, rosterStatusLabel } from './roster.format';
import { dueDayOf, leadingItem, rosterStatus } from './roster.service';
import type { RosterAviator } from './roster.validation';
import type { Shortfall } from './shortfall.service';

const hours = (tenths: number | undefined) =>
  tenths === undefined ? '' : (tenths / 10).toFixed(1);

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
    ],
    ...aviators.map((aviator) => {
      const minimum = leadingItem(aviator);
      return [
        aviator.name,
        aviator.aircraft.join(', '),
        rosterStatusLabel(rosterStatus(aviator)),
        aviator.day,
        describeMostUrgent(aviator),
        minimum?.title ?? '',
        hours(minimum?.period?.loggedTenths),
        hours(minimum?.period?.minTenths),
        minimum?.period?.end ?? '',
        aviator.daysSinceSync ?? 'Never',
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
    ],
    ...shortfalls.map(({ aviator, item, badge }) => [
      aviator.name,
      item.title,
      badge,
      aviator.day,
      dueDayOf(item),
      hours(item.period?.remainingTenths),
      item.advice,
      aviator.daysSinceSync ?? 'Never',
    ]),
  ]);
}
