import { IMPORT_LIMITS, IMPORT_TOO_LARGE, MAX_IMPORT_BYTES } from '@rotorbook/domain';

/** Throws what the server would answer, before anything is read or sent. */
export function checkImportSize(files: readonly { size?: number }[]): void {
  const bytes = files.reduce((sum, { size = 0 }) => sum + size, 0);
  if (bytes > MAX_IMPORT_BYTES || files.length > IMPORT_LIMITS.files)
    throw new Error(IMPORT_TOO_LARGE);
}
