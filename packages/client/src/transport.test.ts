import { expect, it, vi } from 'vitest';

import { createTransport } from './transport';

function transportOn(fetch, session = new AbortController()) {
  const onFailure = vi.fn();
  const options = { baseUrl: '', getToken: () => 'token', getSessionSignal: () => session.signal };
  return { ...createTransport({ ...options, onFailure, fetch }), onFailure };
}

const threeBytes = (headers) => new Response(new Uint8Array(3), { headers });

it('refuses a file that is shorter than the server said', async () => {
  const { bytes } = transportOn(async () => threeBytes({ 'content-length': '9' }));
  await expect(bytes('/file')).rejects.toMatchObject({ kind: 'offline' });
});

it.each([{ 'content-length': '3' }, { 'content-length': '2', 'content-encoding': 'gzip' }, {}])(
  'takes a whole file sent with %o',
  async (headers) => {
    expect(await transportOn(async () => threeBytes(headers)).bytes('/file')).toHaveLength(3);
  },
);

/** As on Android, where an abort ends the body and is no error. */
const answerOnAbort = (_url, { signal }) =>
  new Promise((resolve) => signal.addEventListener('abort', () => resolve(threeBytes())));

it('refuses a file that the deadline cut short', async () => {
  const { bytes } = transportOn(answerOnAbort);
  await expect(bytes('/file', { deadlineMs: 1 })).rejects.toMatchObject({ kind: 'timeout' });
});

it('stops a call when its session ends, starts no other, and tells no later session', async () => {
  const session = new AbortController();
  const fetch = vi.fn(answerOnAbort);
  const { bytes, json, onFailure } = transportOn(fetch, session);
  const underWay = bytes('/file');
  session.abort();

  await expect(underWay).rejects.toMatchObject({ kind: 'signed_out' });
  await expect(json('DELETE', '/account')).rejects.toMatchObject({ kind: 'signed_out' });
  expect(fetch).toHaveBeenCalledOnce();
  expect(onFailure).not.toHaveBeenCalled();
});
