import { adaptRecord, fieldNamesOf, PULL_PAGE_SIZE, type SyncedRecord } from '@rotorbook/domain';

import { createCallSize } from './callSize';
import type { Replica } from './replica';
import type { EngineOptions } from './sync.types';

type Pulling = {
  since: string | null;
  cursor: string | null;
  /** The pages make a whole new copy, and only their end shows what the server lacks. */
  fromStart: boolean;
  unstored: SyncedRecord[][];
  received: number;
};

/** An older server lacks some of our fields, and a newer one may send a requirement that we cannot judge. */
function adaptPage(changes: SyncedRecord[]): SyncedRecord[] {
  const flight = changes.find(({ kind }) => kind === 'flight')?.record ?? {};
  const flightsFit = fieldNamesOf('flight').every((name) => name in flight);
  return changes.map((each) => (each.kind === 'flight' && flightsFit ? each : adaptRecord(each)));
}

/** Gives the function that brings the device's copy up to date. After a failure it carries on. */
export function createPuller(replica: Replica, { api, now, timeZone, onState }: EngineOptions) {
  const pageSize = createCallSize(PULL_PAGE_SIZE);
  let unfinished: Pulling | null = null;

  const hasCopy = () => replica.copy().records.length > 0;

  function begin(since: string | null): Pulling {
    const fromStart = replica.copy().cursor === null && hasCopy();
    return { since, cursor: since, fromStart, unstored: [], received: 0 };
  }

  return async function pull(since: string | null, onReset: () => void): Promise<void> {
    const pulling = unfinished?.since === since ? unfinished : begin(since);
    unfinished = pulling;

    for (;;) {
      const { cursor, changes, hasMore, remaining, reset } = await pageSize.attempt((limit) =>
        api.pull({ since: pulling.cursor, limit, timeZone: timeZone() }),
      );
      if (reset) {
        onReset();
        Object.assign(pulling, { fromStart: hasCopy(), unstored: [], received: 0 });
      }
      pulling.received += changes.length;
      pulling.unstored.push(adaptPage(changes));
      pulling.cursor = cursor;
      if (!hasMore) break;
      onState({ progress: { received: pulling.received, total: pulling.received + remaining } });

      // A whole copy changes all at once. A first one shows as it arrives, and a failed write of
      // it is tried again with the last page.
      if (pulling.fromStart || replica.copy().syncedAt) continue;
      pulling.since = cursor;
      const news = pulling.unstored.splice(0).flat();
      await replica.advanceCopy(news, { cursor, syncedAt: null }).catch(() => undefined);
    }

    unfinished = null;
    const store = pulling.fromStart ? replica.replaceCopy : replica.advanceCopy;
    await store(pulling.unstored.flat(), { cursor: pulling.cursor, syncedAt: now().toISOString() });
  };
}
