export { ReconnectScreen as default } from '@/features/billing';
