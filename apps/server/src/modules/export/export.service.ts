import { Readable } from 'node:stream';

import type { ServerContext } from '../../context';
import type { Caller } from '../../fairQueue';
import { DOWNLOAD_LIMIT } from '../reports/reports.service';

/**
 * The logbook as JSON. Each page is a job of its own, run when the client has taken the last, so a
 * slow reader holds neither a process nor a connection.
 */
export async function exportLogbook(
  { limiter, workers }: ServerContext,
  caller: Caller,
): Promise<Readable> {
  const { userId } = caller;
  await limiter.take(DOWNLOAD_LIMIT, userId);
  // Read before the answer starts, while a refusal can still be told.
  const { json, laterPages } = await workers.run('exportPage', { userId }, caller);

  async function* pages() {
    yield json;
    for (const page of laterPages) {
      yield (await workers.run('exportPage', { userId, page }, caller)).json;
    }
  }
  return Readable.from(pages(), { objectMode: false });
}
