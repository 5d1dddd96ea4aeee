import { availableParallelism } from 'node:os';

import { Piscina } from 'piscina';

import { Refusal } from '../refusal';
import type { Job, JobName, JobOutcome } from './worker';

const DEADLINE_MS = 60_000;
const HEAP_MEGABYTES = 512;
const YOUNG_HEAP_MEGABYTES = 12;
/** A thread's heap and buffers together. */
const THREAD_MEGABYTES = 768;
const WATCH_MS = 100;
const MAX_THREADS = 4;
const MAX_WAITING_JOBS = 32;
const IDLE_MS = 10 * 60_000;

export type WorkerPool = ReturnType<typeof createWorkerPool>;

function ranOutOfMemory(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';
}

/**
 * Signals once a job is late, or the process has grown too much since it began. A thread's heap
 * limit leaves out its buffers, and a busy thread cannot be asked about them.
 */
function watchJob(deadlineMs: number, allowedMegabytes: () => number) {
  const [startedAt, startBytes] = [performance.now(), process.memoryUsage.rss()];
  const overrun = new AbortController();
  const timer = setInterval(() => {
    const grown = (process.memoryUsage.rss() - startBytes) / 2 ** 20;
    if (performance.now() - startedAt > deadlineMs || grown > allowedMegabytes()) overrun.abort();
  }, WATCH_MS);
  return { signal: overrun.signal, stopWatching: () => clearInterval(timer) };
}

/** Runs heavy jobs off the event loop. A job past its deadline or its memory loses its thread. */
export function createWorkerPool(workerFile: URL, { threadMegabytes = THREAD_MEGABYTES } = {}) {
  const pool = new Piscina({
    filename: workerFile.href,
    minThreads: 0,
    maxThreads: Math.min(MAX_THREADS, availableParallelism()),
    idleTimeout: IDLE_MS,
    resourceLimits: {
      maxOldGenerationSizeMb: HEAP_MEGABYTES,
      maxYoungGenerationSizeMb: YOUNG_HEAP_MEGABYTES,
    },
    // A thread that waits on Atomics is frozen, and cannot collect a finished job's garbage.
    atomics: 'disabled',
  });

  async function run<Name extends JobName>(
    name: Name,
    input: Parameters<Job<Name>>[0],
    { deadlineMs = DEADLINE_MS } = {},
  ): Promise<Awaited<ReturnType<Job<Name>>>> {
    if (pool.queueSize >= MAX_WAITING_JOBS) {
      throw new Refusal(503, 'busy', 'The server is busy. Try again in a moment.');
    }
    const allowedMegabytes = () => threadMegabytes * Math.max(1, pool.threads.length);
    const { signal, stopWatching } = watchJob(deadlineMs, allowedMegabytes);
    const outcome: JobOutcome<Awaited<ReturnType<Job<Name>>>> = await pool
      .run({ name, input }, { signal })
      .finally(stopWatching)
      .catch((cause: unknown) => {
        if (!signal.aborted && !ranOutOfMemory(cause)) throw cause;
        const message = 'That is too much to handle at once. Try it in smaller parts.';
        throw new Refusal(422, 'too_heavy', message, { cause });
      });
    if ('result' in outcome) return outcome.result;
    throw new Refusal(outcome.refusal.status, outcome.refusal.code, outcome.refusal.message);
  }

  return { run, close: () => pool.destroy() };
}
