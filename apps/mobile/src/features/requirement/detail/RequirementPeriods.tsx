import { lastClosedPeriod, type AssessedRequirement, type Day } from '@rotorbook/domain';

import { useLogbook } from '@/store/logbookStore';

import { useCalendar } from '../useCalendar';
import { PeriodCard } from './PeriodCard';

type RequirementPeriodsProps = { item: AssessedRequirement; day: Day };

export function RequirementPeriods({
  item: { requirement, status, period, missedPeriod },
  day,
}: RequirementPeriodsProps) {
  const flights = useLogbook((logbook) => logbook.flights);
  const { today, birthMonth } = useCalendar();
  if (!period || !birthMonth) return null;

  const closed = missedPeriod ? null : lastClosedPeriod(requirement, flights, day, birthMonth);
  const shared = { requirement, adjustable: day === today };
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
