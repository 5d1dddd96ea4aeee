export { RecentlyDeletedScreen as default } from '@/features/sync';
