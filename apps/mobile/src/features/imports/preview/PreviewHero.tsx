import {
  countOf,
  formatCount,
  formatHours,
  tenthsFlown,
  type ImportFlight,
  type ImportRow,
} from '@rotorbook/domain';

import { Column } from '@/ui/Column';
import { Hero } from '@/ui/Hero';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

type PreviewHeroProps = { rows: readonly ImportRow[]; ticked: readonly ImportFlight[] };

function talliesOf(rows: readonly ImportRow[]) {
  const marked = (status: ImportRow['status']) => rows.filter((row) => row.status === status);
  const hoursOf = (some: ImportRow[]) =>
    `${formatHours(tenthsFlown(some.flatMap((row) => row.flight ?? [])))} h`;
  const [fresh, duplicates, errors] = [marked('new'), marked('duplicate'), marked('error')];
  return [
    { count: `${formatCount(fresh.length)} new`, note: hoursOf(fresh) },
    { count: countOf(duplicates.length, 'duplicate'), note: hoursOf(duplicates) },
    {
      count: countOf(errors.length, 'error'),
      note: errors.length > 0 ? 'left out' : 'all read',
      failed: errors.length > 0,
    },
  ];
}

export function PreviewHero({ rows, ticked }: PreviewHeroProps) {
  return (
    <Hero
      eyebrow="Nothing is saved yet"
      figure={formatHours(tenthsFlown(ticked))}
      unit={`hours in ${countOf(ticked.length, 'flight')}`}
    >
      <Row gap="xl" wrap>
        {talliesOf(rows).map(({ count, note, failed }) => (
          <Column key={count} gap="none">
            <Text weight="bold" tone={failed ? 'red' : 'primary'}>
              {count}
            </Text>
            <Text variant="caption" tone="secondary" tabular>
              {note}
            </Text>
          </Column>
        ))}
      </Row>
    </Hero>
  );
}
