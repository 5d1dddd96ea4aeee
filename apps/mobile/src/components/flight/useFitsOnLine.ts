import { useWindowDimensions } from 'react-native';

import { usePaneWidth } from '@/hooks/usePane';
import { TOUCH_TARGET } from '@/theme';

/** The page's and the card's insets, the label's column, and a little to spare. */
const AROUND_CHIPS = 125;
const NARROWEST_LINE = 230;
const CHIP_PADDING = 24;
const CHIP_GAP = 6;

function characterWidth(character: string): number {
  if (/[A-Z]/.test(character)) return 10.2;
  if (/\d/.test(character)) return 8.8;
  return /[ ,.]/.test(character) ? 4 : 7.5;
}

const textWidth = (text: string) => [...text].reduce((sum, each) => sum + characterWidth(each), 0);

/**
 * Whether chips with these labels fit on one line of the editor. It is a close guess, which spares
 * the editor a measuring pass; a line that it overfills just wraps.
 */
export function useFitsOnLine(): (labels: readonly string[]) => boolean {
  const { fontScale } = useWindowDimensions();
  const line = Math.max(NARROWEST_LINE, usePaneWidth() - AROUND_CHIPS);
  const chipWidth = (label: string) =>
    Math.max(TOUCH_TARGET, textWidth(label) * fontScale + CHIP_PADDING);
  return (labels) =>
    labels.reduce((width, label) => width + CHIP_GAP + chipWidth(label), -CHIP_GAP) <= line;
}
