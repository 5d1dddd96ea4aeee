import { z } from 'zod';
import { LATEST_DAY } from '../../day/day.types';
import { taskRequirements } from '../../readiness/tasks/taskList.service';
import { pastedTasksFormSchema } from '../../readiness/tasks/taskList.validation';
import type { Measure, PeriodSpan } from '../../requirement/requirement.choices';
import {
  draftOfRequirement,
  type RequirementDraft,
} from '../../requirement/requirementDraft.service';
import { requirementDraftSchema } from '../../requirement/requirementDraft.validation';
import { adjustmentFormSchema } from '../../requirement/requirementForms.validation';
import { asRequirement, setRequirementKey, setRequirementTitle } from './set.service';
import {
  type IssuedAdjustment,
  modelsSchema,
  setNameSchema,
  type SetRequirementFields,
  setRequirementFieldsSchema,
  STAND_IN_ID,
} from './set.validation';

// The forms of a set are the pilot's own, with typed names in the place of ids.

export type SetRequirementDraft = RequirementDraft & { id?: string; aircraft: string; tag: string };

export function draftOfSetRequirement(fields: SetRequirementFields): SetRequirementDraft {
  const draft = draftOfRequirement(asRequirement(fields), { tags: [] });
  return { ...draft, id: fields.id, aircraft: fields.aircraft.join(', '), tag: fields.tag ?? '' };
}

/** Parses one part of a form, and reports its problems at the field that `fieldOf` gives. */
function parsePart<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  context: z.RefinementCtx,
  fieldOf: (field?: PropertyKey) => PropertyKey,
) {
  const { data, error } = schema.safeParse(value);
  for (const { path, message } of error?.issues ?? []) {
    context.addIssue({ code: 'custom', path: [fieldOf(path[0])], message });
  }
  return data;
}

function typedModels(text: string, context: z.RefinementCtx) {
  const models = text.split(/[,;/]|\s(?:and|or)\s/).filter((model) => model.trim() !== '');
  return parsePart(modelsSchema, models, context, () => 'aircraft');
}

/** The form for one requirement, which none of `others` may repeat. */
export function setRequirementDraftSchema(others: readonly SetRequirementFields[]) {
  return z.custom<SetRequirementDraft>().transform((draft, context): SetRequirementFields => {
    const tag = draft.tag.trim() || null;
    const aircraft = typedModels(draft.aircraft, context);
    const asOwn = { ...draft, aircraftIds: [], tagId: tag && STAND_IN_ID, dueDate: LATEST_DAY };
    const own = parsePart(requirementDraftSchema([]), asOwn, context, (field = 'name') =>
      field === 'tagId' ? 'tag' : field,
    );
    if (!own || !aircraft) return z.NEVER;

    const whole = { ...own, id: draft.id, aircraft, tag, dueDate: draft.dueDate || null };
    const fields = parsePart(setRequirementFieldsSchema, whole, context, (field = 'name') => field);
    if (fields && others.some((other) => setRequirementKey(other) === setRequirementKey(fields))) {
      context.addIssue({
        code: 'custom',
        path: ['name'],
        message: `The set already has ${setRequirementTitle(fields)}`,
      });
    }
    return fields ?? z.NEVER;
  });
}

/** The form that takes a pasted task list. What a list says was done so far is left out. */
export const setTasksFormSchema = z
  .custom<{ text: string; span: PeriodSpan; aircraft: string }>()
  .transform((form, context): SetRequirementFields[] => {
    const aircraft = typedModels(form.aircraft, context);
    const list = parsePart(
      pastedTasksFormSchema,
      { ...form, aircraftIds: [] },
      context,
      () => 'text',
    );
    if (!list || !aircraft) return z.NEVER;
    return list.tasks
      .flatMap((task) => taskRequirements(task, STAND_IN_ID, list.scope, LATEST_DAY))
      .flatMap(
        (own) =>
          parsePart(
            setRequirementFieldsSchema,
            { ...own, aircraft, tag: own.name },
            context,
            () => 'text',
          ) ?? [],
      );
  });

/** Each requirement has been through its own form. */
export const setFormSchema = setNameSchema.extend({
  requirements: z
    .custom<SetRequirementFields[]>()
    .refine((list) => list.length > 0, 'Add at least one requirement'),
});

/** `change` is the months that count, `figure` for a typed one, or `undo`. */
type AdjustmentForm = Pick<IssuedAdjustment, 'period'> &
  Record<'change' | 'figure' | 'reason', string>;

export function issuedAdjustmentFormSchema(measure: Measure) {
  const { shape } = adjustmentFormSchema(measure);
  return z
    .custom<AdjustmentForm>()
    .transform(
      ({ period, change, ...typed }, context): Omit<IssuedAdjustment, 'requirementIds'> => {
        if (change === 'undo') return { period, minTenths: null, reason: '' };
        const reason = parsePart(shape.reason, typed.reason, context, () => 'reason') ?? '';
        if (change !== 'figure') return { period, months: Number(change), reason };
        return {
          period,
          minTenths: parsePart(shape.minTenths, typed.figure, context, () => 'figure'),
          reason,
        };
      },
    );
}
