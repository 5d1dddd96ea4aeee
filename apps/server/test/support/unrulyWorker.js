import { setTimeout as pause } from 'node:timers/promises';

import { register } from 'tsx/esm/api';

register();

const { serveJobs } = await import('@rotorbook/server/workers/serveJobs');

const kept = [];
const jobs = {
  calm: (ms = 0) => pause(ms, process.pid),
  spin() {
    for (;;);
  },
  fillHeap() {
    for (;;) kept.push(new Array(100_000).fill(0.5));
  },
  fillBuffers(megabytes) {
    while (kept.length < megabytes) kept.push(new Uint8Array(2 ** 20).fill(1));
    return process.pid;
  },
  fail() {
    throw Object.assign(new RangeError('Broken'), { code: '23505' });
  },
};

serveJobs(
  Object.fromEntries(Object.entries(jobs).map(([name, job]) => [name, () => ({ default: job })])),
);
