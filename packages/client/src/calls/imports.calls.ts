import type {
  ImportBatch,
  ImportChoices,
  ImportConfirmation,
  ImportPreview,
  ImportResult,
} from '@rotorbook/domain';

import { CALL_DEADLINE_MS, type Transport } from '../transport';

/** A browser's File, or on a phone the part of one that Expo's fetch reads. */
export type ImportFile = Pick<File, 'name' | 'size' | 'bytes'>;

export type ImportRequest = {
  files: readonly ImportFile[];
  crewMembers?: readonly string[];
  choices?: Partial<ImportChoices>;
};

// Long enough to send 20 MB on a weak signal and have it read.
const deadlineMs = 180_000;
const MS_PER_FLIGHT = 10;

export function importsCalls(transport: Transport) {
  return {
    parse({ files, crewMembers = [], choices }: ImportRequest) {
      const body = new FormData();
      for (const name of crewMembers) body.append('crewMember', name);
      if (choices) body.append('choices', JSON.stringify(choices));
      for (const file of files) body.append('file', file as File);
      return transport.json<ImportPreview>('POST', '/imports/parse', { body, deadlineMs });
    },

    confirm: (body: ImportConfirmation) =>
      transport.json<ImportResult>('POST', '/imports/confirm', {
        body,
        deadlineMs: CALL_DEADLINE_MS + body.flights.length * MS_PER_FLIGHT,
      }),

    list: () => transport.json<{ batches: ImportBatch[] }>('GET', '/imports'),

    undo: (batchId: string) =>
      transport.json<{ removed: number }>('POST', `/imports/${batchId}/undo`, { deadlineMs }),
  };
}
