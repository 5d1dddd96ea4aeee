import { failedWith, type ImportFile, type ImportRequest } from '@rotorbook/client';
import type { ImportChoices, ImportPreview } from '@rotorbook/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { checkImportSize } from '@/services/importSize';
import { syncNow } from '@/store/logbookActions';
import { useApi } from '@/store/useServices';

import { NEEDS_CONNECTION } from './importWords';

/** An answer or an overruled assumption. It stands until the files change. */
type Revision = Partial<ImportChoices> & { crewMembers?: string[] };

export type Reading = ReturnType<typeof useImportPreview>;

function revised(
  { files, crewMembers, choices = {} }: ImportRequest,
  revision: Revision,
): ImportRequest {
  return {
    files,
    crewMembers: revision.crewMembers ?? crewMembers,
    // Of two choices about one thing, the server takes the later.
    choices: {
      dateOrders: [...(choices.dateOrders ?? []), ...(revision.dateOrders ?? [])],
      aircraft: [...(choices.aircraft ?? []), ...(revision.aircraft ?? [])],
      columns: [...(choices.columns ?? []), ...(revision.columns ?? [])],
    },
  };
}

/** The server keeps no file, so each answer sends the files again. The last preview shows meanwhile. */
export function useImportPreview() {
  const api = useApi();
  const [shown, setShown] = useState<{ request: ImportRequest; preview: ImportPreview }>();
  const parsing = useMutation({
    mutationFn: async (request: ImportRequest) => {
      checkImportSize(request.files);
      // Flights still queued on this device must count as duplicates.
      await syncNow();
      return api.imports.parse(request);
    },
  });
  const parse = (request: ImportRequest | undefined) => {
    if (request)
      parsing.mutate(request, { onSuccess: (preview) => setShown({ request, preview }) });
  };

  // A second switch may be flipped before the first has been answered.
  const latest = parsing.isPending ? parsing.variables : shown?.request;

  return {
    preview: shown?.preview,
    files: parsing.variables?.files ?? [],
    busy: parsing.isPending,
    failure: failedWith(parsing.error, 'offline') ? NEEDS_CONNECTION : parsing.error?.message,
    worthRetrying: failedWith(parsing.error, 'offline', 'timeout', 'server'),
    open: (files: ImportFile[]) => parse(files.length > 0 ? { files } : undefined),
    revise: (revision: Revision) => parse(latest && revised(latest, revision)),
    retry: () => parse(parsing.variables),
    close: () => {
      parsing.reset();
      setShown(undefined);
    },
  };
}
