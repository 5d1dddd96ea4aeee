import type { Day, DayRange, Month } from '../day/day.types';

/** Some hours flown on a day or in a month, under an aircraft, a mission or any other key. */
export type TrendEntry = { date: Day | Month; key: string; tenths: number };

/** `keys` holds one key, or all those that are grouped as "Other". */
export type TrendSeries = { label: string; keys: string[]; tenths: number };

export type TrendBar = {
  /** The bar's month or year, cut to the trend's range. */
  range: DayRange;
  /** For the axis: `Mar`. */
  label: string;
  /** In full: `March 2026`. */
  title: string;
  tenths: number;
  /** Tenths for each series, in the order of the series. */
  parts: number[];
};

export type Trend = {
  unit: 'month' | 'year';
  /** Largest first, and "Other" last. */
  series: TrendSeries[];
  bars: TrendBar[];
  /** Round numbers of hours, in tenths, from zero to at least the tallest bar. */
  ticks: number[];
};

export type FlightTrend = Trend & { focus: TrendBar | undefined };

export type PlotSize = { width: number; height: number };

/** Where things go in a plot, measured from its top left corner. */
export type TrendLayout = {
  gridlines: { y: number; label: string }[];
  /** Each bar stands in the middle of a slot. */
  slotWidth: number;
  barWidth: number;
  columns: {
    bar: TrendBar;
    centre: number;
    /** Null where the axis has no room. */
    label: string | null;
    /** Goes under the first labelled month of each year. */
    year: string | null;
    blocks: { series: number; y: number; height: number }[];
  }[];
};
