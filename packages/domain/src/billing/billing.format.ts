import { pastDueDeadline } from '../access/access.service';
import type { Entitlement } from '../access/access.validation';
import { formatDay } from '../day/day.format';
import { localDay } from '../day/day.service';
import type { CheckoutOutcome } from './billing.service';
import type { Plan } from './billing.validation';

export const PLAN_LABELS: Record<Entitlement['kind'], string> = {
  monthly: 'Monthly',
  annual: 'Annual',
  lifetime: 'Lifetime',
};

export const PLAN_UNITS: Record<Plan['period'], string> = { monthly: 'month', annual: 'year' };

export const NO_SUBSCRIPTION_FOUND = 'No active subscription found for this account';
export const PURCHASES_UNAVAILABLE = 'Purchases are unavailable on this server';

/** What to tell someone who is back from checkout and still has no access. */
export const CHECKOUT_MESSAGES: Record<CheckoutOutcome, string> = {
  paid: 'The store has not confirmed your payment yet. Choose Restore in a moment.',
  declined: 'Your payment was declined. Try again with another payment method.',
  closed: 'Checkout was closed before payment. Subscribe whenever you are ready.',
};

export function renewalTerms(plan: Plan): string {
  return `Renews at ${plan.localizedPrice} every ${PLAN_UNITS[plan.period]} until you cancel. Cancel at any time and keep access to the end of the paid period.`;
}

/** `Active · renews 4 Mar 2027`, on the reader's own calendar. */
export function describeEntitlement(entitlement: Entitlement, dayAt = localDay): string {
  const dayText = (instant: Date | string) => formatDay(dayAt(new Date(instant)));
  const { kind, status, currentPeriodEnd: end, willRenew } = entitlement;
  if (kind === 'lifetime') return 'Permanent access, with nothing to renew';
  const deadline = pastDueDeadline(entitlement);
  if (deadline) return `Past due · access through ${dayText(deadline)}`;
  if (status !== 'active') return status === 'canceled' ? 'Canceled' : 'Expired';
  return end ? `Active · ${willRenew ? 'renews' : 'ends'} ${dayText(end)}` : 'Active';
}

/** The warning for a past-due subscription, and null for any other. */
export function pastDueWarning(entitlement: Entitlement | null, dayAt = localDay): string | null {
  const deadline = pastDueDeadline(entitlement);
  return deadline && `Your last payment failed. Access ends ${formatDay(dayAt(deadline))}.`;
}
