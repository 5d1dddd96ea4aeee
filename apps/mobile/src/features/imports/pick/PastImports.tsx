import { formatDay, formatFlightTally, type ImportBatch } from '@rotorbook/domain';

import { deviceDay } from '@/services/clock';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Pill } from '@/ui/Pill';
import { RowGroup } from '@/ui/RowGroup';
import { Skeleton } from '@/ui/Skeleton';

import { usePastImports } from '../useImportBatches';

function describe({ createdAt, imported, tenths }: ImportBatch): string {
  return `${formatDay(deviceDay(new Date(createdAt)))} · ${formatFlightTally({ count: imported, tenths })}`;
}

export function PastImports() {
  const { list, undo, undoingId } = usePastImports();
  if (list.isPending) return <Skeleton label="Loading past imports" count={1} height={64} />;
  if (list.isError) {
    const retry = { label: 'Try again', onPress: () => void list.refetch() };
    return (
      <Notice
        tone="grey"
        title="Past imports could not be loaded"
        message={list.error.message}
        action={retry}
      />
    );
  }
  if (list.data.batches.length === 0) return null;

  return (
    <RowGroup title="Past imports">
      {list.data.batches.map((batch) => (
        <ListRow
          key={batch.id}
          title={batch.filename || 'Import'}
          subtitle={describe(batch)}
          trailing={
            batch.remaining > 0 || !batch.undone ? (
              <Button
                label="Undo"
                aria-label={`Undo ${batch.filename}`}
                variant="secondary"
                size="small"
                busy={undoingId === batch.id}
                onPress={() => undo(batch)}
              />
            ) : (
              <Pill label="Undone" />
            )
          }
        />
      ))}
    </RowGroup>
  );
}
