import { countOf, type ImportBatch, type ImportPreview } from '@rotorbook/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';

import { newId } from '@/services/ids';
import { confirm } from '@/store/confirmStore';
import { syncNow } from '@/store/logbookActions';
import { showToast, toastFailure } from '@/store/toastStore';
import { useApi } from '@/store/useServices';

import type { Chosen } from './preview/useRowChoices';

// The server has the change already. If fetching it fails, the Logbook's banner says so.
const fetchChanges = () => void syncNow().catch(() => undefined);

/**
 * Saves what is chosen of a preview. A try that failed may still have arrived, so the same choice
 * goes again as the same batch, which the server applies once, and a changed one replaces it.
 */
export function useSaveImport(preview: ImportPreview) {
  const api = useApi();
  const tries = useRef<{ preview: ImportPreview; chosen: Chosen; batchId: string }[]>([]);

  return async (chosen: Chosen, filename: string) => {
    // A later preview has marked whatever did arrive as duplicates, and that must stay saved.
    const earlier = tries.current.filter((each) => each.preview === preview);
    const repeated = earlier.at(-1)?.chosen === chosen ? earlier.pop() : undefined;
    const batchId = repeated?.batchId ?? newId();
    tries.current = [...earlier, { preview, chosen, batchId }];

    const replaces = earlier.map((each) => each.batchId);
    const result = await api.imports.confirm({ ...chosen, batchId, filename, replaces });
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
      showToast(removed > 0 ? `${countOf(removed, 'flight')} removed` : 'Import undone');
    },
  });

  const undo = async ({ id, filename, remaining }: ImportBatch) => {
    const flights = countOf(remaining, 'flight');
    const agreed = await confirm({
      title: 'Undo this import?',
      message: `This removes ${remaining > 0 ? `${flights} and all else` : 'all'} that came from ${filename}, with any changes you made since. Aircraft and tags that you have used elsewhere stay.`,
      confirmLabel: remaining > 0 ? `Remove ${flights}` : 'Undo import',
      destructive: true,
    });
    if (agreed) undoing.mutate(id);
  };
  return { list, undo, undoingId: undoing.isPending ? undoing.variables : undefined };
}
