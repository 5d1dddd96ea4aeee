import type { Api } from '@rotorbook/client';
import { checkoutOutcomeOf } from '@rotorbook/domain';
import { getLocales } from 'expo-localization';

import type { BillingService } from './billing';
import { returnAddress, visitHostedPage } from './hostedPage';

const deviceLocale = () => getLocales()[0].languageTag;

/** Billing through our server, which talks to the operator's store. */
export function createServerBilling(api: Api): BillingService {
  return {
    getPlans: async () => (await api.billing.plans(deviceLocale())).plans,
    getLegalLinks: api.billing.legalLinks,
    restore: api.billing.restore,
    getEntitlement: api.account.read,

    async purchase(planId) {
      const returnUrl = returnAddress('paywall');
      const { url } = await api.billing.checkout({ planId, returnUrl, locale: deviceLocale() });
      const answer = await visitHostedPage(url, returnUrl);
      return answer && (checkoutOutcomeOf(answer.get('checkout')) ?? 'closed');
    },

    async manage() {
      const returnUrl = returnAddress('profile');
      const { url } = await api.billing.manage(returnUrl);
      await visitHostedPage(url, returnUrl);
    },
  };
}
