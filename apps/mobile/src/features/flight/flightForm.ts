import type { FlightDraft, PartDraft } from '@rotorbook/domain';
import type { FieldErrors } from 'react-hook-form';

import type { ChangeOf } from '@/shell/forms/useDraft';

export type ChangeDraft = ChangeOf<FlightDraft>;

// A change is worked out from the latest values, so that a card's callbacks outlast a keystroke
// and only the box that was typed in is drawn again.
export type ChangePart = (change: (part: PartDraft) => Partial<PartDraft>) => void;

/** What a card for the part on show is given. */
export type PartProps = {
  part: PartDraft;
  errors: NonNullable<FieldErrors<FlightDraft>['parts']>[number];
  onChange: ChangePart;
};

export function partChanger(onChange: ChangeDraft, id: string): ChangePart {
  return (change) =>
    onChange(({ parts }) => ({
      parts: parts.map((part) => (part.id === id ? { ...part, ...change(part) } : part)),
    }));
}
