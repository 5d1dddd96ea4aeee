import { lastClosedPeriod, type AssessedRequirement, type Day } from '@rotorbook/domain';

import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';

import { PeriodCard } from './PeriodCard';

type RequirementPeriodsProps = { item: AssessedRequirement; day: Day };

export function RequirementPeriods({
  item: { requirement, status, period, missedPeriod },
  day,
}: RequirementPeriodsProps) {
  const logbook = useLogbook();
  const today = useToday();
  if (!period) return null;

  const closed = missedPeriod ? null : lastClosedPeriod(requirement, logbook, day);
  const shared = { requirement, adjustable: day === today && !requirement.issuedBy };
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
