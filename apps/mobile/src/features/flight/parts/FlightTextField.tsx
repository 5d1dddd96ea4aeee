import type { FlightDraft, PartDraft } from '@rotorbook/domain';
import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';

import { TextField } from '@/ui/TextField';

import { type ChangeDraft, partChanger } from '../flightForm';

const INPUTS = {
  route: {
    label: 'Route',
    placeholder: 'Such as KOZR KDHN KOZR',
    autoCapitalize: 'characters',
    autoCorrect: false,
    autoComplete: 'off',
  },
  notes: { label: 'Notes', hint: 'Never shared with a unit', multiline: true },
} as const;

type FlightTextFieldProps = {
  field: keyof typeof INPUTS;
  parts: PartDraft[];
  /** Which part is on show. */
  place: number;
  errors: FieldErrors<FlightDraft>['parts'];
  onChange: ChangeDraft;
};

/** The first part holds the whole flight's route and notes. An imported part may have its own. */
export function FlightTextField({ field, parts, place, errors, onChange }: FlightTextFieldProps) {
  const [hasOwn, setHasOwn] = useState(false);
  if (!hasOwn && place > 0 && parts[place]?.[field]) setHasOwn(true);
  const holderPlace = hasOwn ? place : 0;
  const holder = parts[holderPlace];
  if (!holder) return null;

  const { label, ...input } = INPUTS[field];
  const changeHolder = partChanger(onChange, holder.id);
  return (
    <TextField
      {...input}
      label={holderPlace > 0 ? `${label}, part ${place + 1}` : label}
      value={holder[field]}
      onChangeText={(text) => changeHolder(() => ({ [field]: text }))}
      error={errors?.[holderPlace]?.[field]?.message}
    />
  );
}
