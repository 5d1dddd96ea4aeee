import { createWorkerPool } from '@rotorbook/server/workers/pool';
import { afterAll, expect, it, onTestFinished } from 'vitest';

const WORKER = new URL('support/unrulyWorker.js', import.meta.url);
const pool = createWorkerPool(WORKER);
afterAll(pool.close);

it('stops a job at its deadline, and runs the next', async () => {
  await expect(pool.run('imports', 'spin', { deadlineMs: 300 })).rejects.toMatchObject({
    code: 'too_heavy',
  });
  expect(await pool.run('imports', 'calm')).toBe('calm');
});

it('stops a job at its memory limit, and runs the next', async () => {
  await expect(pool.run('imports', 'hoard')).rejects.toMatchObject({
    code: 'too_heavy',
    cause: { code: 'ERR_WORKER_OUT_OF_MEMORY' },
  });
  expect(await pool.run('imports', 'calm')).toBe('calm');
});

it('stops a job whose buffers outgrow its memory, long before its deadline', async () => {
  const small = createWorkerPool(WORKER, { threadMegabytes: 100 });
  onTestFinished(small.close);
  await expect(small.run('imports', 'unpack', { deadlineMs: Infinity })).rejects.toMatchObject({
    code: 'too_heavy',
  });
  expect(await small.run('imports', 'calm')).toBe('calm');
});
