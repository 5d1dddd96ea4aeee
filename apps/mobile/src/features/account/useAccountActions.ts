import type { Api } from '@rotorbook/client';
import { lastManagerWarning } from '@rotorbook/domain';

import { confirm, type Question } from '@/store/confirmStore';
import { deleteAccount, signOut, signOutEverywhere } from '@/store/sessionActions';
import { useEntitlement } from '@/store/sessionStore';
import { useSyncState } from '@/store/syncStore';
import { useApi } from '@/store/useServices';
import { useAction } from '@/ui/useAction';

import {
  deleteAccountQuestion,
  signOutEverywhereQuestion,
  signOutQuestion,
} from './accountQuestions';

function useAfterAsking(
  questionOf: (api: Api) => Question | Promise<Question>,
  act: (api: Api) => Promise<void>,
) {
  const api = useApi();
  return useAction(async () => {
    if (await confirm(await questionOf(api))) await act(api);
  });
}

/** The ways to leave, each as the props of its row. */
export function useAccountActions() {
  const entitlement = useEntitlement();
  const unsent = useSyncState(({ pending, refused }) => pending + refused.length);
  return {
    signOut: useAfterAsking(() => signOutQuestion(unsent), signOut),
    signOutEverywhere: useAfterAsking(() => signOutEverywhereQuestion(unsent), signOutEverywhere),
    deleteAccount: useAfterAsking(async (api) => {
      const { memberships } = await api.units.list();
      return deleteAccountQuestion(entitlement, lastManagerWarning(memberships));
    }, deleteAccount),
  };
}
