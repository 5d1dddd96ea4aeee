export { ReconnectScreen as default } from '@/components/billing/ReconnectScreen';
