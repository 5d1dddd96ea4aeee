import { useReminders } from '@/features/readiness';
import { TABS_ROUTE } from '@/shell/paneRouter';
import { PaneStack } from '@/shell/PaneStack';

// A screen that is opened by a link or a reload still has the tabs beneath it.
export const unstable_settings = { anchor: TABS_ROUTE };

export default function PilotLayout() {
  useReminders();
  return <PaneStack />;
}
