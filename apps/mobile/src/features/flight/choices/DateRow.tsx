import { type Day, formatDay, shiftDays } from '@rotorbook/domain';

import { useToday } from '@/store/useToday';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { DateChip } from '@/ui/DateChip';

import { useFitsOnLine } from './useFitsOnLine';

type DateRowProps = { value: Day; error?: string; onChange: (day: Day) => void };

export function DateRow({ value, error, onChange }: DateRowProps) {
  const today = useToday();
  const fitsOnLine = useFitsOnLine();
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
    <ChipGroup inline label="Date" error={error}>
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
