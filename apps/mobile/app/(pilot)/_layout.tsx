import { TABS_ROUTE } from '@/components/shell/paneRouter';
import { PaneStack } from '@/components/shell/PaneStack';
import { useReminders } from '@/hooks/useReminders';

// A task that is opened by a link or a reload still has the tabs beneath it.
export const unstable_settings = { anchor: TABS_ROUTE };

export default function PilotLayout() {
  useReminders();
  return <PaneStack />;
}
