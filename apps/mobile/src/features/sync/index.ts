export { RecentlyDeletedScreen } from './deleted/RecentlyDeletedScreen';
export { SyncBanner } from './SyncBanner';
export { SyncGroup } from './SyncGroup';
