import { z } from 'zod';

import type { Day } from '../day/day.types';
import { daySchema } from '../day/day.validation';
import { typedHoursSchema } from '../hours/hours.validation';
import { MAX_MINIMUM_COUNT, type Measure, TENTHS_PER_COUNT } from './requirement.choices';
import { adjustmentSchema, proratedDatesSchema } from './requirement.validation';

export const typedCountSchema = z
  .string()
  .trim()
  .regex(/^\d{0,3}$/, `Enter a whole number up to ${MAX_MINIMUM_COUNT}`)
  .transform(Number);

/** Typed hours or a typed count, as tenths. Blank is zero. */
export function typedAmountSchema(measure: Measure): z.ZodType<number, string> {
  return measure === 'hours'
    ? typedHoursSchema.pipe(adjustmentSchema.shape.minTenths)
    : typedCountSchema.transform((count) => count * TENTHS_PER_COUNT);
}

function filledAmount(measure: Measure, whatFor: string) {
  return z
    .string()
    .trim()
    .min(1, `Enter the ${measure === 'hours' ? 'hours' : 'number'} ${whatFor}`)
    .pipe(typedAmountSchema(measure));
}

export function pastDaySchema(today: Day) {
  return daySchema.refine((day) => day <= today, 'The date cannot be in the future');
}

const chosenDay = (message: string) => z.string().nullable().pipe(z.string(message));

/** The form that sets another figure for one period. Its dates only serve to propose the figure. */
export function adjustmentFormSchema(measure: Measure) {
  return z.object({
    dates: proratedDatesSchema.refine(({ start, end }) => start <= end, {
      path: ['end'],
      message: 'The last day cannot be before the first',
    }),
    minTenths: filledAmount(measure, 'required'),
    reason: adjustmentSchema.shape.reason,
  });
}

/** The form that gives a minimum its amount so far or, with no measure, a currency its last day. */
export function startingPointFormSchema(measure: Measure | null, today: Day) {
  return z.object({
    asOf: chosenDay('Choose the day').pipe(pastDaySchema(today)),
    tenths: measure ? filledAmount(measure, 'so far') : typedAmountSchema('hours'),
  });
}

/** The form that marks an item done. One that does not repeat may be left with no next date. */
export function completionFormSchema(today: Day, repeats: boolean) {
  return z
    .object({
      lastDoneOn: chosenDay('Choose the day it was done').pipe(pastDaySchema(today)),
      dueDate: daySchema.nullable().refine((day) => day !== null || !repeats, 'Choose a due date'),
    })
    .refine(({ lastDoneOn, dueDate }) => dueDate === null || dueDate > lastDoneOn, {
      path: ['dueDate'],
      message: 'It must next be due after the day it was done',
    });
}
