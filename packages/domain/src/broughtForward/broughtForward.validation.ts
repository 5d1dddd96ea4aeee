import { z } from 'zod';

import { daySchema } from '../day/day.validation';
import { flightFieldsSchema } from '../flight/flight.validation';
import { nestingProblems, tenthsAmount, tenthsSchema } from '../hours/hours.validation';
import { idSchema, recordShape } from '../record/record.validation';

const MAX_CAREER_TENTHS = 500_000;

/** One aircraft's career totals as of a day, taken from the aviator's DA 759. */
export const broughtForwardFieldsSchema = z.object({
  aircraftId: idSchema('Choose an aircraft'),
  asOf: daySchema,
  tenths: tenthsSchema(MAX_CAREER_TENTHS, nestingProblems),
  duties: z
    .array(
      z.object({
        dutyPosition: flightFieldsSchema.shape.dutyPosition,
        tenths: tenthsAmount('Duty', MAX_CAREER_TENTHS),
      }),
    )
    .max(30)
    .default([]),
  combatTenths: tenthsAmount('Combat', MAX_CAREER_TENTHS).nullable().default(null),
  imminentDangerTenths: tenthsAmount('Imminent danger', MAX_CAREER_TENTHS).nullable().default(null),
});

export const broughtForwardSchema = broughtForwardFieldsSchema.extend(recordShape);

export type BroughtForwardFields = z.output<typeof broughtForwardFieldsSchema>;
export type BroughtForward = z.output<typeof broughtForwardSchema>;
