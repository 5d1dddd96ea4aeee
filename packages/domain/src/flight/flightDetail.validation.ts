import { z } from 'zod';

import {
  CONDITION_SYMBOLS,
  type ConditionSlice,
  slicesAgree,
  TAG_MODES,
} from '../condition/condition.service';
import { totalTenths } from '../hours/hours.service';
import { MAX_FLIGHT_TENTHS, type Tenths } from '../hours/hours.types';
import { tenthsAmount } from '../hours/hours.validation';
import { idSchema } from '../record/record.validation';
import {
  COUNT_LABELS,
  type CountField,
  FAA_FIELDS,
  FAA_LABELS,
  type FaaField,
  type FaaTenths,
  MAX_FLIGHT_COUNT,
  NO_COUNTS,
  NO_FAA_TENTHS,
} from './flightDetail.choices';

const MAX_SLICES = 50;
const MAX_TAG_COUNTS = 400;

export const slicesSchema = z
  .array(
    z.object({
      symbol: z.enum(CONDITION_SYMBOLS, 'A condition is D, DS, N, NG, NS, H or W'),
      tenths: tenthsAmount('A slice’s', MAX_FLIGHT_TENTHS),
      atNight: z.boolean().optional(),
    }),
  )
  .max(MAX_SLICES, `A flight can have up to ${MAX_SLICES} slices`)
  .default([]);

function countAmount(label: string, least = 0) {
  const range = `${label} must be a whole number from ${least} to ${MAX_FLIGHT_COUNT}`;
  return z.int(range).min(least, range).max(MAX_FLIGHT_COUNT, range);
}

const count = (field: CountField) => countAmount(COUNT_LABELS[field]).default(0);

export const countsSchema = z
  .object({
    dayLandings: count('dayLandings'),
    nightLandings: count('nightLandings'),
    approaches: count('approaches'),
    holds: count('holds'),
    nvgOperations: count('nvgOperations'),
  })
  .default(NO_COUNTS);

export const tagCountsSchema = z
  .array(
    z.object({
      tagId: idSchema(),
      mode: z.enum(TAG_MODES, 'A mode is D, DS, N, NG, NS, H, W or SIM'),
      count: countAmount('A tag’s count', 1),
    }),
  )
  .max(MAX_TAG_COUNTS, `A flight can carry up to ${MAX_TAG_COUNTS} tag counts`)
  .default([]);

export type TagCount = z.output<typeof tagCountsSchema>[number];

const faaTime = (field: FaaField) =>
  tenthsAmount(FAA_LABELS[field], MAX_FLIGHT_TENTHS).nullable().default(null);

export const faaTenthsSchema = z
  .object({
    pic: faaTime('pic'),
    sic: faaTime('sic'),
    instructor: faaTime('instructor'),
    dual: faaTime('dual'),
    solo: faaTime('solo'),
    crossCountry: faaTime('crossCountry'),
  })
  .default(NO_FAA_TENTHS);

type FlightHours = { tenths: Tenths; slices: ConditionSlice[]; faaTenths: FaaTenths };

const overTotal = ({ tenths, faaTenths }: FlightHours) =>
  FAA_FIELDS.filter((field) => (faaTenths[field] ?? 0) > totalTenths(tenths));

export function faaTimeProblems(flight: FlightHours) {
  return overTotal(flight).map((field) => ({
    path: ['faaTenths', field],
    message: `${FAA_LABELS[field]} cannot exceed the hours flown`,
  }));
}

/** For `superRefine`: a flight's slices come to its hours, and no civil time exceeds them. */
export function checkAgainstHours(flight: FlightHours, context: z.RefinementCtx): void {
  const problems = faaTimeProblems(flight);
  if (!slicesAgree(flight)) {
    problems.push({ path: ['slices'], message: 'The slices do not add up to the flight’s hours' });
  }
  for (const problem of problems) context.addIssue({ code: 'custom', ...problem });
}

/** For hours that were changed alone: drops slices that they outdate, and caps the civil times. */
export function fitToHours<Each extends FlightHours>(flight: Each): Each {
  const faaTenths = { ...flight.faaTenths };
  for (const field of overTotal(flight)) faaTenths[field] = totalTenths(flight.tenths);
  return { ...flight, faaTenths, slices: slicesAgree(flight) ? flight.slices : [] };
}
