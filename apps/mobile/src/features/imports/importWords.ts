import {
  countOf,
  formatCount,
  formatDay,
  formatRange,
  joinWords,
  MAX_FILENAME_LENGTH,
  type DayRange,
  type ImportRow,
  type PreviewSource,
} from '@rotorbook/domain';

export const IMPORT_TITLE = 'Import 2408-12';
export const COMPARE_TITLE = 'Compare records';
export const NEEDS_CONNECTION =
  'Reading a file needs a connection. You can still log flights by hand.';

export const ROW_STATUS_LABELS: Record<ImportRow['status'], string> = {
  new: 'New',
  duplicate: 'Duplicate',
  error: 'Error',
};

const MOST_NAMED = 5;

/** `A, B, C, D, E and 12 more`. */
export function nameSome(names: readonly string[]): string {
  const more = names.length - MOST_NAMED;
  return joinWords(more > 1 ? [...names.slice(0, MOST_NAMED), `${formatCount(more)} more`] : names);
}

/** `october.pdf and 2 more files`. */
export function nameOfFiles(files: readonly { name: string }[]): string {
  const more = files.length > 1 ? ` and ${countOf(files.length - 1, 'more file')}` : '';
  return (files[0]?.name ?? '').slice(0, MAX_FILENAME_LENGTH - more.length) + more;
}

/** `Line 4`, or among several files `Line 4 of cafrs.csv`. */
export function placeAmong(
  sources: readonly PreviewSource[],
  { place, source }: { place: string; source: number },
): string {
  return sources.length > 1 ? `${place} of ${sources[source]?.name}` : place;
}

export const formatDays = (range: DayRange) =>
  range.start === range.end ? formatDay(range.start) : formatRange(range);
