import {
  countOf,
  formatDay,
  formatHours,
  lastRepeatable,
  leadingMinimum,
  linesNeedingAttention,
  minimumsOf,
  RECENT_DAYS,
  recentFlying,
  requirementUnit,
} from '@rotorbook/domain';
import { router } from 'expo-router';

import { useLogbook } from '@/store/logbookStore';
import { useReadiness } from '@/store/useReadiness';
import type { Action } from '@/ui/action';
import { Hero } from '@/ui/Hero';
import { Skeleton } from '@/ui/Skeleton';

import { PeriodMeter } from './PeriodMeter';
import { RecentDays } from './RecentDays';
import { WorstStatusLink } from './WorstStatusLink';

function bandActions(lastFlightId: string | undefined): Action[] {
  const log: Action = {
    label: 'Log flight',
    icon: 'add',
    onPress: () => router.push('/flight/new'),
  };
  if (!lastFlightId) return [log];
  const repeat = () => router.push(`/flight/new?repeat=${lastFlightId}`);
  return [log, { label: 'Repeat last', icon: 'repeat', onPress: repeat }];
}

/** The period's hours, or with no minimum the last 30 days', beside the worst status. */
export function LogbookHero() {
  const logbook = useLogbook();
  const readiness = useReadiness();
  const [worst] = readiness.loading ? [] : linesNeedingAttention(readiness);
  const link = <WorstStatusLink readiness={readiness} worst={worst} />;
  const frame = {
    corner: !worst && link,
    actions: bandActions(lastRepeatable(logbook)?.id),
  };
  const recentDays = `Last ${RECENT_DAYS} days`;

  if (readiness.loading) {
    const hasPeriod = minimumsOf(readiness).length > 0 && logbook.profile.birthMonth !== null;
    return (
      <Hero {...frame} eyebrow={hasPeriod ? 'This period' : recentDays}>
        <Skeleton label="Loading hours" height={54} />
      </Hero>
    );
  }

  const minimum = leadingMinimum(readiness);
  if (minimum?.period) {
    const { requirement, period, status, missedPeriod, title } = minimum;
    const unit = requirementUnit(requirement, logbook);
    return (
      <Hero
        {...frame}
        eyebrow={`This ${requirement.span === 'year' ? 'year' : 'period'} · ends ${formatDay(period.end, period.end)}`}
        figure={formatHours(period.loggedTenths)}
        unit={period.minTenths > 0 ? `of ${formatHours(period.minTenths)} ${unit}` : unit}
      >
        <PeriodMeter label={title} progress={period} status={missedPeriod ? undefined : status} />
        {worst && link}
      </Hero>
    );
  }

  const recent = recentFlying(logbook.flights, readiness.day);
  return (
    <Hero
      {...frame}
      eyebrow={recentDays}
      figure={formatHours(recent.tenths)}
      unit={recent.flights > 0 ? `hours in ${countOf(recent.flights, 'flight')}` : 'hours'}
    >
      <RecentDays tenthsByDay={recent.tenthsByDay} />
      {worst && link}
    </Hero>
  );
}
