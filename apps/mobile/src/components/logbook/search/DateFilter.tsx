import { recentStarts, type FlightFilter } from '@rotorbook/domain';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Column } from '@/components/ui/Column';
import { DateField } from '@/components/ui/DateField';
import { FieldError } from '@/components/ui/FieldError';
import { Grid } from '@/components/ui/Grid';
import { useToday } from '@/hooks/useToday';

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
