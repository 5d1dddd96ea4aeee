import type { AccessReport, CheckoutRequest, LegalLinks, Plan } from '@rotorbook/domain';

import type { Transport } from '../transport';

export function billingCalls({ json }: Transport) {
  return {
    /** The list is empty when the server has no store. */
    plans: (locale: string) =>
      json<{ plans: Plan[] }>('GET', '/billing/plans', { query: { locale } }),
    legalLinks: () => json<LegalLinks>('GET', '/billing/legal-links'),
    /** The store's page comes back to `returnUrl` with a `checkout` parameter added. */
    checkout: (request: CheckoutRequest) =>
      json<{ url: string }>('POST', '/billing/checkout', { body: request }),
    manage: (returnUrl: string) =>
      json<{ url: string }>('POST', '/billing/manage', { body: { returnUrl } }),
    /** Has the server ask the store afresh. */
    restore: () => json<AccessReport>('POST', '/billing/restore'),
  };
}
