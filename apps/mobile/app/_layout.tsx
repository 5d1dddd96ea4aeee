export { Gate as default } from '@/shell/Gate';
export { CrashScreen as ErrorBoundary } from '@/shell/CrashScreen';
