import { themed, TOUCH_TARGET } from '@/theme';

/** The pill behind a `ChipFace`. */
export const useChipStyles = themed(({ colors }) => ({
  pill: { maxWidth: '100%', backgroundColor: colors.well, borderRadius: TOUCH_TARGET / 2 },
  selected: { backgroundColor: colors.actionFill },
}));
