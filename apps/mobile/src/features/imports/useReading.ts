import {
  failedWith,
  type ImportFile,
  type ImportRequest,
  type WaitListener,
} from '@rotorbook/client';
import type { ImportChoices, ImportPreview } from '@rotorbook/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { checkImportSize } from '@/services/importSize';
import { syncNow } from '@/store/logbookActions';

import { NEEDS_CONNECTION } from './importWords';

/** What a preview and a comparison both say of how their files were read. */
export type FilesRead = Omit<ImportPreview, 'balance' | 'restore'>;

/** An answer or an overruled assumption. It stands until the files change. */
type Revision = Partial<ImportChoices> & Omit<ImportRequest, 'files' | 'choices'>;

export type Reading<Result = FilesRead> = {
  /** The last result, which shows while the next is read. */
  result?: Result;
  /** The files with every answer so far. */
  request?: ImportRequest;
  files: readonly ImportFile[];
  busy: boolean;
  /** How many accounts are ahead in the server's queue, or null when it is not waiting. */
  ahead: number | null;
  failure?: string;
  worthRetrying: boolean;
  open: (request: ImportRequest) => void;
  revise: (revision: Revision, onRead?: (result: Result) => void) => void;
  retry: () => void;
  close: () => void;
};

function revised({ choices = {}, ...request }: ImportRequest, revision: Revision): ImportRequest {
  const { dateOrders = [], aircraft = [], columns = [], corrections = [], ...rest } = revision;
  return {
    ...request,
    ...rest,
    // Of two choices about one thing, the server takes the later.
    choices: {
      dateOrders: [...(choices.dateOrders ?? []), ...dateOrders],
      aircraft: [...(choices.aircraft ?? []), ...aircraft],
      columns: [...(choices.columns ?? []), ...columns],
      corrections: [...(choices.corrections ?? []), ...corrections],
    },
  };
}

/** The server keeps no file, so each answer sends the files again. */
export function useReading<Result extends FilesRead>(
  read: (request: ImportRequest, onWait: WaitListener) => Promise<Result>,
): Reading<Result> {
  const [shown, setShown] = useState<{ request: ImportRequest; result: Result }>();
  const [ahead, setAhead] = useState<number | null>(null);
  const call = useMutation({
    mutationFn: async (request: ImportRequest) => {
      checkImportSize(request.files);
      // Flights still queued on this device must be matched too.
      await syncNow();
      return read(request, setAhead);
    },
    // The cache would hold each earlier result, of up to 50,000 rows.
    gcTime: 0,
  });
  const send = (request: ImportRequest | undefined, onRead?: (result: Result) => void) => {
    if (!request?.files.length) return;
    const onSuccess = (result: Result) => {
      setShown({ request, result });
      onRead?.(result);
    };
    call.mutate(request, { onSuccess });
  };

  // A second switch may be flipped before the first has been answered.
  const latest = call.isPending ? call.variables : shown?.request;

  return {
    result: shown?.result,
    request: latest,
    files: call.variables?.files ?? [],
    busy: call.isPending,
    ahead: call.isPending ? ahead : null,
    failure: failedWith(call.error, 'offline') ? NEEDS_CONNECTION : call.error?.message,
    worthRetrying: failedWith(call.error, 'offline', 'timeout', 'server'),
    open: (request) => send(request),
    revise: (revision, onRead) => send(latest && revised(latest, revision), onRead),
    retry: () => send(call.variables),
    close: () => {
      call.reset();
      setShown(undefined);
    },
  };
}
