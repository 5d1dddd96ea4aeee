import type { ReactNode } from 'react';

import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import type { FieldWords } from '@/ui/Field';

type NarrowingChipsProps<Value> = FieldWords & {
  /** The first chip, which is on while no other is. */
  anyLabel: string;
  options: readonly { value: Value; label: string }[];
  value: readonly Value[];
  onChange: (chosen: Value[]) => void;
  children?: ReactNode;
};

/** Narrows a requirement to some aircraft, seats, duties or modes. */
export function NarrowingChips<Value extends string>({
  anyLabel,
  options,
  value: chosen,
  onChange,
  children,
  ...words
}: NarrowingChipsProps<Value>) {
  const toggle = (value: Value) =>
    onChange(chosen.includes(value) ? chosen.filter((each) => each !== value) : [...chosen, value]);
  return (
    <ChipGroup {...words}>
      <Chip label={anyLabel} multiple selected={chosen.length === 0} onPress={() => onChange([])} />
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          multiple
          selected={chosen.includes(value)}
          onPress={() => toggle(value)}
        />
      ))}
      {children}
    </ChipGroup>
  );
}
