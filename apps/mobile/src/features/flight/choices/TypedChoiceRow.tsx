import { wordKey } from '@rotorbook/domain';
import { useState } from 'react';

import { ChoiceRow } from './ChoiceRow';
import { TYPED_CHOICES, type TypedChoiceName } from './typedChoices';
import { TypedChoiceSheet } from './TypedChoiceSheet';

type TypedChoiceRowProps = {
  name: TypedChoiceName;
  likely: readonly string[];
  value: string;
  onChange: (value: string) => void;
  error?: string;
};

/** A field whose likely values are chips, with a sheet for the rest and for typing a new one. */
export function TypedChoiceRow({ name, likely, value, onChange, error }: TypedChoiceRowProps) {
  const [open, setOpen] = useState(false);
  const words = TYPED_CHOICES[name];
  const respelled = likely.map((choice) => (wordKey(choice) === wordKey(value) ? value : choice));
  const choices = value === '' || respelled.includes(value) ? respelled : [value, ...likely];
  const onPress = () => setOpen(true);

  return (
    <>
      <ChoiceRow
        label={words.label}
        choices={choices.map((choice) => ({ value: choice, label: choice }))}
        value={value}
        onChange={onChange}
        error={error}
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
