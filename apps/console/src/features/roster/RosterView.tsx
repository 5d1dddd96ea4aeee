import { countOf } from '@rotorbook/domain';

import { InviteButton, NoAviators } from '@/features/members';
import { JudgedPage } from '@/shell/JudgedPage';
import { useRoster, useUnit } from '@/store/useUnits';
import { Loaded } from '@/ui/Loaded';

import { RosterBoard } from './RosterBoard';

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
