import {
  blankProfile,
  changedParts,
  fieldOfPart,
  fieldsOfParts,
  pickFields,
  type Change,
  type SyncedRecord,
} from '@rotorbook/domain';

import { requirementsLike } from './edits';
import { byKind, finderOf, groupByRecord } from './recordLists';
import { withChanges } from './shownRecords';
import type { QueuedChange } from './storage/outboxFormat';

type Copy = { records: readonly SyncedRecord[]; syncedAt: string | null };

/**
 * Version 1 queued whole records. Where what such an edit was made on is still here, the two show
 * what it changed. Elsewhere it writes every field, and the server tells of any that it overwrites.
 */
function narrowed(change: QueuedChange, madeOn: SyncedRecord | undefined, copy: Copy) {
  const { kind, record, parts = [] } = change;
  if (!madeOn) return { ...change, besides: requirementsLike(change, copy.records) };
  const changed = changedParts(kind, madeOn.record, record).filter((part) =>
    parts.includes(fieldOfPart(part)),
  );
  return { ...change, parts: changed, seen: pickFields(madeOn.record, fieldsOfParts(changed)) };
}

function toChange(change: QueuedChange): Change {
  const {
    queueId,
    refusal,
    partsUnknown,
    overUnseen,
    parts = change.dismissed && [],
    ...sent
  } = change;
  if (overUnseen) sent.basedOn = null;
  if (!parts) return sent;
  const members = parts.filter((part) => part !== fieldOfPart(part));
  const record = pickFields(sent.record, ['id', 'updatedAt', 'deleted', ...fieldsOfParts(parts)]);
  return { ...sent, record, ...(members.length > 0 && { members }) } as Change;
}

/** The queue as it is sent: kind by kind, and for each record what is offered back before its edits. */
export function outgoingChanges(queued: readonly QueuedChange[], copy: Copy): Change[] {
  const findHeld = finderOf(
    copy.records,
    queued.map(({ record }) => record.id),
  );

  function prepared(change: QueuedChange, place: number, ofRecord: QueuedChange[]): QueuedChange {
    const held = findHeld(change.kind, change.record.id);
    const base = held ?? (change.kind === 'profile' ? blankProfile() : undefined);
    const isOnBase = (change.basedOn ?? undefined) === held?.record.updatedAt;
    const madeOn = ofRecord[place - 1] ?? (isOnBase ? base : undefined);
    const own = change.partsUnknown ? narrowed(change, madeOn, copy) : change;
    if (!change.refusal) return own;

    // A later edit may be the correction of a refused one, and the server may lack the record.
    const record = withChanges(change.record, ofRecord.slice(place + 1));
    const isMissing = !base && copy.syncedAt !== null && place === 0;
    return { ...own, record, ...(isMissing && { parts: undefined }) } as QueuedChange;
  }

  const offersFirst = (a: QueuedChange, b: QueuedChange) =>
    Number(!a.offeredBack) - Number(!b.offeredBack);
  return [...groupByRecord(queued).values()]
    .flatMap((ofRecord) => ofRecord.sort(offersFirst).map(prepared))
    .sort(byKind)
    .map(toChange);
}
