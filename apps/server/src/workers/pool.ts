import type { Config } from '../config/config';
import { type Caller, createFairQueue } from '../fairQueue';
import { Refusal } from '../refusal';
import { type JobProcess, startJobProcess } from './jobProcess';
import type { Job, JobName } from './jobs';
import type { JobOutcome, JobRequest } from './messages';

const DEADLINE_MS = 60_000;
const IDLE_MS = 10_000;
/** A process seldom gives memory back, so one that has grown past this share of its cap is ended. */
const KEPT_SHARE = 0.4;
/** Work that nobody asked for takes its turn as one more account. */
const THE_SERVER: Caller = { userId: '' };

export type WorkerPool = ReturnType<typeof createWorkerPool>;

type PoolConfig = JobRequest['config'] & Pick<Config, 'jobProcesses' | 'jobBytes'>;

function resultOf(outcome: JobOutcome): unknown {
  if ('result' in outcome) return outcome.result;
  if ('error' in outcome) throw Object.assign(outcome.error, outcome.fields);
  throw new Refusal(outcome.refusal.status, outcome.refusal.code, outcome.refusal.message);
}

/** Runs heavy jobs in processes of their own. An account has one running at a time. */
export function createWorkerPool(workerFile: URL, config: PoolConfig, now: () => Date) {
  const { jobProcesses, jobBytes } = config;
  const queue = createFairQueue({ capacity: jobProcesses, perAccount: 1 });
  const started = new Set<JobProcess>();
  const idleTimers = new Map<JobProcess, NodeJS.Timeout>();

  function endIdling(worker: JobProcess): JobProcess {
    clearTimeout(idleTimers.get(worker));
    idleTimers.delete(worker);
    return worker;
  }

  function startIdling(worker: JobProcess): void {
    // The last one stays, so that a quiet server's next job waits for no process to start.
    const timer = setTimeout(() => started.size > 1 && endIdling(worker).stop(), IDLE_MS);
    idleTimers.set(worker, timer);
  }

  function takeProcess(): JobProcess {
    // The latest to finish, so that spare ones stay idle and end.
    const latest = [...idleTimers.keys()].at(-1);
    if (latest) return endIdling(latest);
    const worker = startJobProcess(workerFile, jobBytes);
    started.add(worker);
    void worker.ended.then(() => started.delete(endIdling(worker)));
    return worker;
  }

  /** The deadline starts with the job, however long that waited for its turn. */
  async function run<Name extends JobName>(
    name: Name,
    input: Parameters<Job<Name>>[0],
    { deadlineMs = DEADLINE_MS, ...caller }: Caller & { deadlineMs?: number } = THE_SERVER,
  ): Promise<Awaited<ReturnType<Job<Name>>>> {
    const endTurn = await queue.takeTurn(caller);
    try {
      const worker = takeProcess();
      const { databaseUrl, statementMs, publicUrl } = config;
      const request = { name, input, now: now(), config: { databaseUrl, statementMs, publicUrl } };
      const reply = await worker.run(request, deadlineMs).catch(async (error: unknown) => {
        await worker.stop();
        throw error;
      });
      if (reply.residentBytes > jobBytes * KEPT_SHARE) await worker.stop();
      else startIdling(worker);
      return resultOf(reply) as Awaited<ReturnType<Job<Name>>>;
    } finally {
      endTurn();
    }
  }

  async function close(): Promise<void> {
    queue.close();
    await Promise.all([...started].map((worker) => worker.stop()));
  }

  return { run, placeOf: queue.placeOf, refuseMore: queue.close, close };
}
