import { CATEGORY_LABELS, CONDITIONS, type HoursBox, isConditionSymbol } from '@rotorbook/domain';
import { Platform } from 'react-native';

import { HoursStepper } from '@/ui/HoursStepper';

import type { ChangePart } from '../flightForm';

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
  autoFocus: boolean;
  onChange: ChangePart;
  onEnter: () => void;
};

export function HoursInput({ box, text, error, autoFocus, onChange, onEnter }: HoursInputProps) {
  const type = (typed: string) =>
    onChange(({ hours }) => ({ hours: { ...hours, typed: { ...hours.typed, [box]: typed } } }));
  return (
    <HoursStepper
      {...wordsOf(box)}
      value={text}
      onChangeText={type}
      error={error}
      autoFocus={autoFocus}
      enterKeyHint="done"
      // A phone keypad's Done only puts the keypad away.
      onSubmitEditing={Platform.OS === 'web' ? onEnter : undefined}
    />
  );
}
