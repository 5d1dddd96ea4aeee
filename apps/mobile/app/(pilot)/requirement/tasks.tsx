export { TaskListScreen as default } from '@/features/requirement';
