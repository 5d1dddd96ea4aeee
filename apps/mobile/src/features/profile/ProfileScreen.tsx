import { AccountGroup } from '@/features/account';
import { SubscriptionGroup } from '@/features/billing';
import { MailRemindersRow } from '@/features/mailReminders';
import { ReminderRow } from '@/features/readiness';
import { SyncGroup } from '@/features/sync';
import { UnitsGroup } from '@/features/units';
import { LegalLinks } from '@/shell/LegalLinks';
import { TabScreen } from '@/shell/TabScreen';
import { RowGroup } from '@/ui/RowGroup';
import { SideBySide } from '@/ui/SideBySide';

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
            <MailRemindersRow />
            <ThemeRow />
          </RowGroup>
        </>
        <>
          <UnitsGroup />
          <SyncGroup />
          <SubscriptionGroup />
          <AccountGroup />
          <LegalLinks />
        </>
      </SideBySide>
    </TabScreen>
  );
}
