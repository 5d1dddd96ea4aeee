import { FormDateField } from '@/ui/FormDateField';
import { FormTextField } from '@/ui/FormTextField';

import type { RequirementFieldsProps } from './requirementForm.types';

export function ItemFields({ control, onSubmit }: RequirementFieldsProps) {
  return (
    <>
      <FormDateField control={control} name="dueDate" label="Due date" />
      <FormTextField
        control={control}
        name="repeatMonths"
        label="Repeats every"
        suffix="months"
        hint="Leave it blank for something done once"
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
