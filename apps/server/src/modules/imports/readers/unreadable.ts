import { formatCount, IMPORT_LIMITS } from '@rotorbook/domain';

/** Why one file gave nothing, in words for the pilot. The other files of the import are still read. */
export class UnreadableFile extends Error {}

export const IS_A_SCAN =
  'This is a scan or a photo, with no text to read. Pick the filled PDF or a CSV export, or log the flights by hand.';

/** A row without the blank cells that pad it past the limit. One that holds anything there is refused. */
export function withinColumnLimit(cells: string[]): string[] {
  if (cells.length > IMPORT_LIMITS.columns && cells.splice(IMPORT_LIMITS.columns).some(Boolean)) {
    throw new UnreadableFile(
      `A table can have up to ${formatCount(IMPORT_LIMITS.columns)} columns.`,
    );
  }
  return cells;
}
