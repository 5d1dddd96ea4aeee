import { EARLIEST_DAY, formatDay, shiftDays } from '@rotorbook/domain';
import { useController } from 'react-hook-form';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DateChip } from '@/components/ui/DateChip';
import { useToday } from '@/hooks/useToday';

import type { FlightControl } from './flightForm';

type DateRowProps = { control: FlightControl };

export function DateRow({ control }: DateRowProps) {
  const today = useToday();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'date' });
  const yesterday = shiftDays(today, -1);
  const isOtherDay = value !== today && value !== yesterday;
  return (
    <ChipGroup inline label="Date" error={fieldState.error?.message}>
      <Chip
        label={value === today ? `Today, ${formatDay(today, today)}` : 'Today'}
        selected={value === today}
        onPress={() => onChange(today)}
      />
      {!isOtherDay && (
        <Chip
          label={value === yesterday ? `Yesterday, ${formatDay(value, value)}` : 'Yesterday'}
          selected={value === yesterday}
          onPress={() => onChange(yesterday)}
        />
      )}
      <DateChip
        label="Flight date"
        text={isOtherDay ? formatDay(value) : undefined}
        selected={isOtherDay}
        value={value}
        min={EARLIEST_DAY}
        max={today}
        onChange={onChange}
      />
    </ChipGroup>
  );
}
