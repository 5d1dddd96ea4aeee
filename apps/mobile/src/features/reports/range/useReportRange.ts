import {
  isWithin,
  monthRange,
  periodOf,
  reportRangeSchema,
  yearRange,
  type Day,
  type DayRange,
  type Logbook,
} from '@rotorbook/domain';
import { useLocalSearchParams, useNavigation } from 'expo-router';

import { useToday } from '@/store/useToday';

export const RANGE_UNITS = [
  { value: 'month', label: 'Month' },
  { value: 'period', label: 'Period' },
  { value: 'year', label: 'Year' },
  { value: 'custom', label: 'Custom' },
] as const;

type RangeUnit = (typeof RANGE_UNITS)[number]['value'];

export type ReportView = ReturnType<typeof useReportRange>;

type RangeParams = { unit?: string; from?: Day; to?: Day };

/**
 * The days that the tab sums up, kept in its address so that a reload returns to them. It starts
 * on the month last flown. The range is null for a semiannual period while there is no birth month.
 */
export function useReportRange({ profile: { birthMonth }, flights }: Logbook) {
  const params = useLocalSearchParams<RangeParams>();
  const navigation = useNavigation<{ setParams: (params: RangeParams) => void }>();
  const today = useToday();
  const latest = flights[0]?.date ?? today;
  const firstFlown = flights.at(-1)?.date ?? today;

  const unit = RANGE_UNITS.find(({ value }) => value === params.unit)?.value ?? 'month';
  const { from, to } = reportRangeSchema.safeParse(params).data ?? { from: latest, to: latest };
  const ranges: Record<RangeUnit, DayRange | null> = {
    month: monthRange(to),
    period: birthMonth ? periodOf(to, birthMonth) : null,
    year: yearRange(to),
    custom: { start: from, end: to },
  };
  const range = ranges[unit];

  const show = (unit: RangeUnit, { start, end }: DayRange) =>
    navigation.setParams({ unit, from: start, to: end });
  const day = range === null || isWithin(today, range) ? today : range.end;
  const zoomTo = (unit: RangeUnit) => show(unit, { start: day, end: day });
  return { unit, range, firstFlown, show, zoomTo };
}
