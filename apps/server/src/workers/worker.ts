import { Refusal } from '../refusal';

// A thread loads only the libraries of the jobs that it is given.
const JOBS = {
  imports: () => import('../modules/imports/imports.worker'),
  reports: () => import('../modules/reports/reports.worker'),
};

export type JobName = keyof typeof JOBS;
export type Job<Name extends JobName> = Awaited<ReturnType<(typeof JOBS)[Name]>>['default'];

export type JobOutcome<Result> =
  { result: Result } | { refusal: Pick<Refusal, 'status' | 'code' | 'message'> };

/** What each worker thread runs. An error loses its class between threads, so a refusal is data. */
export default async function runJob(task: {
  name: JobName;
  input: never;
}): Promise<JobOutcome<unknown>> {
  const job: (input: never) => unknown = (await JOBS[task.name]()).default;
  try {
    return { result: await job(task.input) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { status: error.status, code: error.code, message: error.message } };
  }
}
