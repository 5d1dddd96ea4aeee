import { useWindowDimensions } from 'react-native';

import { TOUCH_TARGET } from '@/theme';
import type { ChipFaceProps } from '@/ui/ChipFace';
import { useChipLabelInline } from '@/ui/ChipGroup';
import { usePaneWidth } from '@/ui/usePane';

/** The page's and the card's insets, and a little to spare. */
const INSETS = 69;
const LABEL_COLUMN = 56;
const CHIP_PADDING = 24;
const CHIP_ICON = 24;
const CHIP_GAP = 6;

function characterWidth(character: string): number {
  if (/[A-Z]/.test(character)) return 10.2;
  if (/\d/.test(character)) return 8.8;
  return /[ ,.]/.test(character) ? 4 : 7.5;
}

const textWidth = (text: string) => [...text].reduce((sum, each) => sum + characterWidth(each), 0);

/**
 * Whether these chips fit on one line of the editor. It is a close guess, which spares
 * the editor a measuring pass; a line that it overfills just wraps.
 */
export function useFitsOnLine(): (chips: readonly ChipFaceProps[]) => boolean {
  const { fontScale } = useWindowDimensions();
  const labelColumn = useChipLabelInline() ? LABEL_COLUMN * fontScale : 0;
  const line = usePaneWidth() - INSETS - labelColumn;
  const chipWidth = ({ label, icon }: ChipFaceProps) =>
    Math.max(
      TOUCH_TARGET,
      textWidth(label) * fontScale + CHIP_PADDING + (icon && label ? CHIP_ICON : 0),
    );
  return (chips) =>
    chips.reduce((width, chip) => width + CHIP_GAP + chipWidth(chip), -CHIP_GAP) <= line;
}
