import { ReportsScreen } from '@/components/reports/ReportsScreen';

export default function ReportsRoute() {
  return <ReportsScreen />;
}
