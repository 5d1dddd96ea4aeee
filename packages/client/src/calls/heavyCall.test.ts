import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createApi } from '../api';

const LINK = { url: '/reports/1', filename: 'summary.pdf' };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const answerAfter = (ms) => (signal) =>
  new Promise((resolve, reject) => {
    setTimeout(() => resolve(Response.json(LINK)), ms);
    signal.addEventListener('abort', reject);
  });
const busy = () => Response.json({ code: 'busy', message: 'Busy.' }, { status: 503 });

async function generate({ answers, places = [{ state: 'none', ahead: 0 }] }) {
  const next = (list) => (list.length > 1 ? list.shift() : list[0]);
  const fetch = async (url, { signal }) =>
    url === '/queue' ? Response.json(next(places)) : next(answers)(signal);
  const heard = [];
  const outcome = createApi({ baseUrl: '', getToken: () => 'token', fetch })
    .reports.generate({}, (ahead) => heard.push(ahead))
    .catch((failure) => failure.code);
  await vi.runAllTimersAsync();
  return { outcome: await outcome, heard: [...new Set(heard)] };
}

it('waits past the usual deadline while the server has the work, and tells the place', async () => {
  const places = [
    { state: 'waiting', ahead: 12 },
    { state: 'none', ahead: 0 },
    { state: 'waiting', ahead: 3 },
    { state: 'running', ahead: 0 },
  ];
  expect(await generate({ answers: [answerAfter(100_000)], places })).toEqual({
    outcome: LINK,
    heard: [12, 3, null],
  });
});

it('gives up after 15 seconds when the server knows nothing of the work', async () => {
  expect((await generate({ answers: [answerAfter(16_000)] })).outcome).toBe('timeout');
});

it('tries again when the server is busy, but not for ever', async () => {
  expect((await generate({ answers: [busy, busy, answerAfter(0)] })).outcome).toEqual(LINK);
  expect((await generate({ answers: [busy] })).outcome).toBe('busy');
});
