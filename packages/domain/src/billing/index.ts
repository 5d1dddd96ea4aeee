export {
  CHECKOUT_MESSAGES,
  describeEntitlement,
  NO_SUBSCRIPTION_FOUND,
  pastDueWarning,
  PLAN_LABELS,
  PLAN_UNITS,
  PURCHASES_UNAVAILABLE,
  renewalTerms,
} from './billing.format';
export { annualSavingPercent, checkoutOutcomeOf, type CheckoutOutcome } from './billing.service';
export {
  checkoutRequestSchema,
  hostedPageSchema,
  legalLinksSchema,
  manageRequestSchema,
  planListSchema,
  planSchema,
  plansQuerySchema,
  type CheckoutRequest,
  type LegalLinks,
  type Plan,
} from './billing.validation';
