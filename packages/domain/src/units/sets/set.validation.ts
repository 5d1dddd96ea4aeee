import { z } from 'zod';

import { aircraftKey, standardModel } from '../../aircraft/aircraft.service';
import { modelFacts } from '../../aircraft/knownModels.service';
import { LATEST_DAY } from '../../day/day.types';
import { idListSchema, idSchema } from '../../record/record.validation';

import {
  adjustmentSchema,
  requirementFieldsSchema,
} from '../../requirement/requirement.validation';
import { tagFieldsSchema } from '../../tag/tag.validation';
import { oneLineName } from '../unit.validation';
import { setRequirementKey, setRequirementTitle } from './set.service';

export const MAX_UNIT_SETS = 50;
const MAX_SET_REQUIREMENTS = 400;
const MONTHS = 'From 0 to 12 months can count';
const NOT_CIVIL = 'Civil flying is not shared with a unit, so a set cannot count it';

/** Satisfies the checks that a pilot's own requirement has for a tag, which a set names instead. */
export const STAND_IN_ID = '00000000-0000-0000-0000-000000000001';

const modelSchema = oneLineName('A model', 40)
  .refine((model) => aircraftKey(model) !== '', 'Enter the model, such as UH-60M')
  .refine((model) => !modelFacts(model).civil, NOT_CIVIL)
  .overwrite(standardModel);

export const modelsSchema = z
  .array(modelSchema, 'aircraft must be a list of models')
  .max(20, 'A requirement can name up to 20 models')
  .overwrite((models) => [...new Map(models.map((each) => [aircraftKey(each), each])).values()]);

const setRequirementShape = z
  .object(requirementFieldsSchema.shape)
  .omit({
    aircraftIds: true,
    tagId: true,
    lastDoneOn: true,
    completed: true,
    createdOn: true,
    adjustments: true,
    startingPoint: true,
    issuedBy: true,
  })
  .extend({
    /** Models. With none, any military aircraft counts. */
    aircraft: modelsSchema.default([]),
    tag: tagFieldsSchema.shape.name.nullable().default(null),
  });

/** A requirement as a unit writes it. An item's `dueDate` is only the first, and may be left out. */
export const setRequirementFieldsSchema = setRequirementShape
  .extend({ id: idSchema().optional() })
  .overwrite((fields) => ({ ...fields, tag: fields.category === 'tag' ? fields.tag : null }))
  .superRefine((fields, context) => {
    if (fields.countsCivil) context.addIssue({ code: 'custom', message: NOT_CIVIL });
    const own = { ...fields, tagId: fields.tag && STAND_IN_ID, dueDate: LATEST_DAY };
    for (const { path, message } of requirementFieldsSchema.safeParse(own).error?.issues ?? []) {
      context.addIssue({ code: 'custom', path, message: `${fields.name}: ${message}` });
    }
  });

export const setNameSchema = z.object({
  name: oneLineName('Set name', 80).min(1, 'Enter a name for the set'),
});

const requirementListSchema = z
  .array(z.unknown(), 'requirements must be a list')
  .max(MAX_SET_REQUIREMENTS, `A set can hold up to ${MAX_SET_REQUIREMENTS} requirements`)
  .pipe(z.array(setRequirementFieldsSchema))
  .superRefine((requirements, context) => {
    const seen = new Set<string>();
    for (const each of requirements) {
      const keys = [setRequirementKey(each), ...(each.id ? [each.id] : [])];
      if (keys.some((key) => seen.has(key))) {
        const message = `The set already has ${setRequirementTitle(each)}`;
        context.addIssue({ code: 'custom', message });
      }
      keys.forEach((key) => seen.add(key));
    }
  });

export const newSetSchema = setNameSchema.extend({
  /** Chosen by the client, so that a retry makes no second set. */
  id: idSchema().optional(),
  requirements: requirementListSchema.default([]),
});

export const setChangeSchema = setNameSchema.partial().extend({
  /** The whole list. A requirement that stays keeps its `id`. */
  requirements: requirementListSchema.optional(),
  /** The version that was edited. The change is refused if the set has changed since. */
  basedOn: z.int().optional(),
});

export const requirementSetSchema = z.object({
  id: z.string(),
  name: z.string(),
  version: z.number(),
  requirements: z.array(
    setRequirementShape.extend({
      id: z.string(),
      /** The set's version from which it has counted what it counts now. */
      since: z.number(),
    }),
  ),
});

/** A set as one aviator has it. Nothing is accepted at version 0. */
export const assignedSetSchema = requirementSetSchema.extend({ acceptedVersion: z.number() });

export const setAcceptanceSchema = z.object({
  /** The version that the aviator read. Anything that a later one adds goes on waiting. */
  version: z.int().min(1).optional(),
  /** The aviator's own requirements to retire, of those that count the same as one in the set. */
  retire: idListSchema(500, 'Retire up to 500 requirements'),
});

/** One period's figure for some of an aviator's issued minimums. A null figure undoes it. */
export const issuedAdjustmentSchema = z
  .object({
    requirementIds: z.array(idSchema()).min(1, 'Choose a requirement').max(500),
    /** The open period, or the one before it. */
    period: z.enum(['open', 'last'], 'A period is open or last'),
    minTenths: adjustmentSchema.shape.minTenths.nullable().optional(),
    /** In place of a figure: the whole months that count, which prorates each by its own. */
    months: z.int(MONTHS).min(0, MONTHS).max(12, MONTHS).optional(),
    reason: oneLineName('Reason', 80).default(''),
  })
  .refine(
    ({ minTenths, months }) => (minTenths === undefined) !== (months === undefined),
    'Give either minTenths or months',
  )
  .refine(({ minTenths, reason }) => minTenths === null || reason !== '', {
    path: ['reason'],
    message: 'Give a reason',
  });

export type SetRequirementFields = z.output<typeof setRequirementShape> & { id?: string };
type SentRequirements = { requirements?: z.input<typeof setRequirementFieldsSchema>[] };
export type NewSet = z.output<typeof newSetSchema>;
export type SentSet = Omit<NewSet, 'requirements'> & SentRequirements;
export type SetChange = z.output<typeof setChangeSchema>;
export type RequirementSet = z.output<typeof requirementSetSchema>;
export type SetRequirement = RequirementSet['requirements'][number];
export type AssignedSet = z.output<typeof assignedSetSchema>;
export type SetAcceptance = z.output<typeof setAcceptanceSchema>;
export type IssuedAdjustment = z.output<typeof issuedAdjustmentSchema>;
