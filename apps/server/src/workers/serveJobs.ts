import { Worker } from 'node:worker_threads';

import type { Knex } from 'knex';

import { openDatabase } from '../db/database';
import { Refusal } from '../refusal';
import type { JobContext } from './jobs';
import type { JobOutcome, JobReply, JobRequest } from './messages';

type JobModule = { default: (input: never, context: JobContext) => unknown };

function outcomeOf(thrown: unknown): JobOutcome {
  if (thrown instanceof Refusal) {
    return { refusal: { status: thrown.status, code: thrown.code, message: thrown.message } };
  }
  const error = thrown instanceof Error ? thrown : new Error(String(thrown));
  const { code, constraint }: Record<string, unknown> = { ...error };
  return { error, fields: { code, constraint } };
}

/** What a job process does: runs the jobs that the server sends it, one at a time. */
export function serveJobs(jobs: Record<string, () => Promise<JobModule>>): void {
  const workerData = { maxBytes: Number(process.argv[2]), serverPid: process.ppid };
  new Worker(new URL('watchdog.js', import.meta.url), { workerData }).unref();
  // A stop signal often goes to the whole process group, and the server lets its jobs finish.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);

  let db: Knex | undefined;
  async function run({ name, input, now, config }: JobRequest): Promise<JobOutcome> {
    db ??= openDatabase(config.databaseUrl, config);
    const module = await jobs[name]?.();
    return { result: await module?.default(input as never, { db, config, now: () => now }) };
  }

  process.on('message', async (request: JobRequest) => {
    const outcome = await run(request).catch(outcomeOf);
    process.send?.({ ...outcome, residentBytes: process.memoryUsage.rss() } satisfies JobReply);
  });
}
