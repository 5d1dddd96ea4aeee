import { AccountGroup } from '@/components/account/AccountGroup';
import { GateScreen } from '@/components/account/GateScreen';
import { ExportFlightsRow } from '@/components/reports/ExportFlightsRow';
import { Column } from '@/components/ui/Column';
import { RowGroup } from '@/components/ui/RowGroup';
import { SideBySide } from '@/components/ui/SideBySide';
import { UnitsGroup } from '@/components/units/UnitsGroup';
import { useEntitlement } from '@/store/sessionStore';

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
