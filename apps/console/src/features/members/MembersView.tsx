import { countOf } from '@rotorbook/domain';
import { pricetagOutline } from 'ionicons/icons';

import { Page } from '@/shell/Page';
import { useRosterFilters } from '@/store/useRosterFilters';
import { onRoster, useMembers, useUnit } from '@/store/useUnits';
import { Card } from '@/ui/Card';
import { DialogButton } from '@/ui/DialogButton';
import { Layout } from '@/ui/Layout';
import { Loaded } from '@/ui/Loaded';
import { SearchBox } from '@/ui/SearchBox';

import { InviteButton } from './InviteButton';
import { LabelDialog } from './LabelDialog';
import { LabelFilters } from './LabelFilters';
import { MemberTable } from './MemberTable';
import { NoAviators } from './NoAviators';
import { NoMatches } from './NoMatches';

export function MembersView() {
  const { unitName } = useUnit();
  const query = useMembers('active');
  const { search, setSearch, labels, setLabels, find } = useRosterFilters();
  return (
    <Page title="Members" line={unitName} actions={<InviteButton />}>
      <Loaded query={query}>
        {(members) => {
          const aviators = onRoster(members);
          const found = find(aviators);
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
                actions={
                  aviators.length > 0 && (
                    <DialogButton
                      icon={pricetagOutline}
                      dialog={(close) => <LabelDialog aviators={aviators} onClose={close} />}
                    >
                      Label aviators
                    </DialogButton>
                  )
                }
              >
                <Layout as="controls">
                  <SearchBox label="Find by name or address" value={search} onChange={setSearch} />
                  <LabelFilters people={aviators} value={labels} onChange={setLabels} />
                </Layout>
                {found.length > 0 ? <MemberTable label="Unit aviators" members={found} /> : nobody}
              </Card>
            </>
          );
        }}
      </Loaded>
    </Page>
  );
}
