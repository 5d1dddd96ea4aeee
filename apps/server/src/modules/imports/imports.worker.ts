import { gzipSync } from 'node:zlib';

import { differencesReportSchema } from '@rotorbook/domain';

import type { JobContext } from '../../workers/jobs';
import type { User } from '../account/account.types';
import { undoImport } from './batches.service';
import { confirmImport } from './confirm.service';
import type { ImportTask } from './imports.types';
import { checked, jsonParts, parseJson, readConfirmation } from './json';
import { readFiles } from './preview.service';

type ImportJob = (ImportTask & { user: User }) | { task: 'warm_up' };

async function answerTo(
  job: ImportJob,
  context: JobContext,
): Promise<Iterable<string | Uint8Array>> {
  if (job.task === 'warm_up') return import('./readers/csv.reader').then(() => []);
  const { user } = job;
  switch (job.task) {
    case 'parse':
    case 'compare':
      return jsonParts(await readFiles(context, user, job.task, job.request));
    case 'confirm':
      return jsonParts(await confirmImport(context, user.id, readConfirmation(job.body)));
    case 'undo':
      return jsonParts(await undoImport(context, user.id, job.batchId));
    case 'report': {
      const { drawDifferences } = await import('./differencesReport');
      return [
        await drawDifferences(context, user, checked(differencesReportSchema, parseJson(job.body))),
      ];
    }
  }
}

/**
 * Does the whole of one import call and gives its answer in parts, which the server only passes on.
 * They are gzipped, since the way from one process to another copies them several times over.
 */
export default async function runImportTask(
  job: ImportJob,
  context: JobContext,
): Promise<Uint8Array[]> {
  return Array.from(await answerTo(job, context), (part) => gzipSync(part, { level: 1 }));
}
