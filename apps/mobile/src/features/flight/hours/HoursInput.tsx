import {
  CATEGORY_LABELS,
  CONDITIONS,
  type ConditionSymbol,
  type HoursBox,
} from '@rotorbook/domain';
import { useController } from 'react-hook-form';
import { Platform, useWindowDimensions } from 'react-native';

import { WIDE_FROM } from '@/theme';
import { HoursStepper } from '@/ui/HoursStepper';

import type { FlightControl } from '../flightForm';

/** A window this tall shows the details and the first hours together. */
const TALL_FROM = 640;

const isSymbol = (box: HoursBox): box is ConditionSymbol => box in CONDITIONS;

function wordsOf(box: HoursBox): { label: string; note?: string } {
  if (isSymbol(box)) return { label: box, note: CONDITIONS[box].meaning.toLowerCase() };
  return {
    label: CATEGORY_LABELS[box],
    note: box === 'nvg' || box === 'nvs' ? 'part of night' : undefined,
  };
}

type HoursInputProps = {
  control: FlightControl;
  box: HoursBox;
  /** Whether typing starts here. */
  first: boolean;
  onEnter: () => void;
};

export function HoursInput({ control, box, first, onEnter }: HoursInputProps) {
  const { width, height } = useWindowDimensions();
  // Elsewhere a keypad or a scroll would hide the details before they had been seen.
  const atDesk = Platform.OS === 'web' && width >= WIDE_FROM && height >= TALL_FROM;
  // One box can cause or clear the message at another, so a change checks them all.
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: `hours.typed.${box}`, rules: { deps: 'hours' } });
  return (
    <HoursStepper
      {...wordsOf(box)}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      autoFocus={first && atDesk}
      enterKeyHint="done"
      // A phone keypad's Done only puts the keypad away.
      onSubmitEditing={Platform.OS === 'web' ? onEnter : undefined}
    />
  );
}
