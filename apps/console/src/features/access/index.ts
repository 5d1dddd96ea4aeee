export { AccountView } from './AccountView';
export { useKeptDraft } from './drafts';
export { Gate } from './Gate';
export { PastDueNotice } from './ManageSubscription';
