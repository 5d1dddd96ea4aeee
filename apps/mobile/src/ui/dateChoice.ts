import type { Day } from '@rotorbook/domain';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type DateChoice = {
  /** What a screen reader calls it. */
  label: string;
  value: Day | null;
  onChange: (day: Day) => void;
  /** Makes the date optional. */
  onClear?: () => void;
  /**
   * Bounds for the calendar, and for the century of a two-digit year. A typed day can lie outside
   * them, so validate it as well.
   */
  min?: Day;
  max?: Day;
};

export type DateTriggerProps = DateChoice & {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Whether the children end in a calendar icon, which a mouse can click. */
  endsInIcon?: boolean;
};
