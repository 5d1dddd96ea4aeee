import { recentStarts, type FlightFilter } from '@rotorbook/domain';

import { useToday } from '@/store/useToday';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { Column } from '@/ui/Column';
import { DateField } from '@/ui/DateField';
import { FieldError } from '@/ui/FieldError';
import { Grid } from '@/ui/Grid';

import type { FilterProps } from './filter.types';

export function DateFilter({ filter, onChange }: FilterProps) {
  const today = useToday();
  const { from, to } = filter;
  const set = (dates: FlightFilter) => onChange({ ...filter, ...dates });
  return (
    <Column gap="xs">
      <ChipGroup label="Dates">
        {recentStarts(today).map(({ label, start }) => {
          const selected = from === start && !to;
          return (
            <Chip
              key={label}
              multiple
              label={label}
              selected={selected}
              onPress={() => set({ from: selected ? undefined : start, to: undefined })}
            />
          );
        })}
      </ChipGroup>
      <Grid minCellWidth={155}>
        <DateField
          label="From"
          placeholder="First flight"
          value={from ?? null}
          max={to ?? today}
          onChange={(day) => set({ from: day })}
          onClear={() => set({ from: undefined })}
        />
        <DateField
          label="To"
          placeholder="Today"
          value={to ?? null}
          min={from}
          onChange={(day) => set({ to: day })}
          onClear={() => set({ to: undefined })}
        />
      </Grid>
      <FieldError
        message={from && to && to < from ? 'The end date is before the start date' : undefined}
      />
    </Column>
  );
}
