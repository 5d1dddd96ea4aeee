import type { Day } from '@rotorbook/domain';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type DateChoice = {
  /** What a screen reader calls it. */
  label: string;
  value: Day | null;
  onChange: (day: Day) => void;
  /** Bounds for the calendar. A typed day can lie outside them, so validate it as well. */
  min?: Day;
  max?: Day;
};

export type DateTriggerProps = DateChoice & { children: ReactNode; style?: StyleProp<ViewStyle> };
