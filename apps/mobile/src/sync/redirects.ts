import type { SyncedRecord } from '@rotorbook/domain';

/** Where each dead aircraft's or tag's id now leads: to the twin it was merged into, or nowhere. */
export type Redirects = ReadonlyMap<string, string | null>;

export function redirectsOf(records: readonly SyncedRecord[]): Redirects {
  const redirects = new Map<string, string | null>();
  for (const { kind, record, mergedInto } of records) {
    if (kind === 'flight') break;
    if (mergedInto) redirects.set(record.id, mergedInto);
    else if (kind === 'tag' && record.deleted) redirects.set(record.id, null);
  }
  return redirects;
}

/**
 * `entry` as the server will hold it: pointing past merged twins, and a flight without its
 * deleted tags. A rule keeps its deleted tag, so that it turns red instead of widening.
 */
export function redirected(entry: SyncedRecord, redirects: Redirects): SyncedRecord {
  const follow = (id: string) => redirects.get(id) ?? id;
  const followAll = (ids: string[]) => [...new Set(ids.map(follow))];

  switch (entry.kind) {
    case 'flight': {
      const { aircraftId, tagIds } = entry.record;
      if (!redirects.has(aircraftId) && !tagIds.some((id) => redirects.has(id))) return entry;
      const liveTagIds = followAll(tagIds).filter((id) => !redirects.has(id));
      const record = { ...entry.record, aircraftId: follow(aircraftId), tagIds: liveTagIds };
      return { ...entry, record };
    }
    case 'requirement': {
      const { aircraftIds, tagId } = entry.record;
      if (![...aircraftIds, tagId].some((id) => id && redirects.get(id))) return entry;
      const moved = { aircraftIds: followAll(aircraftIds), tagId: tagId && follow(tagId) };
      return { ...entry, record: { ...entry.record, ...moved } };
    }
    case 'brought_forward': {
      const aircraftId = redirects.get(entry.record.aircraftId);
      return aircraftId ? { ...entry, record: { ...entry.record, aircraftId } } : entry;
    }
    default:
      return entry;
  }
}
