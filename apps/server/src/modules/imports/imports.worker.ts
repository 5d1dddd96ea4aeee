import { randomUUID } from 'node:crypto';

import {
  IMPORT_LIMITS,
  IMPORT_TOO_LONG,
  openSource,
  previewImport,
  type ImportPreview,
  type OpenedSource,
} from '@rotorbook/domain';

import { Refusal } from '../../refusal';
import { unpackFlown } from './flown';
import { headingsDigest } from './headings';
import type { ParseJob } from './imports.types';
import { readUpload } from './readers/upload.reader';

const ROWS_PER_PART = 200;

function refusePast(rows: number): void {
  if (rows > IMPORT_LIMITS.rows) throw new Refusal(413, 'too_large', IMPORT_TOO_LONG);
}

async function previewOf({
  files,
  matches,
  packedFlights,
  ...context
}: ParseJob): Promise<ImportPreview> {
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
    flights: unpackFlown(packedFlights),
    newId: randomUUID,
  });
  refusePast(preview.rows.length);
  return preview;
}

/** The preview's JSON in parts, so that neither thread ever holds it as one long string. */
export default async function parseFiles(job: ParseJob): Promise<Uint8Array[]> {
  const { rows, ...rest } = await previewOf(job);
  const encoder = new TextEncoder();
  const parts = [encoder.encode(`${JSON.stringify(rest).slice(0, -1)},"rows":[`)];
  for (let start = 0; start < rows.length; start += ROWS_PER_PART) {
    const listed = JSON.stringify(rows.slice(start, start + ROWS_PER_PART)).slice(1, -1);
    parts.push(encoder.encode(start > 0 ? `,${listed}` : listed));
  }
  return [...parts, encoder.encode(']}')];
}
