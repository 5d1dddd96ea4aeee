import { zodResolver } from '@hookform/resolvers/zod';
import {
  type AviatorDetail,
  countOf,
  type DetailItem,
  formatMeasured,
  formatRange,
  type IssuedAdjustment,
  issuedAdjustmentFormSchema,
} from '@rotorbook/domain';
import { useForm, useWatch } from 'react-hook-form';

import { useKeptDraft } from '@/features/access';
import { api } from '@/services/api';
import { useUnit } from '@/store/useUnits';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { InputField, SelectField } from '@/ui/FormFields';
import type { Choice } from '@/ui/Segments';
import { useChange } from '@/ui/useChange';

type Props = {
  aviator: AviatorDetail;
  title: string;
  /** One minimum, or all of the tasks. */
  items: readonly DetailItem[];
  onClose: () => void;
};

const PERIODS = [
  ['open', 'This period'],
  ['last', 'Last period'],
] as const;

function periodChoices(items: readonly DetailItem[]): Choice[] {
  return PERIODS.map(([value, name]) => {
    const [range, another] = new Set(
      items.flatMap(({ adjustable }) => (adjustable ? formatRange(adjustable[value]) : [])),
    );
    return { value, label: another ? name : `${name}, ${range}` };
  });
}

function changeChoices(items: readonly DetailItem[], only?: DetailItem): Choice[] {
  const periodMonths = Math.max(
    ...items.map(({ adjustable }) => (adjustable?.tenthsByMonths.length ?? 1) - 1),
  );
  const prorations = Array.from({ length: periodMonths - 1 }, (_, fewer) => {
    const months = periodMonths - 1 - fewer;
    const tenths = only?.adjustable?.tenthsByMonths[months];
    const figure = tenths === undefined ? '' : `: ${formatMeasured(tenths, only?.period?.measure)}`;
    return { value: String(months), label: `Prorate to ${countOf(months, 'month')}${figure}` };
  });
  const isAdjusted = items.some(
    ({ adjustable }) => adjustable?.open.adjustedFor ?? adjustable?.last.adjustedFor,
  );
  return [
    ...prorations,
    ...(only ? [{ value: 'figure', label: 'Set another figure' }] : []),
    { value: '0', label: 'Waive' },
    ...(isAdjusted ? [{ value: 'undo', label: 'Restore the full figure' }] : []),
  ];
}

export function AdjustDialog({ aviator, title, items, onClose }: Props) {
  const { unitId } = useUnit();
  const only = items.length === 1 ? items[0] : undefined;
  const measure = only?.period?.measure ?? 'hours';
  const changes = changeChoices(items, only);
  const wasMissed = items.some(({ missedOn, adjustable }) => missedOn === adjustable?.last.end);
  const form = useForm({
    resolver: zodResolver(issuedAdjustmentFormSchema(measure)),
    defaultValues: {
      period: wasMissed ? ('last' as const) : ('open' as const),
      change: changes[0]?.value ?? '',
      figure: '',
      reason: '',
    },
  });
  const close = useKeptDraft(`adjust/${unitId}/${aviator.userId}/${title}`, form, onClose);
  const change = useWatch({ control: form.control, name: 'change' });
  const save = useChange(
    (adjustment: Omit<IssuedAdjustment, 'requirementIds'>) =>
      api.units.adjust(unitId, aviator.userId, {
        ...adjustment,
        requirementIds: items.map(({ id }) => id),
      }),
    close,
  );

  return (
    <Dialog
      title={`Prorate or waive ${title}`}
      unsaved={form.formState.isDirty}
      problem={save.error?.message}
      onClose={close}
      onSubmit={form.handleSubmit((adjustment) => save.mutate(adjustment))}
      action={
        <Button type="submit" variant="primary" busy={save.isPending}>
          Save
        </Button>
      }
    >
      <p>This is for {aviator.name} alone, and for one period.</p>
      <SelectField form={form} name="period" label="Period" choices={periodChoices(items)} />
      <SelectField form={form} name="change" label="Change" choices={changes} />
      {change === 'figure' && (
        <InputField
          form={form}
          name="figure"
          label={measure === 'hours' ? 'Hours required' : 'Number required'}
          inputMode="decimal"
        />
      )}
      {change !== 'undo' && (
        <InputField form={form} name="reason" label="Reason" hint="The aviator sees this." />
      )}
    </Dialog>
  );
}
