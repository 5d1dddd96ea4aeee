import { useWatch } from 'react-hook-form';

import { FormTextField } from '@/ui/FormTextField';
import { Grid } from '@/ui/Grid';

import { RequirementHoursField } from '../RequirementHoursField';
import type { RequirementFieldsProps } from './requirementForm.types';

export function CurrencyFields({ control, onSubmit }: RequirementFieldsProps) {
  const accumulate = useWatch({ control, name: 'accumulate' });
  return (
    <Grid minCellWidth={160}>
      <FormTextField
        control={control}
        name="windowDays"
        label="Window"
        suffix="days"
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={onSubmit}
      />
      <RequirementHoursField
        control={control}
        name="minTenths"
        label={accumulate ? 'Hours in total' : 'Hours in one flight'}
        placeholder="Any"
        onSubmitEditing={onSubmit}
      />
    </Grid>
  );
}
