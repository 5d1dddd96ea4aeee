export type Choice<Value> = { value: Value; label: string };

const CHIP_PADDING = 24;
const CHIP_GAP = 6;

/** A close guess, which spares the editor a measuring pass. A row that it overfills just wraps. */
function chipWidth(label: string, fontScale: number): number {
  const narrow = label.replace(/[^a-z\s,-]/g, '').length;
  const text = narrow * 7.3 + (label.length - narrow) * 9.6;
  return Math.max(44, text * fontScale + CHIP_PADDING) + CHIP_GAP;
}

type Line = { width: number; fontScale: number; lastLabel: string };

/** The leading choices that fit on one line before its last chip. The chosen one is always kept. */
export function fitChoices<Value>(
  choices: readonly Choice<Value>[],
  chosen: Value | null,
  { width, fontScale, lastLabel }: Line,
): Choice<Value>[] {
  const kept = new Set(choices.filter(({ value }) => value === chosen));
  let room = width + CHIP_GAP - chipWidth(lastLabel, fontScale);
  for (const choice of new Set([...kept, ...choices])) {
    room -= chipWidth(choice.label, fontScale);
    if (room < 0) break;
    kept.add(choice);
  }
  return choices.filter((choice) => kept.has(choice));
}
