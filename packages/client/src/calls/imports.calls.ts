import type {
  Comparison,
  Day,
  DifferencesReport,
  ImportBatch,
  ImportChoices,
  ImportConfirmation,
  ImportPreview,
  ImportResult,
} from '@rotorbook/domain';

import { CALL_DEADLINE_MS, type Transport } from '../transport';
import { heavyCall, inQueue, type WaitListener } from './heavyCall';

/** A browser's File, or on a phone the part of one that Expo's fetch reads. */
export type ImportFile = Pick<File, 'name' | 'size' | 'bytes'>;

export type ImportRequest = {
  files: readonly ImportFile[];
  crewMembers?: readonly string[];
  choices?: Partial<ImportChoices>;
  /** These widen a comparison beyond the files' own dates. */
  from?: Day;
  to?: Day;
};

// Long enough to send 20 MB on a weak signal and have it read.
const deadlineMs = 180_000;
const MS_PER_FLIGHT = 10;

function formOf({ files, crewMembers = [], choices, from, to }: ImportRequest): FormData {
  const form = new FormData();
  for (const name of crewMembers) form.append('crewMember', name);
  if (choices) form.append('choices', JSON.stringify(choices));
  if (from) form.append('from', from);
  if (to) form.append('to', to);
  for (const file of files) form.append('file', file as File);
  return form;
}

export function importsCalls(transport: Transport) {
  return {
    parse: (request: ImportRequest, onWait?: WaitListener) =>
      heavyCall<ImportPreview>(transport, 'POST', '/imports/parse', {
        body: formOf(request),
        deadlineMs,
        onWait,
      }),

    compare: (request: ImportRequest, onWait?: WaitListener) =>
      heavyCall<Comparison>(transport, 'POST', '/imports/compare', {
        body: formOf(request),
        deadlineMs,
        onWait,
      }),

    differencesPdf: (body: DifferencesReport) =>
      inQueue(transport, (options) => transport.bytes('/imports/compare/report', options), {
        body,
      }),

    confirm: (body: ImportConfirmation, onWait?: WaitListener) =>
      heavyCall<ImportResult>(transport, 'POST', '/imports/confirm', {
        body,
        deadlineMs: CALL_DEADLINE_MS + body.flights.length * MS_PER_FLIGHT,
        onWait,
      }),

    list: () => transport.json<{ batches: ImportBatch[] }>('GET', '/imports'),

    undo: (batchId: string) =>
      heavyCall<{ removed: number }>(transport, 'POST', `/imports/${batchId}/undo`, { deadlineMs }),
  };
}
