import { z } from 'zod';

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
import { dutyTimeKind } from './broughtForward.service';

const MAX_CAREER_TENTHS = 500_000;
const MAX_DUTIES = 30;

function careerHoursProblems(tenths: Tenths): HoursProblem[] {
  if (totalTenths(tenths) > 0) return nestingProblems(tenths);
  return [{ field: 'day', message: 'Enter the hours to bring forward' }];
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
});

export type BroughtForwardFields = z.output<typeof broughtForwardShape>;

function checkParts(entry: BroughtForwardFields, context: z.RefinementCtx): void {
  const refuse = (field: keyof BroughtForwardFields, message: string) =>
    context.addIssue({ code: 'custom', path: [field], message });
  const { tenths, duties, combatTenths, imminentDangerTenths } = entry;

  const dutyTime = duties.reduce((sum, duty) => sum + duty.tenths, 0);
  const whole = categoryTenths(tenths, dutyTimeKind(tenths));
  if (new Set(duties.map((duty) => duty.dutyPosition.toLowerCase())).size < duties.length) {
    refuse('duties', 'List each duty position once');
  } else if (dutyTime > whole) {
    const [parts, flown] = [dutyTime, whole].map(formatHours);
    refuse('duties', `Duty hours add up to ${parts}, more than the ${flown} flown`);
  }

  if ((combatTenths ?? 0) + (imminentDangerTenths ?? 0) > categoryTenths(tenths, 'aircraft')) {
    refuse(
      combatTenths ? 'combatTenths' : 'imminentDangerTenths',
      'Combat + imminent danger cannot exceed day + night hours',
    );
  }
}

export const broughtForwardFieldsSchema = broughtForwardShape.superRefine(checkParts);
export const broughtForwardSchema = broughtForwardShape.extend(recordShape).superRefine(checkParts);

export type BroughtForward = z.output<typeof broughtForwardSchema>;
