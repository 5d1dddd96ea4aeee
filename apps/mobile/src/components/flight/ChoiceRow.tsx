import { useWindowDimensions } from 'react-native';

import type { Action } from '@/components/ui/action';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { usePaneWidth } from '@/hooks/usePane';

import { type Choice, fitChoices } from './fitChoices';

/** The page's and the card's insets, and the label's column. */
const AROUND_CHIPS = 122;
const NARROWEST_LINE = 230;

type ChoiceRowProps<Value> = {
  label: string;
  /** Likeliest first. */
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  error?: string;
  /** The last chip, which leads to the choices that did not fit. */
  more: Action & { 'aria-label'?: string };
};

export function ChoiceRow<Value extends string>({
  label,
  choices,
  value,
  onChange,
  error,
  more,
}: ChoiceRowProps<Value>) {
  const { fontScale } = useWindowDimensions();
  const width = Math.max(NARROWEST_LINE, usePaneWidth() - AROUND_CHIPS);
  const shown = fitChoices(choices, value, { width, fontScale, lastLabel: more.label });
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
