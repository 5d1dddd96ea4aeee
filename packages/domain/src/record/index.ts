export { idAfter } from './id.service';
export { needsNewerApp } from './newer.service';
export {
  RECORD_KINDS,
  type Fields,
  type KindedRecord,
  type RecordKind,
  type RecordOf,
} from './record.kinds';
export { fieldNamesOf } from './record.merges';
export { recordSchemas } from './record.schemas';
export type { Logbook } from './record.types';
export { idSchema, type RecordStamp } from './record.validation';
export { isObject, omitFields, pickFields, sameValue } from './values.service';
export { adaptRecord, readKnown } from './versions.service';
