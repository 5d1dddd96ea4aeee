import type { BroughtForward } from '../broughtForward/broughtForward.validation';
import type { Day } from '../day/day.types';
import type { Flight } from '../flight/flight.validation';
import type { Tenths } from '../hours/hours.types';

/** All that a career's totals, Army or civil, read of a flight besides its hours. */
export const SUMMED_FIELDS = [
  'date',
  'aircraftId',
  'tailNumber',
  'sortieId',
  'dutyPosition',
  'mission',
  'slices',
  'counts',
  'faaTenths',
] as const;
export type SummedFlight = Pick<Flight, 'tenths' | (typeof SUMMED_FIELDS)[number]>;

/** The figures that reports show, each part after the whole that holds it. */
export const TOTAL_CATEGORIES = [
  'total',
  'aircraft',
  'day',
  'night',
  'nvg',
  'nvs',
  'unaided_night',
  'hood',
  'weather',
  'sim',
] as const;
export type TotalCategory = (typeof TOTAL_CATEGORIES)[number];

/** Tenths by category, and the number of logged flights behind them, a sortie being one. */
export type Totals = Tenths & Record<TotalCategory | 'flights', number>;

/** All that hours brought forward can say of a duty or a mission. */
export type BriefTotals = Pick<Totals, 'flights' | 'total' | 'aircraft' | 'sim'>;

export const BREAKDOWNS = ['aircraft', 'duty', 'mission'] as const;
export type Breakdown = (typeof BREAKDOWNS)[number];

export type BreakdownRow<Figures extends BriefTotals = BriefTotals> = Figures & {
  /** The aircraft's id, the duty or the mission. Null on the "Not itemized" row. */
  key: string | null;
  label: string;
  /** The part of `total` that was brought forward. */
  broughtForward: number;
};

/** Each breakdown lists its largest row first, and its hours add up to `totals`. */
export type HoursSummary = {
  totals: Totals;
  aircraft: BreakdownRow<Totals>[];
  duty: BreakdownRow[];
  mission: BreakdownRow[];
};

export type CarriedEntry = {
  entry: BroughtForward;
  label: string;
  /** What it counts for, which is never less than its flights. */
  totals: Totals;
  /** The logged flights that the entry already holds, and their sums. */
  flights: readonly SummedFlight[];
  covered: HoursSummary;
  /** The part of `totals` that those flights do not account for. */
  unlogged: Totals;
};

/** An entry that is dated after the end of the career being summed. */
export type LeftOutEntry = { label: string; asOf: Day; tenths: number };

/** `totals` is `broughtForward` and `logged` together. */
export type CareerSummary = HoursSummary & {
  broughtForward: Totals;
  logged: Totals;
  carried: CarriedEntry[];
  leftOut: LeftOutEntry[];
};
