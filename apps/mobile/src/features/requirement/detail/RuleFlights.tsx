import {
  countOf,
  evidenceDuring,
  evidenceRange,
  formatDay,
  type AssessedRule,
  type Day,
  type Evidence,
  type Flight,
} from '@rotorbook/domain';

import { useLogbook } from '@/store/logbookStore';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { EvidenceList } from './EvidenceList';

const counts = ({ missedBy }: Evidence<Flight>) => missedBy === null;

type RuleFlightsProps = { item: AssessedRule; day: Day };

/** The flights behind a status, and those that came near to counting. */
export function RuleFlights({ item, day }: RuleFlightsProps) {
  const logbook = useLogbook();
  const range = evidenceRange(item, day);
  if (!range) return null;

  const evidence = evidenceDuring(range, item.rule, logbook);
  const qualifying = evidence.filter(counts);
  const closed = item.missedPeriod
    ? evidenceDuring(item.missedPeriod, item.rule, logbook).filter(counts)
    : [];
  const title = item.rule.accumulate ? 'Flights that add up' : 'Qualifying flights';
  const since = `since ${formatDay(range.start, day)}`;

  return (
    <>
      <EvidenceList title={title} note={`${qualifying.length} ${since}`} entries={qualifying} />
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
      <EvidenceList title="Did not count" entries={evidence.filter((each) => !counts(each))} />
      <EvidenceList
        title="In the missed period"
        note={countOf(closed.length, 'flight')}
        entries={closed}
      />
    </>
  );
}
