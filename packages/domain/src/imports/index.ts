export type { DateOrder } from './cells/date.reader';
export { previewedRevision, previewIdOf, stillUnsaved, type SavedFlown } from './confirm.service';
export { namesAgree } from './drafts/crew.service';
export { tenthsFlown } from './duplicates/duplicates.service';
export { importHash } from './duplicates/hash.service';
export {
  IMPORT_LIMITS,
  IMPORT_TOO_LARGE,
  IMPORT_TOO_LONG,
  MAX_IMPORT_BYTES,
  MAX_UNPACKED_BYTES,
} from './imports.limits';
export type { ImportEntry, ImportSource, ImportTable, WrittenSlice } from './imports.types';
export {
  columnMatchSchema,
  importChoicesSchema,
  importConfirmationSchema,
  MAX_FILENAME_LENGTH,
  type ColumnMatch,
  type ImportChoices,
  type ImportConfirmation,
  type ImportFlight,
} from './imports.validation';
export { previewImport, type PreviewContext } from './preview.service';
export { importedRecords } from './records.service';
export {
  importBatchSchema,
  importPreviewSchema,
  importResultSchema,
  type ImportBatch,
  type ImportPreview,
  type ImportResult,
  type ImportRow,
  type PreviewSource,
} from './replies.validation';
export { openSource, type OpenedSource } from './sources.service';
export { COLUMN_ROLE_NAMES, COLUMN_ROLES, type ColumnRole } from './tables/columns.choices';
export { columnsProblem } from './tables/columns.service';
export { findHeader } from './tables/header.reader';
