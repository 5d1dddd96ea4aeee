export { blankProfile, describeIssue, readEdited } from './change.validation';
export { deletedSince, isRestorable, RESTORABLE_DAYS, type DeletedItem } from './deleted.service';
export { describeDifferences, type FieldDifference } from './difference.format';
export { partJoinedHours } from './joinedHours.service';
export { countProblem } from './logbook.validation';
export { changedParts, copyParts, fieldOfPart, fieldsOfParts } from './parts.service';
export { settlePush } from './push.service';
export { idAfterMerges, referencesOf, repointRecord, type FindRecord } from './references.service';
export { fieldsToFollow } from './sortieParts.service';
export {
  APP_VERSION_HEADER,
  CHANGE_OUTCOMES,
  LOGBOOK_FULL,
  MAX_LOGBOOK_RECORDS,
  MAX_PUSH_CHANGES,
  PULL_PAGE_SIZE,
  UPDATE_REQUIRED,
  type Change,
  type Conflict,
  type PullReply,
  type PushReply,
  type PushRequest,
  type RecordPatch,
  type SettledChange,
  type StoredRecord,
  type SyncedRecord,
} from './sync.types';
export { pushRequestSchema, type SentPush } from './sync.validation';
