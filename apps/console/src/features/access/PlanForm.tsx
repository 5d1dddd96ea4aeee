import { refusedAs } from '@rotorbook/client';
import {
  annualSavingPercent,
  CHECKOUT_MESSAGES,
  checkoutOutcomeOf,
  NO_SUBSCRIPTION_FOUND,
  type Plan,
  PLAN_LABELS,
  PLAN_UNITS,
  PURCHASES_UNAVAILABLE,
  renewalTerms,
} from '@rotorbook/domain';
import { useEffect } from 'react';

import { api, consoleUrl, queryClient } from '@/services/api';
import { useAddressText } from '@/store/useAddress';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import styles from './PlanForm.module.css';
import { useStoreCall } from './useStoreCall';
import { useTabState } from './useTabState';

type Props = {
  plans: readonly Plan[];
  /** Sign-in finds no purchase at a store that is down, so the store is asked now. */
  storeWasDown: boolean;
};

/** If the store knows of a subscription the gate opens, and `otherwise` is never seen. */
async function askTheStore(otherwise: string): Promise<string> {
  await api.billing.restore();
  await queryClient.invalidateQueries({ queryKey: ['account'] }, { throwOnError: true });
  return otherwise;
}

async function openCheckout(planId: string): Promise<void> {
  try {
    const request = { planId, locale: navigator.language, returnUrl: consoleUrl() };
    location.assign((await api.billing.checkout(request)).url);
  } catch (failure) {
    if (!refusedAs(failure, 'already_subscribed')) throw failure;
    await queryClient.invalidateQueries({ queryKey: ['account'] });
  }
}

export function PlanForm({ plans, storeWasDown }: Props) {
  const [period, setPeriod] = useTabState<Plan['period']>('plan', 'annual');
  const chosen = plans.find((plan) => plan.period === period) ?? plans[0];
  const saving = annualSavingPercent(plans);
  const outcome = checkoutOutcomeOf(useAddressText('checkout')[0]);

  const checkout = useStoreCall(openCheckout);
  const { mutate: restore, ...restoring } = useStoreCall(askTheStore);
  useEffect(() => {
    if (outcome === 'paid') restore(CHECKOUT_MESSAGES.paid);
    else if (storeWasDown) restore('');
  }, [outcome, storeWasDown, restore]);

  const failure = checkout.error ?? restoring.error;
  const news = restoring.data ?? (outcome && outcome !== 'paid' && CHECKOUT_MESSAGES[outcome]);
  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        if (chosen) checkout.mutate(chosen.id);
      }}
    >
      {chosen ? (
        <>
          <div role="radiogroup" aria-label="Plan" className={styles.plans}>
            {plans.map((plan) => (
              <label key={plan.id} className={styles.plan}>
                <input
                  type="radio"
                  name="plan"
                  checked={plan === chosen}
                  onChange={() => setPeriod(plan.period)}
                />
                <span>
                  {PLAN_LABELS[plan.period]}{' '}
                  {plan.period === 'annual' && saving && <small>Save {saving}%</small>}
                </span>
                <span className="caption">
                  <strong>{plan.localizedPrice}</strong> a {PLAN_UNITS[plan.period]}
                </span>
              </label>
            ))}
          </div>
          <p className="caption">{renewalTerms(chosen)}</p>
          <Button type="submit" variant="primary" busy={checkout.isPending}>
            Subscribe
          </Button>
        </>
      ) : (
        <Notice>{PURCHASES_UNAVAILABLE}</Notice>
      )}
      <Button busy={restoring.isPending} onClick={() => restore(NO_SUBSCRIPTION_FOUND)}>
        Restore
      </Button>
      {failure ? (
        <Notice variant="failure">{failure.message}</Notice>
      ) : (
        news && <Notice>{news}</Notice>
      )}
    </form>
  );
}
