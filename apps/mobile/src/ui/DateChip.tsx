import { ChipFace } from './ChipFace';
import { useChipStyles } from './chipStyles';
import type { DateChoice } from './dateChoice';
import { DateTrigger } from './DateTrigger';

type DateChipProps = DateChoice & {
  /** The words on the chip. Without any it shows only the calendar icon. */
  text?: string;
  selected?: boolean;
};

export function DateChip({ text = '', selected, ...choice }: DateChipProps) {
  const styles = useChipStyles();
  return (
    <DateTrigger {...choice} style={[styles.pill, selected && styles.selected]}>
      <ChipFace label={text} icon="calendar-outline" selected={selected} />
    </DateTrigger>
  );
}
