export { SyncBanner } from './SyncBanner';
export { SyncGroup } from './SyncGroup';
