export { CompareScreen as default } from '@/features/imports';
