import { corners, themed } from '@/theme';

/** The pill behind a `ChipFace`. */
export const useChipStyles = themed(({ colors }) => ({
  pill: { maxWidth: '100%', backgroundColor: colors.well, borderRadius: corners.pill },
  selected: { backgroundColor: colors.actionFill },
}));
