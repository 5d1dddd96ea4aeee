import { describeWait } from '@rotorbook/client';
import { useState } from 'react';

import { IconButton } from '@/ui/IconButton';
import { ListRow, type ListRowProps } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';

import { useExportFlights, type ExportKind } from './useExportFlights';

const TITLE = 'Export flights';

const EXPORTS: (ListRowProps & { kind: ExportKind })[] = [
  {
    kind: 'everything',
    icon: 'archive-outline',
    title: 'Export everything',
    subtitle:
      'One file that restores your flights, aircraft, tags, requirements, earlier hours and profile',
  },
  {
    kind: 'flights',
    icon: 'grid-outline',
    title: 'Spreadsheet CSV',
    subtitle: 'Every flight with all of its fields',
  },
  {
    kind: 'civil',
    icon: 'airplane-outline',
    title: 'Civil logbook CSV',
    subtitle: 'PIC, SIC and instrument time, in MyFlightbook’s columns',
  },
];

function ExportSheet({ onClose }: { onClose: () => void }) {
  const { exportAs, exporting, ahead, failure } = useExportFlights(onClose);
  return (
    <Sheet
      title={TITLE}
      subtitle="Your records are yours, with or without a subscription."
      onClose={onClose}
    >
      <RowGroup>
        {EXPORTS.map(({ kind, ...row }) => (
          <ListRow key={kind} {...row} busy={exporting === kind} onPress={() => exportAs(kind)} />
        ))}
      </RowGroup>
      {ahead !== null && <Notice icon="time-outline" message={describeWait(ahead)} />}
      {failure ? <Notice tone="red" message={failure} /> : null}
    </Sheet>
  );
}

export function ExportFlightsRow() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="share-outline"
        title={TITLE}
        subtitle="As CSV, or everything in one file"
        onPress={() => setOpen(true)}
      />
      {open && <ExportSheet onClose={() => setOpen(false)} />}
    </>
  );
}

export function ExportFlightsButton() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="share-outline" label={TITLE} onPress={() => setOpen(true)} />
      {open && <ExportSheet onClose={() => setOpen(false)} />}
    </>
  );
}
