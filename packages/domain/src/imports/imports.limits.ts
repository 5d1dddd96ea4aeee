/** What one import may hold, over all of its files. */
export const IMPORT_LIMITS = {
  files: 200,
  megabytes: 20,
  unpackedMegabytes: 100,
  rows: 50_000,
  columns: 1000,
  pages: 1000,
} as const;

export const MAX_IMPORT_BYTES = IMPORT_LIMITS.megabytes * 2 ** 20;
export const MAX_UNPACKED_BYTES = IMPORT_LIMITS.unpackedMegabytes * 2 ** 20;

export const IMPORT_TOO_LARGE = `An import can be up to ${IMPORT_LIMITS.megabytes} MB in ${IMPORT_LIMITS.files} files. Split it and import each part.`;
export const IMPORT_TOO_LONG =
  'An import can have up to 50,000 rows. Split it and import each part.';
