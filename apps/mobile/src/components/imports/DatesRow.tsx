import type { DateOrder, PreviewSource } from '@rotorbook/domain';
import { useState } from 'react';

import { Column } from '@/components/ui/Column';
import { ListRow } from '@/components/ui/ListRow';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

import { RevisionFooter } from './RevisionFooter';
import type { Reading } from './useImportPreview';

type DatesRowProps = { sources: readonly PreviewSource[]; reading: Reading };

const ORDERS: { value: DateOrder; label: string }[] = [
  { value: 'month_first', label: 'Month first' },
  { value: 'day_first', label: 'Day first' },
];

/** The order in which all-number dates were read. */
export function DatesRow({ sources, reading }: DatesRowProps) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const used = ORDERS.filter(({ value }) => sources.some((source) => source.dateOrder === value));
  if (used.length === 0) return null;

  return (
    <>
      <ListRow
        title="Dates"
        value={used.length > 1 ? 'Both orders' : used[0]?.label}
        onPress={() => setOpen(true)}
      />
      <Sheet
        title="Date order"
        subtitle="10/3 is 3 October with the month first, and 10 March with the day first."
        visible={open}
        onClose={close}
        footer={<RevisionFooter reading={reading} onDone={close} />}
      >
        {sources.map(({ name, dateOrder }, index) =>
          dateOrder ? (
            <Column key={index} gap="xs">
              <Text weight="semibold">{name}</Text>
              <Segments
                label={name}
                options={ORDERS}
                value={dateOrder}
                onChange={(order) => reading.revise({ dateOrders: [{ source: name, order }] })}
              />
            </Column>
          ) : null,
        )}
      </Sheet>
    </>
  );
}
