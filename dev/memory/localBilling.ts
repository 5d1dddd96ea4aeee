import type { AccessReport, Entitlement } from '@rotorbook/domain';

import type { BillingService } from '../../apps/mobile/src/services/billing';
import { localPlans, paidUp } from '../store/plans';

/** The signed-in account, wherever the caller keeps it. */
type LocalAccount = {
  read(): Promise<AccessReport>;
  entitle(entitlement: Entitlement): unknown;
  /** Whether Restore finds an annual plan. */
  isRestorable(): boolean;
};

/** Billing with no server and no store: every purchase succeeds at once. */
export function createLocalBilling(account: LocalAccount): BillingService {
  const plans = localPlans('en-US');
  return {
    getPlans: async () => plans,
    getLegalLinks: async () => ({ termsUrl: null, privacyUrl: null }),
    getEntitlement: () => account.read(),

    async purchase(planId) {
      const plan = plans.find(({ id }) => id === planId);
      if (!plan) return 'declined';
      await account.entitle(paidUp(plan.period));
      return 'paid';
    },

    /** Stands for a visit to the store's page, by turning renewal off or on again. */
    async manage() {
      const { entitlement } = await account.read();
      if (entitlement) await account.entitle({ ...entitlement, willRenew: !entitlement.willRenew });
    },

    async restore() {
      if (account.isRestorable()) await account.entitle(paidUp('annual'));
      return account.read();
    },
  };
}
