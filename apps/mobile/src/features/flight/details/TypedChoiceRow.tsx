import { useState } from 'react';
import { useController } from 'react-hook-form';

import type { FlightControl } from '../flightForm';
import { ChoiceRow } from './ChoiceRow';
import { TYPED_CHOICES, type TypedChoiceName } from './typedChoices';
import { TypedChoiceSheet } from './TypedChoiceSheet';

type TypedChoiceRowProps = {
  control: FlightControl;
  name: TypedChoiceName;
  likely: readonly string[];
};

/** A field whose likely values are chips, with a sheet for the rest and for typing a new one. */
export function TypedChoiceRow({ control, name, likely }: TypedChoiceRowProps) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const words = TYPED_CHOICES[name];
  const choices = value === '' || likely.includes(value) ? likely : [value, ...likely];
  const onPress = () => setOpen(true);

  return (
    <>
      <ChoiceRow
        label={words.label}
        choices={choices.map((choice) => ({ value: choice, label: choice }))}
        value={value}
        onChange={onChange}
        error={fieldState.error?.message}
        more={
          choices.length === 0
            ? { label: `Add ${words.title.toLowerCase()}`, icon: 'add', onPress }
            : { label: words.more, 'aria-label': words.moreInFull, onPress }
        }
      />
      {open && (
        <TypedChoiceSheet
          name={name}
          choices={choices}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
