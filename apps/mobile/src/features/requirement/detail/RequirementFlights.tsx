import {
  addsUp,
  countOf,
  evidenceDuring,
  evidenceRange,
  formatDay,
  type AssessedRequirement,
  type Day,
  type Evidence,
  type Flight,
} from '@rotorbook/domain';

import { useLogbook } from '@/store/logbookStore';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { EvidenceList } from './EvidenceList';

const counts = ({ missedBy }: Evidence<Flight>) => missedBy === null;

type RequirementFlightsProps = { item: AssessedRequirement; day: Day };

/** The flights behind a status, and those that came near to counting. */
export function RequirementFlights({ item, day }: RequirementFlightsProps) {
  const logbook = useLogbook();
  const range = evidenceRange(item, day);
  if (!range) return null;

  const evidence = evidenceDuring(range, item.requirement, logbook);
  const qualifying = evidence.filter(counts);
  const closed = item.missedPeriod
    ? evidenceDuring(item.missedPeriod, item.requirement, logbook).filter(counts)
    : [];
  const title = addsUp(item.requirement) ? 'Flights that add up' : 'Qualifying flights';
  const { measure } = item.requirement;
  const since = `since ${formatDay(range.start, day)}`;

  return (
    <>
      <EvidenceList
        measure={measure}
        title={title}
        note={`${qualifying.length} ${since}`}
        entries={qualifying}
      />
      {qualifying.length === 0 && (
        <RowGroup title={title}>
          <ListRow
            icon="book-outline"
            accent="grey"
            title={`None ${since}`}
            subtitle="Flights that count will be listed here"
          />
        </RowGroup>
      )}
      <EvidenceList
        measure={measure}
        title="Did not count"
        entries={evidence.filter((each) => !counts(each))}
      />
      <EvidenceList
        measure={measure}
        title="In the missed period"
        note={countOf(closed.length, 'flight')}
        entries={closed}
      />
    </>
  );
}
