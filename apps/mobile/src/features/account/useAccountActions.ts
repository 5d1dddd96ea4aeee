import { type Api, failedWith, refusedAs } from '@rotorbook/client';
import { lastManagerWarning } from '@rotorbook/domain';

import { manageSubscription } from '@/store/accessActions';
import { confirm, type Question } from '@/store/confirmStore';
import { useDrafts } from '@/store/draftStore';
import { syncNow } from '@/store/logbookActions';
import { deleteAccount, signOut, signOutEverywhere } from '@/store/sessionActions';
import { currentToken, useEntitlement } from '@/store/sessionStore';
import { useSyncState } from '@/store/syncStore';
import { useApi, useBilling } from '@/store/useServices';
import { useAction } from '@/ui/useAction';

import {
  CANCEL_FIRST_QUESTION,
  deleteAccountQuestion,
  type LeftBehind,
  signOutEverywhereQuestion,
  signOutQuestion,
} from './accountQuestions';

/** Syncs first, so that the question tells of what really stays behind. */
function useSignOut(
  questionOf: (left: LeftBehind) => Question,
  leave: (api: Api) => Promise<void>,
) {
  const api = useApi();
  return useAction(async () => {
    const token = currentToken();
    const offline = await syncNow().then(
      () => false,
      (failure) => failedWith(failure, 'offline', 'timeout', 'server'),
    );
    if (token !== currentToken()) return;
    const { pending, refused } = useSyncState.getState();
    const unsent = pending + refused.length;
    const drafts = useDrafts.getState().waiting.length;
    if (await confirm(questionOf({ offline, unsent, drafts }))) await leave(api);
  });
}

function useDeleteAccount() {
  const api = useApi();
  const billing = useBilling();
  const entitlement = useEntitlement();

  const leadToStore = async (failure: unknown) => {
    if (!refusedAs(failure, 'still_renewing')) throw failure;
    if (await confirm(CANCEL_FIRST_QUESTION)) await manageSubscription(billing);
  };
  return useAction(async () => {
    const { memberships } = await api.units.list();
    const question = deleteAccountQuestion(entitlement, lastManagerWarning(memberships));
    if (await confirm(question)) await deleteAccount(api).catch(leadToStore);
  });
}

/** The ways to leave, each as the props of its row. */
export function useAccountActions() {
  return {
    signOut: useSignOut(signOutQuestion, signOut),
    signOutEverywhere: useSignOut(signOutEverywhereQuestion, signOutEverywhere),
    deleteAccount: useDeleteAccount(),
  };
}
