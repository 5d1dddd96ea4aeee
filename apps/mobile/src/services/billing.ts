import type { AccessReport, CheckoutOutcome, LegalLinks, Plan } from '@rotorbook/domain';

/** Everything that the app asks about subscriptions. Each call rejects with a CallFailure. */
export type BillingService = {
  /** Empty when purchases are unavailable. */
  getPlans(): Promise<Plan[]>;
  getLegalLinks(): Promise<LegalLinks>;
  /** Null where checkout replaces the page: its outcome then arrives in the return address. */
  purchase(planId: string): Promise<CheckoutOutcome | null>;
  /** Opens the store's page for changing or cancelling the plan. */
  manage(): Promise<void>;
  /** Asks the store afresh. */
  restore(): Promise<AccessReport>;
  getEntitlement(): Promise<AccessReport>;
};
