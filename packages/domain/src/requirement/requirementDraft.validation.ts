import { z } from 'zod';

import { typedHoursSchema } from '../hours/hours.validation';
import { DAYS_IN_A_MONTH, requirementKey, suggestedWarnDays } from './requirement.service';
import { type RequirementFields, requirementFieldsSchema } from './requirement.validation';
import type { RequirementDraft } from './requirementDraft.service';

/** Out of every range, so that the field's own message says what to type. */
const NOT_A_COUNT = -1;

function typedCount(text: string): number | null {
  if (text.trim() === '') return null;
  return /^\d{1,9}$/.test(text.trim()) ? Number(text) : NOT_A_COUNT;
}

type TypedLength = Pick<RequirementDraft, 'window' | 'windowUnit' | 'repeatMonths'>;

function lengthOf({ window, windowUnit, repeatMonths }: TypedLength) {
  const inMonths = windowUnit === 'months';
  return {
    windowDays: inMonths ? null : typedCount(window),
    windowMonths: inMonths ? (typedCount(window) ?? NOT_A_COUNT) : null,
    repeatMonths: typedCount(repeatMonths) || null,
  };
}

/** The warning that fits the window or repeat as typed, or blank while that is no number. */
export function suggestedWarning(draft: TypedLength): string {
  const days = suggestedWarnDays(lengthOf(draft));
  return days < 0 ? '' : String(days);
}

/** The window as typed, after a change of its unit: 60 days become 2 months, not 60. */
export function convertedWindow(window: string, unit: RequirementDraft['windowUnit']): string {
  const count = typedCount(window) ?? NOT_A_COUNT;
  if (count <= 0) return window;
  return String(
    unit === 'days' ? count * DAYS_IN_A_MONTH : Math.max(1, Math.floor(count / DAYS_IN_A_MONTH)),
  );
}

/**
 * Turns a draft into fields that the server will take, and that none of `others` has already.
 * One failed save names everything that is wrong.
 */
export function requirementDraftSchema(others: readonly RequirementFields[]) {
  return z.custom<RequirementDraft>().transform((draft, context) => {
    const report = (field: PropertyKey = '', message: string) => {
      const isWindow = field === 'windowDays' || field === 'windowMonths';
      context.addIssue({ code: 'custom', path: [isWindow ? 'window' : field], message });
    };
    const inHours = draft.measure === 'hours';
    const hoursOf = (field: 'minTenths' | 'simCreditTenths') => {
      if (!inHours || draft[field].trim() === '') return null;
      const { data = null, error } = typedHoursSchema.safeParse(draft[field]);
      for (const { message } of error?.issues ?? []) report(field, message);
      return data;
    };

    const isTagged = draft.category === 'tag';
    const minTenths = hoursOf('minTenths') || null;
    const fields: RequirementFields = {
      ...draft,
      ...lengthOf(draft),
      tagId: isTagged ? draft.tagId : null,
      modes: isTagged ? draft.modes : [],
      minTenths,
      minCount: inHours ? null : (typedCount(draft.minCount) ?? NOT_A_COUNT),
      simCreditTenths: hoursOf('simCreditTenths'),
      accumulate: draft.accumulate && (!inHours || minTenths !== null),
      warnDays: typedCount(draft.warnDays) ?? NOT_A_COUNT,
    };

    const parsed = requirementFieldsSchema.safeParse(fields);
    for (const { path, message } of parsed.error?.issues ?? []) report(path[0], message);
    const key = requirementKey(fields);
    if (others.some((other) => requirementKey(other) === key)) {
      const scope = draft.aircraftIds.length > 0 ? ' for this aircraft' : '';
      report('name', `You already have ${draft.name.trim()}${scope}`);
    }
    return parsed.data ?? z.NEVER;
  });
}
