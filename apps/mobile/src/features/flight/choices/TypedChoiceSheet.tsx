import { zodResolver } from '@hookform/resolvers/zod';
import { flightFieldsSchema, normalizeTail, wordKey } from '@rotorbook/domain';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { FormTextField } from '@/ui/FormTextField';
import { Sheet } from '@/ui/Sheet';

import { TYPED_CHOICES, type TypedChoiceName } from './typedChoices';

const MOST_LISTED = 20;

type TypedChoiceSheetProps = {
  name: TypedChoiceName;
  choices: readonly string[];
  value: string;
  onChange: (value: string) => void;
  onClose: () => void;
};

export function TypedChoiceSheet({
  name,
  choices,
  value,
  onChange,
  onClose,
}: TypedChoiceSheetProps) {
  const words = TYPED_CHOICES[name];
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ typed: flightFieldsSchema.shape[name] })),
    defaultValues: { typed: '' },
  });
  const typed = useWatch({ control, name: 'typed' }) ?? '';

  const choose = (chosen: string) => {
    onClose();
    onChange(chosen);
  };
  const submit = handleSubmit((form) => {
    const listed = choices.find((choice) => wordKey(choice) === wordKey(form.typed));
    choose(listed ?? (form.typed || value));
  });

  // A tail is usually typed, and its last digits are enough to find one flown before.
  const isTail = name === 'tailNumber';
  const listed = choices
    .filter((choice) => !isTail || choice.includes(normalizeTail(typed)))
    .slice(0, MOST_LISTED);
  const input = (
    <FormTextField
      control={control}
      name="typed"
      label={words.inputLabel}
      placeholder={words.placeholder}
      autoFocus={isTail}
      autoCapitalize={name === 'mission' ? 'sentences' : 'characters'}
      autoCorrect={name === 'mission'}
      autoComplete="off"
      onSubmitEditing={() => submit()}
    />
  );

  return (
    <Sheet
      title={words.title}
      unsaved={typed !== ''}
      onClose={onClose}
      footer={<Button label="Done" onPress={submit} />}
    >
      {isTail && input}
      {listed.length > 0 && (
        <ChipGroup label={words.listLabel}>
          {listed.map((choice) => (
            <Chip
              key={choice}
              label={choice}
              selected={choice === value}
              onPress={() => choose(choice)}
            />
          ))}
          {words.noneLabel && (
            <Chip label={words.noneLabel} selected={value === ''} onPress={() => choose('')} />
          )}
        </ChipGroup>
      )}
      {!isTail && input}
    </Sheet>
  );
}
