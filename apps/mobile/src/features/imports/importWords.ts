import { countOf, MAX_FILENAME_LENGTH, type ImportRow } from '@rotorbook/domain';

export const IMPORT_TITLE = 'Import 2408-12';
export const NEEDS_CONNECTION = 'Import needs a connection. You can still log flights by hand.';

export const ROW_STATUS_LABELS: Record<ImportRow['status'], string> = {
  new: 'New',
  duplicate: 'Duplicate',
  error: 'Error',
};

/** `october.pdf and 2 more files`. */
export function nameOfFiles(files: readonly { name: string }[]): string {
  const more = files.length > 1 ? ` and ${countOf(files.length - 1, 'more file')}` : '';
  return (files[0]?.name ?? '').slice(0, MAX_FILENAME_LENGTH - more.length) + more;
}
