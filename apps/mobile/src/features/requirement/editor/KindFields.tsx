import { addsUp } from '@rotorbook/domain';
import { useController, useWatch } from 'react-hook-form';

import { FormDateField } from '@/ui/FormDateField';
import { FormTextField } from '@/ui/FormTextField';
import { Grid } from '@/ui/Grid';

import { AmountField, amountWord } from '../AmountField';
import { SpanField } from '../SpanField';
import type { RequirementFieldsProps } from './requirementForm.types';

export function CurrencyFields({ control, onSubmit }: RequirementFieldsProps) {
  const [accumulate, measure, windowUnit] = useWatch({
    control,
    name: ['accumulate', 'measure', 'windowUnit'],
  });
  const inHours = measure === 'hours';
  return (
    <Grid minCellWidth={inHours ? 160 : 220}>
      <FormTextField
        control={control}
        name="window"
        label="Window"
        suffix={windowUnit}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={onSubmit}
      />
      <AmountField
        key={String(inHours)}
        control={control}
        name={inHours ? 'minTenths' : 'minCount'}
        measure={measure}
        label={`${amountWord(measure)} ${addsUp({ accumulate, measure }) ? 'in total' : 'in one flight'}`}
        placeholder={inHours ? 'Any' : undefined}
        onSubmitEditing={onSubmit}
      />
    </Grid>
  );
}

export function MinimumFields({ control, onSubmit }: RequirementFieldsProps) {
  const measure = useWatch({ control, name: 'measure' });
  const { value, onChange } = useController({ control, name: 'span' }).field;
  const name = measure === 'hours' ? 'minTenths' : 'minCount';
  return (
    <>
      <AmountField
        key={name}
        control={control}
        name={name}
        measure={measure}
        label={`${amountWord(measure)} required`}
        onSubmitEditing={onSubmit}
      />
      <SpanField value={value} onChange={onChange} />
    </>
  );
}

export function DueDateField({ control }: RequirementFieldsProps) {
  return <FormDateField control={control} name="dueDate" label="Due date" />;
}

export function ItemFields({ control, onSubmit }: RequirementFieldsProps) {
  return (
    <>
      <DueDateField control={control} onSubmit={onSubmit} />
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
