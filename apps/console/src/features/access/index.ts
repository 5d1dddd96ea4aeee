export { AccountView } from './AccountView';
export { Gate } from './Gate';
export { PastDueNotice } from './ManageSubscription';
