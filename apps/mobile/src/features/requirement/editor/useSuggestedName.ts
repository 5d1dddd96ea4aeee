import {
  suggestedRequirementName,
  type RequirementFields,
  type RequirementDraft,
} from '@rotorbook/domain';
import { useEffect, useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { useLogbook } from '@/store/logbookStore';

/** Until the aviator types a name, it follows what counts, so "NVG" never labels a day requirement. */
export function useSuggestedName(
  {
    control,
    getValues,
    setValue,
    formState: { isSubmitted },
  }: UseFormReturn<RequirementDraft, unknown, RequirementFields>,
  startingName: string,
): void {
  const tags = useLogbook((logbook) => logbook.tags);
  const [kind, category, tagId] = useWatch({ control, name: ['kind', 'category', 'tagId'] });
  const suggestion = suggestedRequirementName({ kind, category, tagId }, { tags });
  const previous = useRef(suggestion || startingName);

  useEffect(() => {
    if (suggestion === '' || suggestion === previous.current) return;
    if (['', previous.current].includes(getValues('name').trim())) {
      setValue('name', suggestion, { shouldDirty: true, shouldValidate: isSubmitted });
    }
    previous.current = suggestion;
  }, [suggestion, isSubmitted, getValues, setValue]);
}
