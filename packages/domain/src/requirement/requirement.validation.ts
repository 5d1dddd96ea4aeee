import { z } from 'zod';

import { AIRCRAFT_CLASSES } from '../aircraft/aircraft.choices';
import { TAG_MODES } from '../condition/condition.service';
import { daySchema } from '../day/day.validation';
import { CREW_SEATS, normalizeDuty } from '../flight/flight.choices';
import { tenthsAmount } from '../hours/hours.validation';
import { idListSchema, idSchema, recordShape } from '../record/record.validation';
import { formatCount } from '../text/text.format';
import { typedText } from '../text/text.validation';
import { issuedBySchema } from './issuedBy.validation';
import {
  DEFAULT_WARN_DAYS,
  MAX_MINIMUM_COUNT,
  MAX_MINIMUM_TENTHS,
  MAX_REQUIREMENT_NAME,
  MEASURES,
  PERIOD_SPANS,
  REQUIREMENT_CATEGORIES,
  REQUIREMENT_KINDS,
  type RequirementKind,
} from './requirement.choices';

function wholeNumber(label: string, min: number, max: number, unit = '') {
  const message = `${label} must be from ${min} to ${formatCount(max)} ${unit}`.trim();
  return z.int(message).min(min, message).max(max, message);
}

const MAX_CHOICES = 20;

/** Choices that narrow a requirement, each kept once. With none, nothing is left out. */
function narrowedTo<Choice extends string>(choice: z.ZodType<Choice, Choice>, plural: string) {
  return z
    .array(choice)
    .max(MAX_CHOICES, `A requirement can name up to ${MAX_CHOICES} ${plural}`)
    .overwrite((choices) => [...new Set(choices)])
    .default([]);
}

const minimumTenths = tenthsAmount('Minimum', MAX_MINIMUM_TENTHS);

/** The days of a period that count or, with `away`, those that do not. */
export const proratedDatesSchema = z.object({
  start: daySchema,
  end: daySchema,
  away: z.boolean(),
});

export const adjustmentSchema = z.object({
  periodStart: daySchema,
  /** Tenths of what the requirement measures: 2 landings are 20. */
  minTenths: minimumTenths,
  reason: typedText('Reason', 80).min(1, 'Give a reason'),
  /** What the figure was proposed from, so that its form reopens as it was left. */
  dates: proratedDatesSchema.optional(),
});

const startingPointSchema = z.object({
  /** A currency's last qualifying day, or the day on which a minimum stood at `tenths`. */
  asOf: daySchema,
  tenths: tenthsAmount('Starting', MAX_MINIMUM_TENTHS).default(0),
});

const requirementShape = z.object({
  kind: z.enum(REQUIREMENT_KINDS),
  name: typedText('Name', MAX_REQUIREMENT_NAME).min(1, 'Enter a name'),
  /** Empty means any military aircraft. */
  aircraftIds: idListSchema(50, 'A requirement can cover up to 50 aircraft'),
  aircraftClass: z.enum(AIRCRAFT_CLASSES).nullable().default(null),
  seats: narrowedTo(z.enum(CREW_SEATS), 'seats'),
  duties: narrowedTo(typedText('A duty', 30).min(1).overwrite(normalizeDuty), 'duties'),
  category: z.enum(REQUIREMENT_CATEGORIES).nullable().default(null),
  tagId: idSchema().nullable().default(null),
  measure: z.enum(MEASURES).default('hours'),
  /** The modes in which its tag must be done. */
  modes: narrowedTo(z.enum(TAG_MODES), 'modes'),
  minTenths: minimumTenths.nullable().default(null),
  minCount: wholeNumber('The number', 1, MAX_MINIMUM_COUNT).nullable().default(null),
  windowDays: wholeNumber('The window', 1, 3650, 'days').nullable().default(null),
  /** Calendar months, in place of `windowDays`. */
  windowMonths: wholeNumber('The window', 1, 120, 'months').nullable().default(null),
  dueDate: daySchema.nullable().default(null),
  warnDays: wholeNumber('The warning', 0, 365, 'days').default(DEFAULT_WARN_DAYS),
  countsSimulator: z.boolean().default(false),
  /** On an item, which counts no flying, it marks a civil one such as a flight review. */
  countsCivil: z.boolean().default(false),
  simCreditTenths: tenthsAmount('Simulator', MAX_MINIMUM_TENTHS).nullable().default(null),
  accumulate: z.boolean().default(false),
  span: z.enum(PERIOD_SPANS).default('half_year'),
  repeatMonths: wholeNumber('The repeat', 1, 120, 'months').nullable().default(null),
  lastDoneOn: daySchema.nullable().default(null),
  /** An item that was done and is not due again. */
  completed: z.boolean().default(false),
  createdOn: daySchema.nullable().default(null),
  adjustments: z
    .array(adjustmentSchema)
    .max(200, 'A requirement can hold 200 adjustments')
    .default([]),
  startingPoint: startingPointSchema.nullable().default(null),
  issuedBy: issuedBySchema.nullable().default(null),
});

export type RequirementFields = z.output<typeof requirementShape>;

const unnamedSchema = requirementShape.omit({ name: true });

/** A requirement with every default and no name. It is not valid until its kind's fields are filled. */
export function blankRequirement(kind: RequirementKind): RequirementFields {
  return { ...unnamedSchema.parse({ kind }), name: '' };
}

function checkFieldsOfKind(requirement: RequirementFields, context: z.RefinementCtx): void {
  const refuse = (field: keyof RequirementFields, message: string) =>
    context.addIssue({ code: 'custom', path: [field], message });
  const need = (field: keyof RequirementFields, message: string) => {
    if (!requirement[field]) refuse(field, message);
  };
  const { kind, measure, category } = requirement;
  if (kind === 'readiness_item') {
    // A unit cannot know each aviator's date.
    if (!requirement.issuedBy) need('dueDate', 'Choose a due date');
    return;
  }

  if (measure === 'hours') need('category', 'Choose what counts');
  if (category === 'tag') need('tagId', 'Choose a tag');
  else if (measure === 'iterations') refuse('category', 'Iterations are counted of a tag');

  if (kind === 'currency') {
    if (!requirement.windowMonths) need('windowDays', 'Enter the window in days');
  } else if (measure === 'hours') need('minTenths', 'Enter the hours required');
  else need('minCount', 'Enter the number required');
}

export const requirementFieldsSchema = requirementShape.superRefine(checkFieldsOfKind);
export const requirementSchema = requirementShape
  .extend(recordShape)
  .superRefine(checkFieldsOfKind);

export type ProratedDates = z.output<typeof proratedDatesSchema>;
export type Adjustment = z.output<typeof adjustmentSchema>;
export type Requirement = z.output<typeof requirementSchema>;
