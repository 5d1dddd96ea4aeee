import { formatDay, formatWeekday, periodOf, shiftDays, type Day } from '@rotorbook/domain';
import { useState } from 'react';

import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { DateField } from '@/ui/DateField';
import { Sheet } from '@/ui/Sheet';

import { showOtherDay, showToday } from './useOtherDay';

const DAYS_AHEAD = [14, 30] as const;

type OtherDaySheetProps = { day?: Day; onClose: () => void };

export function OtherDaySheet({ day: shown, onClose }: OtherDaySheetProps) {
  const today = useToday();
  const birthMonth = useLogbook((logbook) => logbook.profile.birthMonth);
  const [day, setDay] = useState(shown ?? shiftDays(today, DAYS_AHEAD[0]));

  const shortcuts = DAYS_AHEAD.map((days) => ({
    label: `${days} days`,
    to: shiftDays(today, days),
  }));
  if (birthMonth) shortcuts.push({ label: 'End of period', to: periodOf(today, birthMonth).end });
  const show = () => {
    onClose();
    // Today is never stored, or it would become "another day" at midnight.
    if (day === today) showToday();
    else showOtherDay(day);
  };

  return (
    <Sheet
      title="Check another day"
      subtitle="See how you will stand with no more flying, such as at the end of leave."
      onClose={onClose}
      footer={
        <Button label={`Show ${formatWeekday(day)} ${formatDay(day, today)}`} onPress={show} />
      }
    >
      <ChipGroup label="Look ahead">
        {shortcuts.map(({ label, to }) => (
          <Chip key={label} label={label} selected={to === day} onPress={() => setDay(to)} />
        ))}
      </ChipGroup>
      <DateField label="Day to check" value={day} onChange={setDay} />
    </Sheet>
  );
}
