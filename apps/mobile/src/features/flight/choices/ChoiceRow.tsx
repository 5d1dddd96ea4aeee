import type { Action } from '@/ui/action';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';

import { useFitsOnLine } from './useFitsOnLine';

type ChoiceRowProps<Value> = {
  label: string;
  /** Likeliest first. */
  choices: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  error?: string;
  /** The last chip, which leads to the choices that did not fit. */
  more: Action & { 'aria-label'?: string };
};

/** One line of chips: the chosen one, and as many of the likeliest as fit. */
export function ChoiceRow<Value extends string>({
  label,
  choices,
  value,
  onChange,
  error,
  more,
}: ChoiceRowProps<Value>) {
  const fitsOnLine = useFitsOnLine();
  const leading = (count: number) =>
    choices.filter((choice, index) => index < count || choice.value === value);
  const firstOver = choices.findIndex((_, index) => !fitsOnLine([...leading(index + 1), more]));
  const shown = firstOver === -1 ? choices : leading(firstOver);

  return (
    <ChipGroup inline label={label} error={error}>
      {shown.map((choice) => (
        <Chip
          key={choice.value}
          label={choice.label}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
      <Chip {...more} />
    </ChipGroup>
  );
}
