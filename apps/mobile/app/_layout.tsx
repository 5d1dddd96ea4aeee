export { Gate as default } from '@/components/root/Gate';
export { CrashScreen as ErrorBoundary } from '@/components/sync/CrashScreen';
