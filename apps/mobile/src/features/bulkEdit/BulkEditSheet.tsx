import {
  bulkChangeSchema,
  countOf,
  planBulkEdit,
  type BulkDraft,
  type BulkField,
  type ListedFlight,
} from '@rotorbook/domain';
import { useState } from 'react';

import { haptic } from '@/services/haptics';
import { useLogbook } from '@/store/logbookStore';
import { saveWithUndo } from '@/store/saveWithUndo';
import { Caption } from '@/ui/Caption';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { Divider } from '@/ui/Divider';
import { FieldError } from '@/ui/FieldError';
import { Sheet } from '@/ui/Sheet';
import { SubmitButton } from '@/ui/SubmitButton';
import { useAttempt } from '@/ui/useAttempt';

import { BulkValue } from './BulkValue';

const FIELDS: [BulkField, string][] = [
  ['crossCountry', 'Cross-country'],
  ['dual', 'Instruction received'],
  ['dayLandings', 'Day landings'],
  ['nightLandings', 'Night landings'],
  ['dutyPosition', 'Duty'],
  ['mission', 'Mission'],
  ['aircraftId', 'Aircraft'],
  ['addTag', 'Add a tag'],
  ['removeTag', 'Remove a tag'],
];

const blankDraft = (field: BulkField): BulkDraft => ({ field, extent: 'whole', value: '' });

type BulkEditSheetProps = {
  flights: readonly ListedFlight[];
  onClose: () => void;
  onSaved: () => void;
};

/** Sets one field on many flights. Its button says how many will change. */
export function BulkEditSheet({ flights, onClose, onSaved }: BulkEditSheetProps) {
  const fleet = useLogbook((logbook) => logbook.aircraft);
  const [draft, setDraft] = useState(blankDraft('crossCountry'));
  const [triedField, setTriedField] = useState<BulkField>();
  const { attempt, busy, failure } = useAttempt();

  const { data: change, error } = bulkChangeSchema.safeParse(draft);
  const plan = change && planBulkEdit(flights, change, fleet);
  const count = plan ? countOf(plan.flightCount, 'flight') : 'flights';
  const problem =
    plan?.flightCount === 0 ? 'There is nothing to change' : error?.issues[0]?.message;

  const save = () => {
    if (!plan || problem) return setTriedField(draft.field);
    attempt(async () => {
      await saveWithUndo(
        `${count} changed`,
        plan.edits.map((fields) => ({ kind: 'flight', fields })),
      );
      haptic('success');
      onSaved();
    });
  };

  return (
    <Sheet
      title={`Edit ${countOf(flights.length, 'flight')}`}
      onClose={onClose}
      footer={
        <>
          <Caption aria-live="polite">{plan?.unchanged}</Caption>
          <SubmitButton label={`Change ${count}`} onPress={save} busy={busy} failure={failure} />
        </>
      }
    >
      <ChipGroup label="What to set">
        {FIELDS.map(([field, label]) => (
          <Chip
            key={field}
            label={label}
            selected={field === draft.field}
            onPress={() => setDraft(blankDraft(field))}
          />
        ))}
      </ChipGroup>
      <Divider />
      <BulkValue draft={draft} onChange={setDraft} />
      <FieldError message={triedField === draft.field && !busy ? problem : undefined} />
    </Sheet>
  );
}
