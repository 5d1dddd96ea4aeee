import type { FastifyBaseLogger } from 'fastify';
import type { Knex } from 'knex';
import PgBoss from 'pg-boss';

import type { ServerContext } from '../context';
import { isRefusedAddress } from '../gateways/mail.gateway';
import { bossDatabase } from './bossDatabase';
import { JOBS, RECURRING_JOBS } from './jobs';
import type { DurableJob } from './jobs.types';

const QUEUE = 'rotorbook';
const JOBS_AT_ONCE = 4;
const POLL_MS = 2000;
const RETRY_SECONDS = 30;
const GIVE_UP_SECONDS = 24 * 60 * 60;
/** A job that has run for this long has lost its process, and is handed out again. */
const ABANDONED_SECONDS = 5 * 60;
const EVERY_FIVE_MINUTES = '*/5 * * * *';

/** Goes ahead of waiting mail, and is not retried, since the next round is minutes away. */
const RECURRING = { data: { name: 'recurring' }, options: { priority: 1, retryLimit: 0 } } as const;

type JobName = keyof typeof JOBS;
type JobData<Name extends JobName> = Parameters<(typeof JOBS)[Name]['run']>[1];
type StoredJob = { name: JobName; data: never; addedAt: number };
type Runner = { context: ServerContext; log: FastifyBaseLogger };

export type JobQueue = {
  /** Queues a job for each item. Given a transaction, they exist only once it commits. */
  add: <Name extends JobName>(db: Knex, name: Name, items: JobData<Name>[]) => Promise<void>;
  /** Starts to work through the queue, beside any other process on the same database. */
  start: (runner: Runner) => Promise<void>;
  /** Resolves once no job is due, and those that this process took have ended. */
  runDue: () => Promise<void>;
  /** Runs the recurring jobs and every job that waits for a retry, without waiting for their time. */
  runAllNow: () => Promise<void>;
  stop: () => Promise<void>;
};

/** Gives whether the job has ended, one way or the other. */
async function attempt({ context, log }: Runner, { name, data, addedAt }: StoredJob) {
  const job: DurableJob<never> = JOBS[name];
  try {
    await job.run(context, data);
  } catch (err) {
    const isLate = context.now().getTime() - addedAt > GIVE_UP_SECONDS * 1000;
    const retries = !isLate && !isRefusedAddress(err);
    const line = { err: (err instanceof Error && err.cause) || err, job: name };
    log.warn(line, retries ? 'job will be retried' : 'job given up');
    if (retries) return false;
    await job.giveUp?.(context, data);
  }
  return true;
}

async function runRecurring({ context, log }: Runner): Promise<void> {
  for (const [job, run] of Object.entries(RECURRING_JOBS)) {
    await run(context).catch((err: unknown) => log.error({ err, job }, 'job failed'));
  }
}

/**
 * Durable jobs, in pg-boss. Without `timers` nothing is polled for or scheduled: a job runs when
 * this process adds it, and otherwise only when asked.
 */
export function createJobQueue(db: Knex, now: () => Date, { timers = true } = {}): JobQueue {
  const boss = new PgBoss({
    db: bossDatabase(db),
    schedule: timers,
    supervise: timers,
    maintenanceIntervalSeconds: 30,
    deleteAfterDays: 1,
  });
  const lanes = new Set<Promise<void>>();
  let runner: Runner | undefined;
  let pollTimer: NodeJS.Timeout | undefined;
  let wakeCount = 0;

  async function work(running: Runner, job: PgBoss.Job<StoredJob | typeof RECURRING.data>) {
    if (job.data.name === 'recurring') await runRecurring(running);
    else if (!(await attempt(running, job.data))) return boss.fail(QUEUE, job.id);
    // Deleted and not completed, so that no address stays behind in the archive.
    return boss.deleteJob(QUEUE, job.id);
  }

  async function workUntilEmpty(running: Runner): Promise<void> {
    while (runner) {
      const wakesBefore = wakeCount;
      const [job] = await boss.fetch<StoredJob>(QUEUE);
      if (job) {
        openLane();
        await work(running, job);
      } else if (wakeCount === wakesBefore) return;
    }
  }

  function openLane(): void {
    if (!runner || lanes.size >= JOBS_AT_ONCE) return;
    const { log } = runner;
    const lane = workUntilEmpty(runner)
      .catch((err: unknown) => log.error({ err }, 'job queue failed'))
      .finally(() => lanes.delete(lane));
    lanes.add(lane);
  }

  function wake(): void {
    wakeCount++;
    openLane();
  }

  async function lanesClosed(): Promise<void> {
    while (lanes.size > 0) await Promise.all(lanes);
  }

  function runDue(): Promise<void> {
    wake();
    return lanesClosed();
  }

  /** Servers take turns at this, since two that create a queue at once deadlock. */
  async function setUp(turn: Knex): Promise<void> {
    await turn.raw(`select pg_advisory_xact_lock(hashtext('rotorbook job queue'))`);
    await boss.start();
    await boss.createQueue(QUEUE, {
      name: QUEUE,
      retryDelay: RETRY_SECONDS,
      // More tries than fit in a day, so that it is `attempt` that gives up.
      retryLimit: (2 * GIVE_UP_SECONDS) / RETRY_SECONDS,
      expireInSeconds: ABANDONED_SECONDS,
    });
  }

  return {
    async add(writer, name, items) {
      if (items.length === 0) return;
      const addedAt = now().getTime();
      const priority = JOBS[name].urgent ? 1 : 0;
      const jobs = items.map((data) => ({ name: QUEUE, priority, data: { name, data, addedAt } }));
      await boss.insert(jobs, { db: bossDatabase(writer) });
      if (!writer.isTransaction) return wake();
      (writer as Knex.Transaction).executionPromise.then(wake, () => undefined);
    },

    async start(starting) {
      boss.on('error', (err) => starting.log.error({ err }, 'job queue failed'));
      await db.transaction(setUp);
      runner = starting;
      if (!timers) return;
      await boss.schedule(QUEUE, EVERY_FIVE_MINUTES, RECURRING.data, RECURRING.options);
      await boss.send(QUEUE, RECURRING.data, RECURRING.options);
      pollTimer = setInterval(wake, POLL_MS);
      wake();
    },

    runDue,

    async runAllNow() {
      if (!runner) return;
      const running = runner;
      await runDue();
      const retries = { ignoreStartAfter: true, batchSize: 1000 };
      for (const job of await boss.fetch<StoredJob>(QUEUE, retries)) await work(running, job);
      await runRecurring(running);
      await runDue();
    },

    async stop() {
      runner = undefined;
      clearInterval(pollTimer);
      await lanesClosed();
      await boss.stop({ graceful: false });
    },
  };
}
