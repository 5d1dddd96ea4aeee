import { AccountGroup } from '@/features/account';
import { ExportFlightsRow } from '@/features/reports';
import { UnitsGroup } from '@/features/units';
import { GateScreen } from '@/shell/GateScreen';
import { LegalLinks } from '@/shell/LegalLinks';
import { useEntitlement } from '@/store/sessionStore';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Column';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/RowGroup';
import { SideBySide } from '@/ui/SideBySide';

import { PaywallHero } from './PaywallHero';
import { PlanChoice } from './PlanChoice';
import { SubscriptionGroup } from './SubscriptionGroup';
import { usePurchase } from './usePurchase';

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

function PurchaseCard() {
  const { plans, message, buying, restoring, buy, restore } = usePurchase();
  return (
    <Card title="Choose a plan">
      <PlanChoice query={plans} buying={buying} onBuy={buy} />
      {message ? <Notice tone="amber" message={message} /> : null}
      <Button label="Restore" variant="tinted" busy={restoring} onPress={restore} />
      <LegalLinks />
    </Card>
  );
}
