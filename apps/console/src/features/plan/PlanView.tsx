import { formatDay } from '@rotorbook/domain';
import { calendarOutline } from 'ionicons/icons';

import { NoAviators } from '@/features/members';
import { DayDialog } from '@/shell/DayDialog';
import { Page } from '@/shell/Page';
import { useJudgedDay } from '@/store/useJudgedDay';
import { usePlan, useScope } from '@/store/useUnits';
import { DialogButton } from '@/ui/DialogButton';
import { Loaded } from '@/ui/Loaded';

import { FlyingNeeds } from './FlyingNeeds';

const DAY_WORDS = {
  title: 'Plan through',
  hint: 'See what must be flown for everyone to be current and on pace through this day.',
};

export function PlanView() {
  const { unitName } = useScope();
  const { on, day } = useJudgedDay();
  const query = usePlan();
  return (
    <Page
      title="Who must fly what"
      line={`${unitName} · to be current and on pace through ${formatDay(day)}`}
      actions={
        <DialogButton
          icon={calendarOutline}
          dialog={(close) => <DayDialog {...DAY_WORDS} onClose={close} />}
        >
          Through {on ? formatDay(on) : 'today'}
        </DialogButton>
      }
    >
      <Loaded query={query}>
        {(plan) => (plan.aviators.length > 0 ? <FlyingNeeds plan={plan} /> : <NoAviators />)}
      </Loaded>
    </Page>
  );
}
