import { type Day, formatDay, shiftDays } from '@rotorbook/domain';
import { useController } from 'react-hook-form';

import { useToday } from '@/store/useToday';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { DateChip } from '@/ui/DateChip';

import type { FlightControl } from '../flightForm';
import { useFitsOnLine } from './useFitsOnLine';

type DateRowProps = { control: FlightControl };

export function DateRow({ control }: DateRowProps) {
  const today = useToday();
  const fitsOnLine = useFitsOnLine();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'date' });
  const yesterday = shiftDays(today, -1);
  const otherDay = value === today || value === yesterday ? '' : formatDay(value);
  const todayInFull = `Today, ${formatDay(today, today)}`;
  const hasRoom = fitsOnLine([
    { label: todayInFull },
    { label: 'Yesterday' },
    { label: otherDay, icon: 'calendar-outline' },
  ]);
  const chip = (label: string, day: Day) => (
    <Chip label={label} selected={value === day} onPress={() => onChange(day)} />
  );

  return (
    <ChipGroup inline label="Date" error={fieldState.error?.message}>
      {chip(hasRoom ? todayInFull : 'Today', today)}
      {(hasRoom || !otherDay) && chip('Yesterday', yesterday)}
      <DateChip
        label="Flight date"
        text={otherDay}
        selected={otherDay !== ''}
        value={value}
        max={today}
        onChange={onChange}
      />
    </ChipGroup>
  );
}
