export * from './api';
export * from './failure';
export { CALL_DEADLINE_MS, type TransportOptions } from './transport';
