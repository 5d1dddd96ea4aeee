import { AccountGroup } from '@/components/account/AccountGroup';
import { SubscriptionGroup } from '@/components/billing/SubscriptionGroup';
import { ReminderRow } from '@/components/readiness/ReminderRow';
import { TabScreen } from '@/components/shell/TabScreen';
import { SyncGroup } from '@/components/sync/SyncGroup';
import { RowGroup } from '@/components/ui/RowGroup';
import { SideBySide } from '@/components/ui/SideBySide';
import { UnitsGroup } from '@/components/units/UnitsGroup';

import { IdentityCard } from './IdentityCard';
import { LogbookGroup } from './LogbookGroup';
import { ThemeRow } from './ThemeRow';

export function ProfileScreen() {
  return (
    <TabScreen title="Profile" subtitle="Records, settings and account">
      <SideBySide>
        <>
          <IdentityCard />
          <LogbookGroup />
          <RowGroup title="Settings">
            <ReminderRow />
            <ThemeRow />
          </RowGroup>
        </>
        <>
          <UnitsGroup />
          <SyncGroup />
          <SubscriptionGroup />
          <AccountGroup />
        </>
      </SideBySide>
    </TabScreen>
  );
}
