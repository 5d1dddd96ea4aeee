import { z } from 'zod';

import { daySchema } from '../day/day.validation';
import { TIME_CATEGORIES } from '../hours/hours.types';
import { tenthsAmount } from '../hours/hours.validation';
import { idListSchema, idSchema, recordShape, type FieldMerges } from '../record/record.validation';
import { formatCount } from '../text/text.format';
import { typedText } from '../text/text.validation';

export const REQUIREMENT_KINDS = ['currency', 'semiannual_min', 'readiness_item'] as const;
export type RequirementKind = (typeof REQUIREMENT_KINDS)[number];

export const REQUIREMENT_CATEGORIES = [...TIME_CATEGORIES, 'tag'] as const;
export type RequirementCategory = (typeof REQUIREMENT_CATEGORIES)[number];

const PERIOD_SPANS = ['half_year', 'year'] as const;
export type PeriodSpan = (typeof PERIOD_SPANS)[number];

const DEFAULT_WARN_DAYS = 30;
export const MAX_MINIMUM_TENTHS = 9999;

function wholeNumber(label: string, min: number, max: number, unit: string) {
  const message = `${label} must be from ${min} to ${formatCount(max)} ${unit}`;
  return z.int(message).min(min, message).max(max, message);
}

const minimumTenths = tenthsAmount('Minimum', MAX_MINIMUM_TENTHS);

export const adjustmentSchema = z.object({
  periodStart: daySchema,
  minTenths: minimumTenths,
  reason: typedText('Reason', 80).min(1, 'Give a reason'),
});

const requirementShape = z.object({
  kind: z.enum(REQUIREMENT_KINDS),
  name: typedText('Name', 80).min(1, 'Enter a name'),
  /** Empty means any aircraft. */
  aircraftIds: idListSchema(50, 'A requirement can cover up to 50 aircraft'),
  category: z.enum(REQUIREMENT_CATEGORIES).nullable().default(null),
  tagId: idSchema().nullable().default(null),
  minTenths: minimumTenths.nullable().default(null),
  windowDays: wholeNumber('The window', 1, 3650, 'days').nullable().default(null),
  dueDate: daySchema.nullable().default(null),
  warnDays: wholeNumber('The warning', 0, 365, 'days').default(DEFAULT_WARN_DAYS),
  countsSimulator: z.boolean().default(false),
  accumulate: z.boolean().default(false),
  span: z.enum(PERIOD_SPANS).default('half_year'),
  repeatMonths: wholeNumber('The repeat', 1, 120, 'months').nullable().default(null),
  lastDoneOn: daySchema.nullable().default(null),
  createdOn: daySchema.nullable().default(null),
  adjustments: z
    .array(adjustmentSchema)
    .max(200, 'A requirement can hold 200 adjustments')
    .default([]),
});

export type RequirementFields = z.output<typeof requirementShape>;

/** A requirement with every default and no name. It is not valid until its kind's fields are filled. */
export function blankRequirement(kind: RequirementKind): RequirementFields {
  return { ...requirementShape.omit({ name: true }).parse({ kind }), name: '' };
}

function checkFieldsOfKind(requirement: RequirementFields, context: z.RefinementCtx): void {
  const need = (field: keyof RequirementFields, message: string) => {
    if (!requirement[field]) context.addIssue({ code: 'custom', path: [field], message });
  };
  if (requirement.kind === 'readiness_item') return need('dueDate', 'Choose a due date');
  need('category', 'Choose what counts');
  if (requirement.category === 'tag') need('tagId', 'Choose a tag');
  if (requirement.kind === 'currency') need('windowDays', 'Enter the window in days');
  else need('minTenths', 'Enter the hours required');
}

export const requirementFieldsSchema = requirementShape.superRefine(checkFieldsOfKind);
export const requirementSchema = requirementShape
  .extend(recordShape)
  .superRefine(checkFieldsOfKind);

export type Adjustment = z.output<typeof adjustmentSchema>;
export type Requirement = z.output<typeof requirementSchema>;

export const REQUIREMENT_MERGES: FieldMerges<RequirementFields> = {
  kind: 'group:counted',
  name: 'alone',
  aircraftIds: 'alone',
  category: 'group:counted',
  tagId: 'group:counted',
  minTenths: 'group:counted',
  windowDays: 'alone',
  dueDate: 'group:due',
  warnDays: 'alone',
  countsSimulator: 'alone',
  accumulate: 'alone',
  span: 'group:counted',
  repeatMonths: 'alone',
  lastDoneOn: 'group:due',
  createdOn: 'alone',
  adjustments: 'alone',
};
