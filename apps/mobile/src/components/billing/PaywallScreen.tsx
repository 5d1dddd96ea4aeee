import { AccountGroup } from '@/components/account/AccountGroup';
import { GateScreen } from '@/components/account/GateScreen';
import { useEntitlement } from '@/store/sessionStore';

import { PaywallHero } from './PaywallHero';
import { PurchaseCard } from './PurchaseCard';

export function PaywallScreen() {
  const lapsed = useEntitlement() !== null;
  return (
    <GateScreen title="Subscribe" maxWidth={480}>
      <PaywallHero lapsed={lapsed} />
      <PurchaseCard />
      <AccountGroup />
    </GateScreen>
  );
}
