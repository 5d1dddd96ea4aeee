import type { ImportChoices, ImportPreview } from '@rotorbook/domain';

import { useLogbook } from '@/store/logbookStore';
import { PickerField } from '@/ui/PickerField';

import { nameSome } from '../importWords';
import type { Reading } from '../useReading';
import { RevisionRow } from './RevisionRow';

type NewModel = ImportPreview['newAircraft'][number];
type NewAircraftRowProps = { aircraft: readonly NewModel[]; reading: Reading };
type Answer = Omit<ImportChoices['aircraft'][number], 'designation'>;

// More than this means that some other column was taken for the model.
const MOST_SHOWN = 100;

const KINDS: Answer[] = [
  { simulator: false, civil: false },
  { simulator: false, civil: true },
  { simulator: true, civil: false },
  { simulator: true, civil: true },
];

/** Blank for an aircraft of which nothing says whether it is military. */
function labelOf({ joinTo, simulator, civil }: Answer): string {
  if (joinTo) return `Same as your ${joinTo}`;
  if (civil === null && !simulator) return '';
  return `${civil ? 'Civil' : 'Military'} ${simulator ? 'simulator' : 'aircraft'}`;
}

function nameOf({ designation, joinTo, simulator, civil }: NewModel): string {
  if (joinTo) return `${designation} (as ${joinTo})`;
  if (simulator) return `${designation} (simulator)`;
  return civil === false
    ? designation
    : `${designation} (${civil ? 'civil' : 'military or civil?'})`;
}

/** The models that the logbook lacks: what each is, or which of the pilot's aircraft it means. */
export function NewAircraftRow({ aircraft, reading }: NewAircraftRowProps) {
  const owned = useLogbook((logbook) => logbook.aircraft);
  if (aircraft.length === 0) return null;

  const answers = [...KINDS, ...owned.map(({ designation }) => ({ joinTo: designation }))];
  const options = answers.map((answer, value) => ({ value, label: labelOf(answer) }));
  return (
    <RevisionRow
      title="New aircraft"
      subtitle={nameSome(aircraft.map(nameOf))}
      question="What are these aircraft?"
      hint="Civil time stays out of Army requirements, and all time in a simulator is sim hours."
      reading={reading}
    >
      {aircraft.slice(0, MOST_SHOWN).map(({ designation, ...answer }) => (
        <PickerField
          key={designation}
          label={designation}
          placeholder="Military or civil?"
          options={options}
          value={options.findIndex(({ label }) => label === labelOf(answer))}
          onChange={(chosen) => reading.revise({ aircraft: [{ designation, ...answers[chosen] }] })}
        />
      ))}
    </RevisionRow>
  );
}
