import {
  calendarRange,
  countOf,
  flyingDays,
  formatMonth,
  monthOf,
  monthsOf,
  type DayRange,
  type Flight,
  type Month,
} from '@rotorbook/domain';

import { Caption } from '@/ui/Caption';
import { Card } from '@/ui/Card';
import { Grid } from '@/ui/Grid';

import { MiniMonth } from './MiniMonth';
import { MonthCalendar } from './MonthCalendar';

type CalendarCardProps = {
  /** Those of the range, newest first. */
  flights: readonly Flight[];
  range: DayRange;
  onOpenMonth: (month: Month) => void;
};

export function CalendarCard({ flights, range, onOpenMonth }: CalendarCardProps) {
  const days = flyingDays(flights);
  const shown = calendarRange(range, flights[0]?.date ?? range.end);
  const months = monthsOf(shown);
  return (
    <Card
      role="group"
      aria-label="Flying days"
      title="Flying days"
      note={countOf(days.size, 'day')}
    >
      {monthOf(range.start) === monthOf(range.end) ? (
        <MonthCalendar month={monthOf(range.start)} days={days} />
      ) : (
        <Grid columns={months.length > 6 ? 4 : 3} minCellWidth={64}>
          {months.map((month) => (
            <MiniMonth key={month} month={month} days={days} onPress={() => onOpenMonth(month)} />
          ))}
        </Grid>
      )}
      {shown !== range && (
        <Caption>
          Showing {formatMonth(shown.start)} to {formatMonth(shown.end)}, the latest months flown.
        </Caption>
      )}
    </Card>
  );
}
