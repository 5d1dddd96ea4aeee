import { countOf } from '@rotorbook/domain';

import { InviteButton } from '../components/members/InviteButton';
import { NoAviators } from '../components/roster/NoAviators';
import { RosterBoard } from '../components/roster/RosterBoard';
import { JudgedPage } from '../components/shell/JudgedPage';
import { Loaded } from '../components/ui/Loaded';
import { useRoster, useUnit } from '../hooks/useUnits';

export function RosterView() {
  const { unitName } = useUnit();
  const query = useRoster();
  return (
    <JudgedPage
      title={unitName}
      subject={query.data && countOf(query.data.aviators.length, 'aviator')}
      actions={<InviteButton />}
    >
      <Loaded query={query}>
        {(roster) =>
          roster.aviators.length > 0 ? <RosterBoard roster={roster} /> : <NoAviators />
        }
      </Loaded>
    </JudgedPage>
  );
}
