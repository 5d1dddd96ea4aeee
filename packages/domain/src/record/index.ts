export {
  RECORD_KINDS,
  recordSchemas,
  type KindedRecord,
  type RecordKind,
  type RecordOf,
} from './record.kinds';
export type { Logbook } from './record.types';
export { idSchema, type RecordStamp } from './record.validation';
export { needsNewerApp } from './newer.service';
