import { countOf, type ImportBatch, type ImportFlight } from '@rotorbook/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';

import { newId } from '@/services/ids';
import { confirm } from '@/store/confirmStore';
import { syncNow } from '@/store/logbookActions';
import { showToast, toastFailure } from '@/store/toastStore';
import { useApi } from '@/store/useServices';

// The server has the change already. If fetching it fails, the Logbook's banner says so.
const fetchChanges = () => void syncNow().catch(() => undefined);

/** Saves flights. Trying the same ones again reuses the batch, which the server applies once. */
export function useSaveImport() {
  const api = useApi();
  const tried = useRef<{ flights: ImportFlight[]; batchId: string }>(null);

  return async (flights: ImportFlight[], filename: string) => {
    const batchId = tried.current?.flights === flights ? tried.current.batchId : newId();
    tried.current = { flights, batchId };
    const result = await api.imports.confirm({ batchId, filename, flights });
    fetchChanges();
    return result;
  };
}

export function usePastImports() {
  const api = useApi();
  const list = useQuery({ queryKey: ['imports'], queryFn: () => api.imports.list() });
  const undoing = useMutation({
    mutationFn: (id: string) => api.imports.undo(id),
    onError: toastFailure,
    onSuccess: async ({ removed }) => {
      fetchChanges();
      await list.refetch();
      showToast(`${countOf(removed, 'flight')} removed`);
    },
  });

  const undo = async ({ id, filename, remaining }: ImportBatch) => {
    const agreed = await confirm({
      title: 'Undo this import?',
      message: `This removes ${countOf(remaining, 'flight')} that came from ${filename}, with any changes you made since. Aircraft and tags stay.`,
      confirmLabel: `Remove ${countOf(remaining, 'flight')}`,
      destructive: true,
    });
    if (agreed) undoing.mutate(id);
  };
  return { list, undo, undoingId: undoing.isPending ? undoing.variables : undefined };
}
