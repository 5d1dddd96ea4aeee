import { awaitsAcceptance, countOf, formatCount, SET_STANDING_LABELS } from '@rotorbook/domain';

import { RemindButton } from '@/features/members';
import { StatusPill } from '@/features/roster';
import type { RosterMember } from '@/store/useUnits';
import { Card } from '@/ui/Card';
import { type Column, Table } from '@/ui/Table';

const TITLE = 'No set, or not accepted';

const waitingSets = ({ sets }: RosterMember) => sets.filter(awaitsAcceptance);

const COLUMNS: Column<RosterMember>[] = [
  { heading: 'Aviator', cell: ({ name }) => name },
  {
    heading: 'Standing',
    cell: (aviator) => {
      const [first] = waitingSets(aviator);
      return (
        <StatusPill status="grey" label={first ? SET_STANDING_LABELS[first.standing] : 'No set'} />
      );
    },
  },
  {
    heading: 'Set',
    cell: (aviator) =>
      waitingSets(aviator)
        .map(({ name }) => name)
        .join(', ') || '–',
  },
];

export function NotCoveredCard({ aviators }: { aviators: readonly RosterMember[] }) {
  const waiting = aviators.filter((aviator) => waitingSets(aviator).length > 0);
  const rows = [...aviators.filter(({ sets }) => sets.length === 0), ...waiting];
  if (rows.length === 0) return null;
  return (
    <Card
      title={TITLE}
      note={`${formatCount(rows.length)} of ${countOf(aviators.length, 'aviator')}`}
      actions={waiting.length > 0 && <RemindButton aviators={waiting} suggested={waiting} />}
    >
      <Table label={TITLE} columns={COLUMNS} rows={rows} keyOf={({ id }) => id} />
    </Card>
  );
}
