import {
  countOf,
  countRoster,
  formatCount,
  formatHours,
  RECENT_DAYS,
  type Roster,
  ROSTER_STATUSES,
  formatRosterCount,
} from '@rotorbook/domain';

import { Hero } from '@/ui/Hero';
import { Row } from '@/ui/Row';

import { RosterBadge } from './RosterBadge';

type RosterHeroProps = { roster: Roster };

export function RosterHero({ roster: { aviators, recentTenths } }: RosterHeroProps) {
  const counts = countRoster(aviators);
  const others = ROSTER_STATUSES.filter((status) => status !== 'green' && counts[status] > 0);
  return (
    <Hero
      eyebrow={`${formatHours(recentTenths)} h in the last ${RECENT_DAYS} days`}
      figure={formatCount(counts.green)}
      unit={`of ${countOf(aviators.length, 'aviator')} good`}
    >
      {others.length > 0 && (
        <Row wrap>
          {others.map((status) => (
            <RosterBadge key={status} status={status} label={formatRosterCount(counts, status)} />
          ))}
        </Row>
      )}
    </Hero>
  );
}
