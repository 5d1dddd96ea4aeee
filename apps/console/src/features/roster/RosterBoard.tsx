import {
  countOf,
  countRoster,
  describeScope,
  findByName,
  formatCount,
  readLabelKeys,
  type Roster,
  rosterAsCsv,
  rosterStatus,
  scopeRoster,
  sortRoster,
  UNCONFIRMED_MEANING,
  withLabels,
} from '@rotorbook/domain';
import { useMemo } from 'react';

import { NoMatches } from '@/features/members';
import { useRosterFilters } from '@/store/useRosterFilters';
import { Card } from '@/ui/Card';
import { Layout } from '@/ui/Layout';

import { ExportButtons } from './ExportButtons';
import { ReadinessHero } from './ReadinessHero';
import { RosterFilters } from './RosterFilters';
import { RosterTable } from './RosterTable';
import { NearestShortfalls } from './shortfalls/NearestShortfalls';
import { useRosterOrder } from './useRosterOrder';

type Props = { roster: Roster };

export function RosterBoard({ roster: { aviators, recentTenths } }: Props) {
  const filters = useRosterFilters();
  const { aircraft, topic, labels, status, search, summary } = filters;
  const { by, direction } = useRosterOrder();
  const scoped = useMemo(() => {
    const labelled = withLabels(aviators, readLabelKeys(labels));
    const sorted = sortRoster(scopeRoster(labelled, { aircraft, topic }), by);
    return direction === 'descending' ? sorted.reverse() : sorted;
  }, [aviators, aircraft, topic, labels, by, direction]);
  const counts = countRoster(scoped);
  const shown = findByName(scoped, search).filter(
    (aviator) => !status || rosterStatus(aviator) === status,
  );

  return (
    <>
      <ReadinessHero
        counts={counts}
        recentTenths={recentTenths}
        scope={describeScope(scoped, filters) || filters.labelNames}
        filter={filters}
      />
      <Layout as="aside">
        <Card
          title="Roster"
          note={
            summary &&
            `${formatCount(shown.length)} of ${countOf(aviators.length, 'aviator')} · ${summary}`
          }
          actions={<ExportButtons name="roster" csv={() => rosterAsCsv(shown, topic)} />}
        >
          <RosterFilters aviators={aviators} byStatus />
          {shown.length > 0 ? <RosterTable aviators={shown} topic={topic} /> : <NoMatches />}
          {counts.unconfirmed > 0 && <p className="caption">{UNCONFIRMED_MEANING}</p>}
        </Card>
        <NearestShortfalls aviators={scoped} />
      </Layout>
    </>
  );
}
