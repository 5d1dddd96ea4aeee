import { expect, test } from 'vitest';

import { describeEntitlement, pastDueWarning } from './billing.format';
import { annualSavingPercent } from './billing.service';

const plans = (monthly, annual) => [
  { period: 'monthly', amount: monthly },
  { period: 'annual', amount: annual },
];

test('the annual saving is never overstated', () => {
  expect(annualSavingPercent(plans(699, 5999))).toBe(28);
  expect(annualSavingPercent(plans(500, 6000))).toBeNull();
  expect(annualSavingPercent(plans(500, 7000))).toBeNull();
  expect(annualSavingPercent(plans(500, 5000).slice(1))).toBeNull();
});

test('a subscription says when it renews or ends', () => {
  const plan = {
    kind: 'monthly',
    status: 'active',
    currentPeriodEnd: new Date(2026, 2, 4, 12).toISOString(),
    willRenew: true,
  };
  expect(describeEntitlement(plan)).toBe('Active · renews 4 Mar 2026');
  expect(describeEntitlement({ ...plan, willRenew: false })).toBe('Active · ends 4 Mar 2026');
  expect(describeEntitlement(plan, () => '2026-03-05')).toBe('Active · renews 5 Mar 2026');
  expect(pastDueWarning(plan)).toBeNull();
  expect(pastDueWarning({ ...plan, status: 'past_due' })).toBe(
    'Your last payment failed. Access ends 11 Mar 2026.',
  );
});
