import { formatCount, joinWords, type ImportPreview } from '@rotorbook/domain';

import { RowGroup } from '@/ui/RowGroup';
import { SwitchRow } from '@/ui/SwitchRow';

import type { Reading } from '../useImportPreview';
import { RevisionRow } from './RevisionRow';

type NewAircraftRowProps = { aircraft: ImportPreview['newAircraft']; reading: Reading };

// More than this means that some other column was taken for the model.
const MOST_SHOWN = 30;

/** The aircraft that importing will create, and which of them are simulators. */
export function NewAircraftRow({ aircraft, reading }: NewAircraftRowProps) {
  if (aircraft.length === 0) return null;

  const shown = aircraft.slice(0, MOST_SHOWN);
  const names = shown.map(({ designation, simulator }) =>
    simulator ? `${designation} (simulator)` : designation,
  );
  const more =
    aircraft.length > MOST_SHOWN ? [`${formatCount(aircraft.length - MOST_SHOWN)} more`] : [];
  return (
    <RevisionRow
      title="Aircraft to be added"
      subtitle={joinWords([...names, ...more])}
      question="Which are simulators?"
      hint="All time in a simulator is logged as sim hours."
      reading={reading}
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
    </RevisionRow>
  );
}
