import { AccountGroup, GateScreen } from '@/features/account';
import { ExportFlightsRow } from '@/features/reports';
import { UnitsGroup } from '@/features/units';
import { useEntitlement } from '@/store/sessionStore';
import { Column } from '@/ui/Column';
import { RowGroup } from '@/ui/RowGroup';
import { SideBySide } from '@/ui/SideBySide';

import { PaywallHero } from './PaywallHero';
import { PurchaseCard } from './PurchaseCard';
import { SubscriptionGroup } from './SubscriptionGroup';

export function PaywallScreen() {
  const lapsed = useEntitlement() !== null;
  return (
    <GateScreen title="Subscribe" maxWidth={880}>
      <PaywallHero lapsed={lapsed} />
      <SideBySide>
        <PurchaseCard />
        <Column>
          {lapsed && (
            <RowGroup title="Your logbook">
              <ExportFlightsRow />
            </RowGroup>
          )}
          <SubscriptionGroup />
          <UnitsGroup lapsed />
          <AccountGroup />
        </Column>
      </SideBySide>
    </GateScreen>
  );
}
