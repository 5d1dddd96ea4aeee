import { createWorkerPool } from '@rotorbook/server/workers/pool';
import { expect, it, onTestFinished } from 'vitest';

const WORKER = new URL('support/unrulyWorker.js', import.meta.url);
const [ana, ben, cal] = ['ana', 'ben', 'cal'].map((userId) => ({ userId }));

function startPool(jobProcesses) {
  const config = { jobProcesses, jobBytes: 512 * 2 ** 20, databaseUrl: 'postgres:///unused' };
  const pool = createWorkerPool(WORKER, config, () => new Date());
  onTestFinished(pool.close);
  return pool;
}

it.each([
  ['spin', undefined, { deadlineMs: 300 }],
  ['fillHeap', undefined, {}],
  ['fillBuffers', 2000, {}],
])('stops the job %s, and neither its neighbour nor the next', async (name, input, limits) => {
  const pool = startPool(2);
  const neighbour = pool.run('calm', 1500, ben);
  await expect(pool.run(name, input, { ...ana, ...limits })).rejects.toMatchObject({
    code: 'too_heavy',
  });
  expect(await pool.run('calm', 0, ben)).toBe(await neighbour);
});

it('gives back the memory of a large job that succeeded', async () => {
  const pool = startPool(1);
  const pid = await pool.run('fillBuffers', 200, ana);
  expect(() => process.kill(pid, 0)).toThrow('ESRCH');
});

it('does not count time in the queue against a deadline', async () => {
  const pool = startPool(1);
  const [first, second] = await Promise.all([
    pool.run('calm', 2500, ana),
    pool.run('calm', 0, { ...ben, deadlineMs: 2000 }),
  ]);
  expect(second).toBe(first);
});

it('serves accounts in rotation, tells each its place, and skips one that hung up', async () => {
  const pool = startPool(1);
  const hangUp = new AbortController();
  const callers = [ana, ana, ana, { userId: 'dee', signal: hangUp.signal }, ben, ben, cal];
  const served = [];
  const jobs = callers.map((caller) =>
    pool.run('calm', 0, caller).then(() => served.push(caller.userId)),
  );
  hangUp.abort();
  expect(['ana', 'cal', 'dee'].map(pool.placeOf)).toEqual([
    { state: 'running', ahead: 0 },
    { state: 'waiting', ahead: 2 },
    { state: 'none', ahead: 0 },
  ]);

  await Promise.allSettled(jobs);
  expect(served).toEqual(['ana', 'ben', 'cal', 'ana', 'ben', 'ana']);
});

it('lets a running job finish when it takes no more, and tells the rest to try again', async () => {
  const pool = startPool(1);
  const jobs = Promise.allSettled([pool.run('calm', 0, ana), pool.run('calm', 0, ben)]);
  pool.refuseMore();
  await expect(pool.run('calm', 0, cal)).rejects.toMatchObject({ code: 'busy' });
  expect(await jobs).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'busy' } }]);
});

it('passes on what the log needs of a job’s error', async () => {
  await expect(startPool(1).run('fail', null, ana)).rejects.toMatchObject({
    name: 'RangeError',
    code: '23505',
    stack: expect.stringContaining('unrulyWorker.js'),
  });
});
