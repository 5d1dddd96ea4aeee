export * from './api';
export * from './failure';
export { CALL_DEADLINE_MS, type TransportOptions } from './transport';
export type { CodeSent } from './calls/account.calls';
export type { ImportFile, ImportRequest } from './calls/imports.calls';
export { describeWait, type WaitListener } from './calls/heavyCall';
