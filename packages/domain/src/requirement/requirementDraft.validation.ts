import { z } from 'zod';

import type { Day } from '../day/day.types';
import { daySchema } from '../day/day.validation';
import { typedHoursSchema } from '../hours/hours.validation';
import {
  adjustmentSchema,
  type RequirementFields,
  requirementFieldsSchema,
} from './requirement.validation';
import type { RequirementDraft } from './requirementDraft.service';

/** Out of every range, so that the field's own message says what to type. */
const NOT_A_COUNT = -1;

function typedCount(text: string): number | null {
  if (text.trim() === '') return null;
  return /^\d{1,9}$/.test(text.trim()) ? Number(text) : NOT_A_COUNT;
}

/** Two requirements that the dashboard could not tell apart have one key. */
function requirementKey({
  kind,
  name,
  aircraftIds,
  span,
}: RequirementDraft | RequirementFields): string {
  return [kind, span, name.trim().toLowerCase(), ...[...aircraftIds].sort()].join();
}

/**
 * Turns a draft into a rule's fields by the rules that the server enforces, under a name that none
 * of `others` has for the same aircraft. One failed save names everything that is wrong.
 */
export function requirementDraftSchema(others: readonly RequirementFields[]) {
  return z.custom<RequirementDraft>().transform((draft, context) => {
    const report = (path: PropertyKey[], message: string) =>
      context.addIssue({ code: 'custom', path, message });

    const hours = typedHoursSchema.safeParse(draft.minTenths);
    const parsed = requirementFieldsSchema.safeParse({
      ...draft,
      tagId: draft.category === 'tag' ? draft.tagId : null,
      minTenths: hours.data || null,
      accumulate: draft.accumulate && Boolean(hours.data),
      windowDays: typedCount(draft.windowDays),
      warnDays: typedCount(draft.warnDays) ?? NOT_A_COUNT,
      repeatMonths: typedCount(draft.repeatMonths) || null,
    });

    for (const { message } of hours.error?.issues ?? []) report(['minTenths'], message);
    for (const { path, message } of parsed.error?.issues ?? []) report(path, message);
    if (others.some((other) => requirementKey(other) === requirementKey(draft))) {
      const scope = draft.aircraftIds.length > 0 ? ' for this aircraft' : '';
      report(['name'], `You already have ${draft.name.trim()}${scope}`);
    }
    return parsed.data ?? z.NEVER;
  });
}

/** The form that sets other hours for one period. */
export function adjustmentFormSchema() {
  return z.object({
    minTenths: z
      .string()
      .trim()
      .min(1, 'Enter the hours required')
      .pipe(typedHoursSchema)
      .pipe(adjustmentSchema.shape.minTenths),
    reason: adjustmentSchema.shape.reason,
  });
}

/** The form that marks a readiness item done and sets when it is next due. */
export function completionFormSchema(today: Day) {
  const chosenDay = (message: string) =>
    z.string().nullable().pipe(z.string(message)).pipe(daySchema);
  return z
    .object({
      lastDoneOn: chosenDay('Choose the day it was done').refine(
        (day) => day <= today,
        'The date cannot be in the future',
      ),
      dueDate: chosenDay('Choose a due date'),
    })
    .refine(({ lastDoneOn, dueDate }) => dueDate > lastDoneOn, {
      path: ['dueDate'],
      message: 'It must next be due after the day it was done',
    });
}
