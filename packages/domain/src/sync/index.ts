export { describeIssue } from './change.validation';
export { settlePush } from './push.service';
export { repointRecord } from './references.service';
export * from './sync.types';
export * from './sync.validation';
