import { zodResolver } from '@hookform/resolvers/zod';
import { reportRangeSchema, type Comparison } from '@rotorbook/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { FormDateField } from '@/ui/FormDateField';
import { Grid } from '@/ui/Grid';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { SubmitButton } from '@/ui/SubmitButton';

import { formatDays } from '../importWords';
import type { Comparing } from './useComparison';

type ComparedDatesProps = { comparison: Comparison; reading: Comparing };

function DatesSheet({
  comparison: { from, to },
  reading,
  onClose,
}: ComparedDatesProps & { onClose: () => void }) {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(reportRangeSchema),
    defaultValues: { from, to },
  });
  const submit = handleSubmit((asked) =>
    reading.revise(asked, (compared) => {
      if (compared.from !== asked.from)
        setError('from', { message: 'The file has earlier flights' });
      else if (compared.to !== asked.to) setError('to', { message: 'The file has later flights' });
      else onClose();
    }),
  );
  return (
    <Sheet
      title="Compare more days"
      subtitle="Give the period that the file should cover, to find flights missing at either end."
      onClose={onClose}
      footer={
        <SubmitButton
          label="Compare"
          onPress={submit}
          busy={reading.busy}
          failure={reading.failure}
        />
      }
    >
      <Grid minCellWidth={150}>
        <FormDateField control={control} name="from" label="From" />
        <FormDateField control={control} name="to" label="To" />
      </Grid>
    </Sheet>
  );
}

export function ComparedDatesRow({ comparison, reading }: ComparedDatesProps) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Days compared"
        subtitle={formatDays({ start: comparison.from, end: comparison.to })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DatesSheet comparison={comparison} reading={reading} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
