export { PastDueNotice } from './PastDueNotice';
export { PaywallScreen } from './PaywallScreen';
export { ReconnectScreen } from './ReconnectScreen';
export { SubscriptionGroup } from './SubscriptionGroup';
