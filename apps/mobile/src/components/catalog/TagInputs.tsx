import type { TagFields, tagFieldsSchema } from '@rotorbook/domain';
import { type Control, useController } from 'react-hook-form';
import type { z } from 'zod';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormTextField } from '@/components/ui/FormTextField';
import { TAG_COLORS, type TagColor, tagSwatch, useTheme } from '@/theme';

const COLOR_NAMES: Record<TagColor, string> = {
  blue: 'Blue',
  violet: 'Violet',
  magenta: 'Magenta',
  cyan: 'Cyan',
  slate: 'Slate',
};

type TagInputsProps = {
  control: Control<z.input<typeof tagFieldsSchema>, unknown, TagFields>;
  autoFocus?: boolean;
  onSubmit: () => void;
};

export function TagInputs({ control, autoFocus, onSubmit }: TagInputsProps) {
  const { scheme } = useTheme();
  const { field } = useController({ control, name: 'color' });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Tag name"
        placeholder="Such as Hoist or Dust landing"
        autoComplete="off"
        autoFocus={autoFocus}
        onSubmitEditing={onSubmit}
      />
      <ChipGroup label="Color">
        {TAG_COLORS.map((color) => (
          <Chip
            key={color}
            label={COLOR_NAMES[color]}
            dotColor={tagSwatch(color, scheme).text}
            selected={field.value === color}
            onPress={() => field.onChange(color)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
