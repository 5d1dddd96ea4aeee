import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';

import { LegalLinkRow } from './LegalLinkRow';
import { PlanChoice } from './PlanChoice';
import { usePurchase } from './usePurchase';

export function PurchaseCard() {
  const { message, buying, restoring, buy, restore } = usePurchase();
  return (
    <Card title="Choose a plan">
      <PlanChoice buying={buying} onBuy={buy} />
      {message ? <Notice tone="amber" message={message} /> : null}
      <Button label="Restore" variant="tinted" busy={restoring} onPress={restore} />
      <LegalLinkRow />
    </Card>
  );
}
