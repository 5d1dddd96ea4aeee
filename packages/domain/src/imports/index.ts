export { logbookAsJson } from './backup/backup.format';
export type { Stamper } from './backup/restore.service';
export type { DateOrder } from './cells/date.reader';
export { describeHours, flightParticulars, totalsTable } from './compare/compare.format';
export { compareImport } from './compare/compare.service';
export {
  comparisonSchema,
  DIFFERENCE_KINDS,
  differencesReportSchema,
  type BriefFlight,
  type Comparison,
  type Difference,
  type DifferenceKind,
  type DifferencesReport,
} from './compare/compare.validation';
export { recordsTakingTheirs } from './compare/takeTheirs.service';
export { previewedRevision, previewIdOf, stillUnsaved, type SavedFlown } from './confirm.service';
export { mayBeOnePerson } from './drafts/crew.service';
export { flightsAsCivilCsv, flightsAsCsv, withQueuedRecords } from './export/export.service';
export {
  IMPORT_LIMITS,
  IMPORT_TOO_LARGE,
  IMPORT_TOO_LONG,
  MAX_IMPORT_BYTES,
  MAX_UNPACKED_BYTES,
} from './imports.limits';
export type { FormEntry, ImportSource, ImportTable, WrittenSlice } from './imports.types';
export {
  columnMatchSchema,
  importChoicesSchema,
  importConfirmationSchema,
  importFlightSchema,
  MAX_FILENAME_LENGTH,
  type ColumnMatch,
  type ImportChoices,
  type ImportConfirmation,
  type ImportFlight,
  type RowCell,
} from './imports.validation';
export { COMPARED_LABELS } from './matching/differences.service';
export { tenthsFlown } from './matching/flown';
export { importHash } from './matching/hash.service';
export { describeFields } from './matching/matching.format';
export { daysCovered } from './matching/verdicts.service';
export { PASS_REASONS } from './passedOver.choices';
export { previewImport } from './preview.service';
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
export { openSource, shareSamples, type OpenedSource, type OwnMatch } from './sources.service';
export { COLUMN_ROLE_NAMES, COLUMN_ROLES, type ColumnRole } from './tables/columns.choices';
export { columnsProblem, filledColumns, matchingKey, namesDuty } from './tables/columns.service';
export { tableScore } from './tables/header.reader';
