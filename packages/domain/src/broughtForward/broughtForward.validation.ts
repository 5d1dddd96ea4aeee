import { z } from 'zod';

import { CIVIL_LABELS } from '../civil/civil.choices';
import { daySchema } from '../day/day.validation';
import { flightFieldsSchema } from '../flight/flight.validation';
import { formatHours } from '../hours/hours.format';
import { categoryTenths, totalTenths } from '../hours/hours.service';
import type { Tenths } from '../hours/hours.types';
import {
  nestingProblems,
  tenthsAmount,
  tenthsSchema,
  type HoursProblem,
} from '../hours/hours.validation';
import { idSchema, recordShape } from '../record/record.validation';
import {
  CARRIED_COUNTS,
  CARRIED_TIMES,
  type CarriedCount,
  type CarriedTime,
} from './broughtForward.choices';
import { dutyTimeKind } from './broughtForward.service';

const MAX_CAREER_TENTHS = 500_000;
const MAX_DUTIES = 30;

function careerHoursProblems(tenths: Tenths): HoursProblem[] {
  if (totalTenths(tenths) > 0) return nestingProblems(tenths);
  return [{ field: 'day', message: 'Enter the hours to bring forward' }];
}

const civilTime = (figure: CarriedTime) =>
  tenthsAmount(CIVIL_LABELS[figure], MAX_CAREER_TENTHS).nullable().default(null);

function civilCount(figure: CarriedCount) {
  const range = `${CIVIL_LABELS[figure]} must be a whole number from 0 to 500,000`;
  return z.int(range).min(0, range).max(500_000, range).nullable().default(null);
}

/** One aircraft's career totals as of a day, taken from the aviator's DA 759. */
const broughtForwardShape = z.object({
  aircraftId: idSchema('Choose an aircraft'),
  asOf: daySchema,
  tenths: tenthsSchema(MAX_CAREER_TENTHS, careerHoursProblems),
  duties: z
    .array(
      z.object({
        dutyPosition: flightFieldsSchema.shape.dutyPosition,
        tenths: tenthsAmount('Duty', MAX_CAREER_TENTHS),
      }),
    )
    .max(MAX_DUTIES, `Up to ${MAX_DUTIES} duty positions can be brought forward`)
    .default([]),
  combatTenths: tenthsAmount('Combat', MAX_CAREER_TENTHS).nullable().default(null),
  imminentDangerTenths: tenthsAmount('Imminent danger', MAX_CAREER_TENTHS).nullable().default(null),
  /** Null is not known, which leaves that civil figure incomplete. */
  civilTenths: z
    .object({
      crossCountry: civilTime('crossCountry'),
      dual: civilTime('dual'),
      solo: civilTime('solo'),
    })
    .default({ crossCountry: null, dual: null, solo: null }),
  civilCounts: z
    .object({
      dayLandings: civilCount('dayLandings'),
      nightLandings: civilCount('nightLandings'),
      flights: civilCount('flights'),
    })
    .default({ dayLandings: null, nightLandings: null, flights: null }),
});

export type BroughtForwardFields = z.output<typeof broughtForwardShape>;

function checkParts(entry: BroughtForwardFields, context: z.RefinementCtx): void {
  const refuse = (field: string, message: string) =>
    context.addIssue({ code: 'custom', path: field.split('.'), message });
  const { tenths, duties, combatTenths, imminentDangerTenths } = entry;

  const dutyTime = duties.reduce((sum, duty) => sum + duty.tenths, 0);
  const whole = categoryTenths(tenths, dutyTimeKind(tenths));
  if (new Set(duties.map((duty) => duty.dutyPosition.toLowerCase())).size < duties.length) {
    refuse('duties', 'List each duty position once');
  } else if (dutyTime > whole) {
    const [parts, flown] = [dutyTime, whole].map(formatHours);
    refuse('duties', `Duty hours add up to ${parts}, more than the ${flown} flown`);
  }

  const flightTime = categoryTenths(tenths, 'aircraft');
  for (const figure of CARRIED_TIMES) {
    if ((entry.civilTenths[figure] ?? 0) <= flightTime) continue;
    refuse(`civilTenths.${figure}`, `${CIVIL_LABELS[figure]} cannot exceed day + night hours`);
  }
  for (const figure of CARRIED_COUNTS) {
    if (flightTime > 0 || !entry.civilCounts[figure]) continue;
    refuse(`civilCounts.${figure}`, `${CIVIL_LABELS[figure]} need day or night hours`);
  }
  if ((combatTenths ?? 0) + (imminentDangerTenths ?? 0) > flightTime) {
    refuse(
      combatTenths ? 'combatTenths' : 'imminentDangerTenths',
      'Combat + imminent danger cannot exceed day + night hours',
    );
  }
}

export const broughtForwardFieldsSchema = broughtForwardShape.superRefine(checkParts);
export const broughtForwardSchema = broughtForwardShape
  .extend({
    ...recordShape,
    /** On the sum that a merge of two aircraft made: the one that went. */
    joinedAircraftId: idSchema().nullable().default(null),
  })
  .superRefine(checkParts);

export type BroughtForward = z.output<typeof broughtForwardSchema>;
