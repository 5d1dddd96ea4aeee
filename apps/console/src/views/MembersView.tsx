import { countOf, findByName } from '@rotorbook/domain';

import { InviteButton } from '../components/members/InviteButton';
import { MemberTable } from '../components/members/MemberTable';
import { NoAviators } from '../components/roster/NoAviators';
import { NoMatches } from '../components/roster/NoMatches';
import { Page } from '../components/shell/Page';
import { Card } from '../components/ui/Card';
import { Loaded } from '../components/ui/Loaded';
import { SearchBox } from '../components/ui/SearchBox';
import { useRosterFilters } from '../hooks/useRosterFilters';
import { useMembers, useUnit } from '../hooks/useUnits';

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
