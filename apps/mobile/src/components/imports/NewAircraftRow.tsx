import { formatCount, joinWords, type ImportPreview } from '@rotorbook/domain';
import { useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';

import { RevisionFooter } from './RevisionFooter';
import type { Reading } from './useImportPreview';

type NewAircraftRowProps = { aircraft: ImportPreview['newAircraft']; reading: Reading };

// More than this means that some other column was taken for the model.
const MOST_SHOWN = 30;

/** The aircraft that importing will create, and which of them are simulators. */
export function NewAircraftRow({ aircraft, reading }: NewAircraftRowProps) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  if (aircraft.length === 0) return null;

  const shown = aircraft.slice(0, MOST_SHOWN);
  const names = shown.map(({ designation, simulator }) =>
    simulator ? `${designation} (simulator)` : designation,
  );
  const more =
    aircraft.length > MOST_SHOWN ? [`${formatCount(aircraft.length - MOST_SHOWN)} more`] : [];
  return (
    <>
      <ListRow
        title="Aircraft to be added"
        subtitle={joinWords([...names, ...more])}
        onPress={() => setOpen(true)}
      />
      <Sheet
        title="Which are simulators?"
        subtitle="All time in a simulator is logged as sim hours."
        visible={open}
        onClose={close}
        footer={<RevisionFooter reading={reading} onDone={close} />}
      >
        <RowGroup>
          {shown.map(({ designation, simulator }) => (
            <SwitchRow
              key={designation}
              title={designation}
              value={simulator}
              onChange={(on) => reading.revise({ aircraft: [{ designation, simulator: on }] })}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
