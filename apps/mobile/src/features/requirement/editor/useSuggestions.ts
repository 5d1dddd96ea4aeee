import {
  suggestedRequirementName,
  suggestedWarning,
  type RequirementDraft,
} from '@rotorbook/domain';
import { useEffect } from 'react';

import { useLogbook } from '@/store/logbookStore';

import type { RequirementFormState } from './requirementForm.types';

const FOLLOWING = ['name', 'warnDays'] as const;

function suggestionsFor(draft: RequirementDraft) {
  return {
    name: suggestedRequirementName(draft, useLogbook.getState()),
    warnDays: suggestedWarning(draft),
  };
}

/**
 * Until the aviator types their own, the name follows what counts and the warning follows the
 * window. So "NVG" never labels a day requirement, and a short window does not start out amber.
 */
export function useSuggestions({ getValues, setValue, subscribe }: RequirementFormState): void {
  useEffect(() => {
    const last = suggestionsFor(getValues());
    if (getValues('category') === 'tag') last.name ||= getValues('name');

    return subscribe({
      formState: { values: true },
      callback: ({ values, name: edited }) => {
        const suggested = suggestionsFor(values);
        for (const field of FOLLOWING) {
          if (suggested[field] === '' || suggested[field] === last[field]) continue;
          const isUntouched = ['', last[field]].includes(values[field].trim());
          last[field] = suggested[field];
          // A change that names no field came from sync or from Start over, not from the aviator.
          if (isUntouched && edited) setValue(field, suggested[field]);
        }
      },
    });
  }, [getValues, setValue, subscribe]);
}
