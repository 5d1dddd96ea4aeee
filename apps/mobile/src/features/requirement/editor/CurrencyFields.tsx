import { useWatch } from 'react-hook-form';

import { FormTextField } from '@/ui/FormTextField';
import { Grid } from '@/ui/Grid';

import { RuleHoursField } from '../RuleHoursField';
import type { RuleFieldsProps } from './ruleForm.types';

export function CurrencyFields({ control, onSubmit }: RuleFieldsProps) {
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
      <RuleHoursField
        control={control}
        name="minTenths"
        label={accumulate ? 'Hours in total' : 'Hours in one flight'}
        placeholder="Any"
        onSubmitEditing={onSubmit}
      />
    </Grid>
  );
}
