export { describeIssue } from './change.validation';
export { settlePush } from './push.service';
export { repointRecord } from './references.service';
export {
  CHANGE_OUTCOMES,
  LOGBOOK_FULL,
  MAX_LOGBOOK_RECORDS,
  MAX_PUSH_CHANGES,
  PULL_PAGE_SIZE,
  type Change,
  type PullReply,
  type PushReply,
  type PushRequest,
  type SettledChange,
  type SyncedRecord,
} from './sync.types';
export { pushRequestSchema, type SentPush } from './sync.validation';
