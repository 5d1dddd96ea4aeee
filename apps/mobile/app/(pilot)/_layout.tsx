import { NewFlightScreen } from '@/features/flight';
import { useReminders } from '@/features/readiness';
import { PilotStack } from '@/shell/PilotStack';
import { TABS_ROUTE } from '@/shell/tabs';
import { WarmUp } from '@/shell/WarmUp';

// A screen that is opened by a link or a reload still has the tabs beneath it.
export const unstable_settings = { anchor: TABS_ROUTE };

export default function PilotLayout() {
  useReminders();
  return (
    <>
      <PilotStack />
      <WarmUp>
        <NewFlightScreen />
      </WarmUp>
    </>
  );
}
