import type { DateOrder, PreviewSource } from '@rotorbook/domain';

import { Column } from '@/ui/Column';
import { Segments } from '@/ui/Segments';
import { Text } from '@/ui/Text';

import type { Reading } from '../useReading';
import { RevisionRow } from './RevisionRow';

type DatesRowProps = { sources: readonly PreviewSource[]; reading: Reading };

const ORDERS: { value: DateOrder; label: string }[] = [
  { value: 'month_first', label: 'Month first' },
  { value: 'day_first', label: 'Day first' },
  { value: 'year_first', label: 'Year first' },
];

/** The order in which all-number dates were read. */
export function DatesRow({ sources, reading }: DatesRowProps) {
  const used = ORDERS.filter(({ value }) => sources.some((source) => source.dateOrder === value));
  if (used.length === 0) return null;
  // A choice shows at once, while the files are read again.
  const asked = new Map(
    reading.request?.choices?.dateOrders?.map((each) => [each.source, each.order]),
  );

  return (
    <RevisionRow
      title="Dates"
      value={used.length > 1 ? 'Mixed' : used[0]?.label}
      question="Which comes first?"
      hint="10/3/25 is 3 Oct 2025 with the month first, 10 Mar 2025 with the day first, and 25 Mar 2010 with the year first."
      reading={reading}
    >
      {sources.map(({ name, dateOrder }, index) =>
        dateOrder ? (
          <Column key={index} gap="xs">
            <Text weight="semibold">{name}</Text>
            <Segments
              label={name}
              options={ORDERS}
              value={asked.get(name) ?? dateOrder}
              onChange={(order) => reading.revise({ dateOrders: [{ source: name, order }] })}
            />
          </Column>
        ) : null,
      )}
    </RevisionRow>
  );
}
