import type { Plan } from '@rotorbook/domain';

const US = { currency: 'USD', minorUnits: 100, monthly: 699, annual: 5999 };

const PRICES_BY_REGION: Record<string, typeof US> = {
  DE: { currency: 'EUR', minorUnits: 100, monthly: 749, annual: 6499 },
  KR: { currency: 'KRW', minorUnits: 1, monthly: 9900, annual: 85000 },
};

/** Made-up prices, in dollars outside Germany and Korea. */
export function localPlans(locale: string): Plan[] {
  const regional = PRICES_BY_REGION[locale.slice(-2)];
  const { currency, minorUnits, ...amounts } = regional ?? US;
  const money = new Intl.NumberFormat(regional ? locale : 'en-US', { style: 'currency', currency });
  return (['monthly', 'annual'] as const).map((period) => ({
    id: `local-plan-${period}`,
    period,
    amount: amounts[period],
    localizedPrice: money.format(amounts[period] / minorUnits),
  }));
}

/** An entitlement whose period starts now. */
export function paidUp(kind: Plan['period']) {
  const end = new Date();
  end.setUTCMonth(end.getUTCMonth() + (kind === 'annual' ? 12 : 1));
  return { kind, status: 'active', willRenew: true, currentPeriodEnd: end.toISOString() } as const;
}
