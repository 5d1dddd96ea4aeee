import { CATEGORY_LABELS, CONDITIONS, type HoursBox, isConditionSymbol } from '@rotorbook/domain';
import { Platform, useWindowDimensions } from 'react-native';

import { WIDE_FROM } from '@/theme';
import { HoursStepper } from '@/ui/HoursStepper';

import type { ChangePart } from '../flightForm';

/** A window this tall shows the details and the first hours together. */
const TALL_FROM = 640;

function wordsOf(box: HoursBox): { label: string; note?: string } {
  if (isConditionSymbol(box)) return { label: box, note: CONDITIONS[box].meaning.toLowerCase() };
  return {
    label: CATEGORY_LABELS[box],
    note: box === 'nvg' || box === 'nvs' ? 'part of night' : undefined,
  };
}

type HoursInputProps = {
  box: HoursBox;
  text: string;
  error?: string;
  /** Whether typing starts here. */
  first: boolean;
  onChange: ChangePart;
  onEnter: () => void;
};

export function HoursInput({ box, text, error, first, onChange, onEnter }: HoursInputProps) {
  const { width, height } = useWindowDimensions();
  // Elsewhere a keypad or a scroll would hide the details before they had been seen.
  const atDesk = Platform.OS === 'web' && width >= WIDE_FROM && height >= TALL_FROM;
  const type = (typed: string) =>
    onChange(({ hours }) => ({ hours: { ...hours, typed: { ...hours.typed, [box]: typed } } }));
  return (
    <HoursStepper
      {...wordsOf(box)}
      value={text}
      onChangeText={type}
      error={error}
      autoFocus={first && atDesk}
      enterKeyHint="done"
      // A phone keypad's Done only puts the keypad away.
      onSubmitEditing={Platform.OS === 'web' ? onEnter : undefined}
    />
  );
}
