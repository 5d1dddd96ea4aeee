import { formatRange, periodOf, type PeriodSpan } from '@rotorbook/domain';

import { Field } from '@/ui/Field';
import { Segments } from '@/ui/Segments';

import { useCalendar } from './useCalendar';

const SPANS = [
  { value: 'half_year', label: 'Semiannual' },
  { value: 'year', label: 'Yearly' },
] as const;

type SpanFieldProps = { value: PeriodSpan; onChange: (span: PeriodSpan) => void };

export function SpanField({ value, onChange }: SpanFieldProps) {
  const { today, birthMonth } = useCalendar();
  const dates = birthMonth
    ? `Now ${formatRange(periodOf(today, birthMonth, value))}`
    : 'Your birth month, in Profile, sets the dates';
  return (
    <Field label="Period" hint={dates}>
      <Segments label="Period" options={SPANS} value={value} onChange={onChange} />
    </Field>
  );
}
