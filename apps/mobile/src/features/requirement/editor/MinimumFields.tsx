import { formatRange, periodOf } from '@rotorbook/domain';
import { useController } from 'react-hook-form';

import { Field } from '@/ui/Field';
import { Segments } from '@/ui/Segments';

import { RequirementHoursField } from '../RequirementHoursField';
import { useCalendar } from '../useCalendar';
import type { RequirementFieldsProps } from './requirementForm.types';

const SPANS = [
  { value: 'half_year', label: 'Semiannual' },
  { value: 'year', label: 'Yearly' },
] as const;

export function MinimumFields({ control, onSubmit }: RequirementFieldsProps) {
  const { today, birthMonth } = useCalendar();
  const {
    field: { value, onChange },
  } = useController({ control, name: 'span' });
  const dates = birthMonth
    ? `Now ${formatRange(periodOf(today, birthMonth, value))}`
    : 'Your birth month, in Profile, sets the dates';
  return (
    <>
      <RequirementHoursField
        control={control}
        name="minTenths"
        label="Hours required"
        onSubmitEditing={onSubmit}
      />
      <Field label="Period" hint={dates}>
        <Segments label="Period" options={SPANS} value={value} onChange={onChange} />
      </Field>
    </>
  );
}
