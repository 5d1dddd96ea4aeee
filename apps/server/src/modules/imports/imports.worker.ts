import { randomUUID } from 'node:crypto';

import {
  IMPORT_LIMITS,
  IMPORT_TOO_LONG,
  openSource,
  previewImport,
  type OpenedSource,
} from '@rotorbook/domain';

import { Refusal } from '../../refusal';
import { headingsDigest } from './headings';
import type { ParseJob } from './imports.types';
import { readUpload } from './readers/upload.reader';

function refusePast(rows: number): void {
  if (rows > IMPORT_LIMITS.rows) throw new Refusal(413, 'too_large', IMPORT_TOO_LONG);
}

/** Gives the preview as the bytes of its JSON, which the main thread can pass on without a pause. */
export default async function parseFiles({
  files,
  matches,
  flightsJson,
  ...context
}: ParseJob): Promise<Uint8Array> {
  const matchFor = (headings: string[]) => matches.get(headingsDigest(headings));
  const opened: OpenedSource[] = [];
  for (const file of files) {
    for (const source of await readUpload(file)) opened.push(openSource(source, matchFor));
    refusePast(opened.reduce((rows, source) => rows + source.entries.length, 0));
  }

  const [first] = opened;
  if (first?.problem && opened.every((source) => source.problem && !source.columns)) {
    throw new Refusal(
      422,
      'unreadable_file',
      files.length > 1 ? `${first.name}: ${first.problem}` : first.problem,
    );
  }
  const preview = previewImport(opened, {
    ...context,
    flights: JSON.parse(flightsJson),
    newId: randomUUID,
  });
  refusePast(preview.rows.length);
  return new TextEncoder().encode(JSON.stringify(preview));
}
