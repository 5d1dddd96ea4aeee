import { countOf, findByName } from '@rotorbook/domain';

import { Page } from '@/shell/Page';
import { useRosterFilters } from '@/store/useRosterFilters';
import { useMembers, useUnit } from '@/store/useUnits';
import { Card } from '@/ui/Card';
import { Loaded } from '@/ui/Loaded';
import { SearchBox } from '@/ui/SearchBox';

import { InviteButton } from './InviteButton';
import { MemberTable } from './MemberTable';
import { NoAviators } from './NoAviators';
import { NoMatches } from './NoMatches';

export function MembersView() {
  const { unitName } = useUnit();
  const query = useMembers('active');
  const { search, setSearch } = useRosterFilters();
  return (
    <Page title="Members" line={unitName} actions={<InviteButton />}>
      <Loaded query={query}>
        {(members) => {
          const aviators = members.filter(({ role }) => role === 'aviator');
          const found = findByName(aviators, search);
          const nobody = aviators.length > 0 ? <NoMatches /> : <NoAviators />;
          return (
            <>
              <Card
                title="Managers"
                note="A manager who also flies joins the roster by being invited as an aviator"
              >
                <MemberTable
                  label="Unit managers"
                  members={members.filter(({ role }) => role === 'manager')}
                />
              </Card>
              <Card
                title="Aviators"
                note={`${countOf(aviators.length, 'person', 'people')} sharing with this unit`}
                actions={<SearchBox label="Find an aviator" value={search} onChange={setSearch} />}
              >
                {found.length > 0 ? <MemberTable label="Unit aviators" members={found} /> : nobody}
              </Card>
            </>
          );
        }}
      </Loaded>
    </Page>
  );
}
