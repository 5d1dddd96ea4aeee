import { slicesToTenths, type ConditionSlice } from '../condition/condition.service';
import { formatHours } from '../hours/hours.format';
import type { Tenths } from '../hours/hours.types';
import type { EntryMode, TotalBox } from './broughtForward.choices';

/** The boxes that were filled in. A blank one is worked out, which a typed zero is not. */
export type TypedTotals = Partial<Record<TotalBox, number>>;

/** `figures` has every box in both modes. `problem` is set when they contradict the total. */
type WorkedTotals = { tenths: Tenths; figures: Record<TotalBox, number>; problem?: string };

function byCategory(typed: TypedTotals): Tenths {
  const { total, nvg = 0, nvs = 0, hood = 0, weather = 0, sim = 0 } = typed;
  const restAfter = (part?: number) =>
    total === undefined || part === undefined ? undefined : Math.max(0, total - part);
  const night = typed.night ?? restAfter(typed.day) ?? nvg + nvs;
  return { day: typed.day ?? restAfter(night) ?? 0, night, weather, hood, nvg, nvs, sim };
}

function byCondition(typed: TypedTotals): Tenths {
  const { total = 0, DS = 0, N = 0, nvg = 0, nvs = 0, hood = 0, weather = 0, sim = 0 } = typed;
  const D = typed.D ?? Math.max(0, total - (DS + N + nvg + nvs + hood + weather));
  const slices = Object.entries({ D, DS, N, NG: nvg, NS: nvs, H: hood, W: weather }).map(
    ([symbol, tenths]) => ({ symbol, tenths }) as ConditionSlice,
  );
  return { ...slicesToTenths(slices, { instrumentAtNight: false }), sim };
}

/** Turns the totals that a pilot has into all seven categories. */
export function workOutTotals(mode: EntryMode, typed: TypedTotals): WorkedTotals {
  const tenths = mode === 'category' ? byCategory(typed) : byCondition(typed);
  const total = tenths.day + tenths.night;
  const DS = typed.DS ?? 0;
  const figures = {
    ...tenths,
    total,
    D: Math.max(0, tenths.day - DS - tenths.hood - tenths.weather),
    DS,
    N: Math.max(0, tenths.night - tenths.nvg - tenths.nvs),
  };
  if (typed.total === undefined || typed.total === total) return { tenths, figures };

  const parts = mode === 'category' ? 'Day and night' : 'The conditions';
  const wayOut = (typed.day ?? typed.D) === undefined ? '' : '. Clear Day to have it worked out';
  return { tenths, figures, problem: `${parts} add up to ${formatHours(total)}${wayOut}` };
}
