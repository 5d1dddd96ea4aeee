export { isOverDeletion, type OpenConflict } from './conflicts';
export type { Edit, FieldsOf, Saved } from './edits';
export { startEngine } from './engine';
export {
  LIST_OF_KIND,
  CLOSED_LOGBOOK,
  type LogbookView,
  logbookOf,
} from './logbookView';
export type { OtherTabs } from './otherTabs.types';
export { lastByRecord, recordKey } from './recordLists';
export { entriesReplacedBy, restoringEdits } from './restore';
export { keepSyncing } from './schedule';
export { type KeyValueStorage, emptyFolder, folderOf } from './storage/keyValueStorage';
export { readStored, toStoredText, foldersOf, StorageFailure } from './storage/storedFormat';
export type { SyncState, RefusedChange } from './sync.types';
export { logbookIsClosed } from './untilClosed';
