import type { Api } from '@rotorbook/client';
import { lastManagerWarning } from '@rotorbook/domain';
import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/hooks/useServices';
import { confirm, type Question } from '@/store/confirmStore';
import { deleteAccount, signOut, signOutEverywhere } from '@/store/sessionActions';
import { useEntitlement } from '@/store/sessionStore';
import { useSyncState } from '@/store/syncStore';
import { showToast } from '@/store/toastStore';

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
  const { isPending, mutate } = useMutation({
    async mutationFn() {
      if (await confirm(await questionOf(api))) await act(api);
    },
    onError: (error) => showToast(error.message, { failed: true }),
  });
  return { busy: isPending, onPress: () => mutate() };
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
