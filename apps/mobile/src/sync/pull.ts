import { PULL_PAGE_SIZE, type SyncedRecord } from '@rotorbook/domain';

import { createCallSize } from './callSize';
import type { Replica } from './replica';
import type { EngineOptions } from './sync.types';

type Pull = { since: string | null; onReset: () => void };

/** Gives the function that brings the device's copy up to date, page by page. */
export function createPuller(replica: Replica, { api, now, timeZone, onState }: EngineOptions) {
  const pageSize = createCallSize(PULL_PAGE_SIZE);
  const pageAfter = (since: string | null) =>
    pageSize.attempt((limit) => api.pull({ since, limit, timeZone: timeZone() }));

  return async function pull({ since, onReset }: Pull): Promise<void> {
    const hasCopy = () => replica.copy().records.length > 0;
    // A pull from the start is gathered apart: only its end shows what the server lacks.
    let afresh: SyncedRecord[][] | null = replica.copy().cursor === null && hasCopy() ? [] : null;
    let cursor = since;
    let received = 0;

    for (;;) {
      const page = await pageAfter(cursor);
      if (page.reset) onReset();
      if (page.reset && hasCopy()) afresh = [];
      afresh?.push(page.changes);
      cursor = page.cursor;

      if (!page.hasMore) {
        const bookmark = { cursor, syncedAt: now().toISOString() };
        if (afresh) return replica.replaceCopy(afresh.flat(), bookmark);
        return replica.advanceCopy(page.changes, bookmark);
      }

      received += page.changes.length;
      onState({ progress: { received, total: received + page.remaining } });
      if (afresh) continue;
      // Half a pull is no ground for a status. A failed write is tried again with the last page.
      await replica.advanceCopy(page.changes, { cursor, syncedAt: null }).catch(() => undefined);
    }
  };
}
