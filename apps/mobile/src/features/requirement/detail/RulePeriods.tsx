import { lastClosedPeriod, type AssessedRule, type Day } from '@rotorbook/domain';

import { useLogbook } from '@/store/logbookStore';

import { useCalendar } from '../useCalendar';
import { PeriodCard } from './PeriodCard';

type RulePeriodsProps = { item: AssessedRule; day: Day };

export function RulePeriods({
  item: { rule, status, period, missedPeriod },
  day,
}: RulePeriodsProps) {
  const flights = useLogbook((logbook) => logbook.flights);
  const { today, birthMonth } = useCalendar();
  if (!period || !birthMonth) return null;

  const closed = missedPeriod ? null : lastClosedPeriod(rule, flights, day, birthMonth);
  const shared = { rule, adjustable: day === today };
  return (
    <>
      {missedPeriod && (
        <PeriodCard {...shared} variant="missed" progress={missedPeriod} status="red" />
      )}
      <PeriodCard
        {...shared}
        variant="open"
        progress={period}
        status={missedPeriod ? undefined : status}
      />
      {closed && <PeriodCard {...shared} variant="closed" progress={closed} />}
    </>
  );
}
