import { recentStarts, yearRange, type Day, type ReportRange } from '@rotorbook/domain';
import { useController, useFormContext } from 'react-hook-form';

import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { DateField } from '@/ui/DateField';
import { Grid } from '@/ui/Grid';

/** The `from` and `to` of the form around it, with the usual ranges a tap away. */
export function RangeFields() {
  const { control } = useFormContext<ReportRange>();
  const from = useController({ control, name: 'from', rules: { deps: 'to' } });
  const to = useController({ control, name: 'to' });
  const today = useToday();
  const firstFlown = useLogbook((logbook) => logbook.flights.at(-1)?.date);

  const shortcuts = [
    ...recentStarts(today),
    { label: 'This year', start: yearRange(today).start },
    { label: 'All flights', start: firstFlown ?? today },
  ];
  const choose = (start: Day) => {
    from.field.onChange(start);
    to.field.onChange(today);
  };
  return (
    <>
      <Grid minCellWidth={150}>
        {Object.entries({ From: from, To: to }).map(([label, { field, fieldState }]) => (
          <DateField
            key={label}
            label={label}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        ))}
      </Grid>
      <ChipGroup label="Up to today">
        {shortcuts.map(({ label, start }) => (
          <Chip
            key={label}
            label={label}
            selected={from.field.value === start && to.field.value === today}
            onPress={() => choose(start)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
