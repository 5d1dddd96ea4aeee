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
  // With large text a second line of chips would push the hours off the first screen.
  const offersYesterday = fitsOnLine([{ label: 'Today' }, { label: 'Yesterday' }, { label: '' }]);
  const hasChip = value === today || (offersYesterday && value === yesterday);
  const otherDay = hasChip ? '' : formatDay(value);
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
      {offersYesterday && (hasRoom || hasChip) && chip('Yesterday', yesterday)}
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
