import {
  draftOfSavedFlight,
  type EnteredPart,
  type FlightDraft,
  flightDraftSchema,
  isSameHours,
  joinedAsSortie,
  type Sortie,
} from '@rotorbook/domain';

import { useDraft } from '@/shell/forms/useDraft';
import { useRecordForm } from '@/shell/forms/useRecordForm';
import type { Edit } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';

/** A saved flight to edit, or how a new one begins. `name` tells their stored drafts apart. */
export type FlightSource = { name: string } & (
  { editing: Sortie; start?: never } | { start: FlightDraft; editing?: never }
);

const COMPARE = { hours: isSameHours };

export function useFlightForm({ name, editing, start }: FlightSource) {
  const today = useToday();
  const aircraft = useLogbook((logbook) => logbook.aircraft);
  const tags = useLogbook((logbook) => logbook.tags);
  const schema = flightDraftSchema({ today, aircraft, tags, editing });

  const edits = (parts: EnteredPart[]): Edit[] => {
    const removed = editing?.filter(({ id }) => !parts.some((part) => part.id === id)) ?? [];
    return [
      ...joinedAsSortie(parts).map((fields): Edit => ({ kind: 'flight', fields })),
      ...removed.map(({ id }): Edit => ({ kind: 'flight', fields: { id }, deleted: true })),
    ];
  };

  const { form, ...rest } = useRecordForm({
    name,
    noun: 'flight',
    schema,
    edits,
    compare: COMPARE,
    ...(editing ? { saved: draftOfSavedFlight(editing) } : { start }),
  });
  return { ...rest, ...useDraft(form), schema };
}
