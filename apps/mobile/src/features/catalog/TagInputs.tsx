import type { TagFields, tagFieldsSchema } from '@rotorbook/domain';
import { type Control, useController } from 'react-hook-form';
import type { z } from 'zod';

import { FormTextField } from '@/ui/FormTextField';

import { ColorChoice } from './ColorChoice';

type TagInputsProps = {
  control: Control<z.input<typeof tagFieldsSchema>, unknown, TagFields>;
  autoFocus?: boolean;
  onSubmit: () => void;
};

export function TagInputs({ control, autoFocus, onSubmit }: TagInputsProps) {
  const { field } = useController({ control, name: 'color' });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Tag name"
        placeholder="Such as Hoist"
        autoComplete="off"
        autoFocus={autoFocus}
        onSubmitEditing={onSubmit}
      />
      <ColorChoice value={field.value} onChange={field.onChange} />
    </>
  );
}
