import {
  adjustmentFor,
  adjustmentFormSchema,
  formatAmount,
  formatMeasured,
  formatRange,
  proposeProration,
  PRORATED,
  withAdjustment,
  type PeriodProgress,
  type ProratedDates,
  type Requirement,
} from '@rotorbook/domain';
import { useController } from 'react-hook-form';

import { useRecordForm } from '@/shell/forms/useRecordForm';
import { DateField } from '@/ui/DateField';
import { FormTextField } from '@/ui/FormTextField';
import { Grid } from '@/ui/Grid';
import { Segments } from '@/ui/Segments';
import { Sheet } from '@/ui/Sheet';
import { SubmitButton } from '@/ui/SubmitButton';

import { AmountField, amountWord } from '../AmountField';

const MEANINGS = [
  { value: 'count', label: 'Dates that count' },
  { value: 'away', label: 'Dates away' },
] as const;

type AdjustmentSheetProps = {
  name: string;
  requirement: Requirement;
  period: PeriodProgress;
  onClose: () => void;
};

export function AdjustmentSheet({ name, requirement, period, onClose }: AdjustmentSheetProps) {
  const { id, measure, adjustments } = requirement;
  const held = adjustmentFor(requirement, period);
  const { form, changed, submit, busy, failure } = useRecordForm({
    name,
    noun: 'adjustment',
    schema: adjustmentFormSchema(measure),
    start: {
      dates: held?.dates ?? { start: period.start, end: period.end, away: false },
      minTenths: formatAmount(period.minTenths, measure),
      reason: period.adjustedFor ?? PRORATED,
    },
    edits: (adjustment) => [
      {
        kind: 'requirement',
        fields: withAdjustment({ id, adjustments }, { ...adjustment, periodStart: period.start }),
      },
    ],
  });
  const { control } = form;
  const {
    field: { value: dates, onChange },
    formState: { errors },
  } = useController({ control, name: 'dates' });
  const proposal = proposeProration(requirement, period, dates);
  const setDates = (change: Partial<ProratedDates>) => {
    const chosen = { ...dates, ...change };
    onChange(chosen);
    const { minTenths } = proposeProration(requirement, period, chosen);
    form.setValue('minTenths', formatAmount(minTenths, measure));
  };
  // The dates start as the whole period, and being away for all of it would ask for nothing.
  const setAway = (away: boolean) => {
    const isWhole =
      dates.start === period.start && dates.end === (away ? period.end : period.start);
    setDates(isWhole ? { away, end: away ? period.start : period.end } : { away });
  };
  const save = () => submit((store) => store('Period adjusted').then(onClose));

  return (
    <Sheet
      title="Adjust one period"
      subtitle={formatRange(period)}
      unsaved={changed}
      onClose={onClose}
      footer={<SubmitButton label="Save adjustment" busy={busy} failure={failure} onPress={save} />}
    >
      <Segments
        label="Prorate by"
        options={MEANINGS}
        value={dates.away ? 'away' : 'count'}
        onChange={(meaning) => setAway(meaning === 'away')}
      />
      <Grid minCellWidth={160}>
        <DateField label="From" value={dates.start} onChange={(start) => setDates({ start })} />
        <DateField
          label="Through"
          value={dates.end}
          onChange={(end) => setDates({ end })}
          error={errors.dates?.end?.message}
        />
      </Grid>
      <AmountField
        control={control}
        name="minTenths"
        measure={measure}
        label={`${amountWord(measure)} required`}
        hint={`${proposal.months} of ${proposal.periodMonths} whole months count, which makes ${formatMeasured(proposal.minTenths, measure)}`}
        onSubmitEditing={save}
      />
      <FormTextField control={control} name="reason" label="Reason" onSubmitEditing={save} />
    </Sheet>
  );
}
