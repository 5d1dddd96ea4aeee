import { useMutation, useQueryClient } from '@tanstack/react-query';

import { showToast } from '@/store/toastStore';
import { useScreenQuery } from '@/store/useScreenQuery';
import { useApi } from '@/store/useServices';

const CHOICE = ['mailReminders'];

/** The choice is kept by the server, since a link in a mail can change it too. */
export function useMailReminders() {
  const api = useApi();
  const queries = useQueryClient();
  const query = useScreenQuery(CHOICE, api.mailReminders.read);
  const change = useMutation({
    // Quick taps reach the server in their order.
    scope: { id: 'mailReminders' },
    mutationFn: ({ enabled }: { enabled: boolean; done?: string }) =>
      api.mailReminders.choose(enabled),
    async onSuccess(choice, { done }) {
      // A read that began earlier would put the old choice back.
      await queries.cancelQueries({ queryKey: CHOICE });
      queries.setQueryData(CHOICE, choice);
      if (done) showToast(done);
    },
    onError: (error) => showToast(`Not saved. ${error.message}`, { failed: true }),
  });

  return {
    query,
    choose: (enabled: boolean, done?: string) => change.mutate({ enabled, done }),
    /** The choice that is on its way to the server, if any. */
    saving: change.isPending ? change.variables.enabled : undefined,
  };
}
