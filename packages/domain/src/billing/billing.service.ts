import { percentOf } from '../hours/hours.service';
import type { Plan } from './billing.validation';

const CHECKOUT_OUTCOMES = ['paid', 'declined', 'closed'] as const;

/** What the store's page says happened. It picks a message and never grants access. */
export type CheckoutOutcome = (typeof CHECKOUT_OUTCOMES)[number];

/** Reads the `checkout` parameter that the store adds to the return address. */
export function checkoutOutcomeOf(parameter: unknown): CheckoutOutcome | null {
  return CHECKOUT_OUTCOMES.find((outcome) => outcome === parameter) ?? null;
}

/** How much less the annual plan costs than twelve months, in whole percent; null if nothing. */
export function annualSavingPercent(plans: readonly Plan[]): number | null {
  const monthly = plans.find((plan) => plan.period === 'monthly');
  const annual = plans.find((plan) => plan.period === 'annual');
  if (!monthly || !annual) return null;
  const saving = percentOf(monthly.amount * 12 - annual.amount, monthly.amount * 12);
  return saving > 0 ? saving : null;
}
