import { AccountGroup } from '@/components/account/AccountGroup';
import { GateScreen } from '@/components/account/GateScreen';
import { Column } from '@/components/ui/Column';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SideBySide } from '@/components/ui/SideBySide';
import { UnitsGroup } from '@/components/units/UnitsGroup';
import { useExportFlights } from '@/hooks/useExportFlights';
import { useEntitlement } from '@/store/sessionStore';

import { PaywallHero } from './PaywallHero';
import { PurchaseCard } from './PurchaseCard';
import { SubscriptionGroup } from './SubscriptionGroup';

export function PaywallScreen() {
  const lapsed = useEntitlement() !== null;
  const { exportFlights, exporting } = useExportFlights();
  return (
    <GateScreen title="Subscribe" maxWidth={880}>
      <PaywallHero lapsed={lapsed} />
      <SideBySide>
        <PurchaseCard />
        <Column>
          {lapsed && (
            <RowGroup title="Your logbook">
              <ListRow
                icon="share-outline"
                title="Export flights"
                subtitle="Every flight, as a CSV file"
                busy={exporting}
                onPress={exportFlights}
              />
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
