import { isDeepStrictEqual as isSame } from 'node:util';

import type { Fields, KindedRecord, SyncedRecord } from '@rotorbook/domain';
import { isOverDeletion, lastByRecord, recordKey, type OpenConflict } from '@rotorbook/sync';

import { STEADY_TAGS, TRACED_FIELDS } from './randomEdits';

/** An edit that a device showed as saved. A journal lists them in the order they really happened. */
export type SavedEdit = {
  entry: KindedRecord;
  /** The record as it was on the screen, unless it is new. */
  before?: Fields;
  device: number;
  merged?: boolean;
  /** The clock was reset while it waited, or its request arrived late: its true time is lost. */
  timeUnknown?: boolean;
  /** The pilot threw it away after a refusal. */
  discarded?: boolean;
};

type Outcome = {
  journal: SavedEdit[];
  /** The edits that the server refused each time that they were sent. */
  refused: readonly SavedEdit[];
  onServer: readonly SyncedRecord[];
  /** Every conflict that the pilot reviewed, or is shown at the end. */
  told: readonly OpenConflict[];
};

type Finding = { verdict: string; field: string; edit: SavedEdit; final?: SyncedRecord };

export const FAILURES = ['lost unseen', 'lost to an earlier edit'];

const valueIn = ({ record }: KindedRecord, field: string) => (record as Fields)[field];
const wrote = ({ entry, before }: SavedEdit, field: string) =>
  !isSame(valueIn(entry, field), before?.[field]);
const hasTag = (fields: Fields | undefined, tagId: string) =>
  (fields?.tagIds as string[] | undefined)?.includes(tagId) ?? false;

/**
 * What became of every value that was ever saved. It uses nothing of sync's own rules: only what the
 * screens showed, the true order of the edits, and what the server holds at the end.
 */
export function judge({ journal, refused, onServer, told }: Outcome): Finding[] {
  const finals = lastByRecord(onServer);
  // A request that arrives late can still deliver what the pilot has discarded since.
  const counted = journal.filter((edit) => !edit.discarded || edit.timeUnknown);
  const after = (edit: SavedEdit) => counted.slice(counted.indexOf(edit) + 1);
  const editsOf = (entry: KindedRecord) =>
    counted.filter((edit) => recordKey(edit.entry) === recordKey(entry));
  const isOrderKnown = (entry: KindedRecord) => editsOf(entry).every((edit) => !edit.timeUnknown);

  function mergesFrom(entry: KindedRecord): SyncedRecord[] {
    const final = finals.get(recordKey(entry));
    const next = final?.mergedInto && finals.get(`${entry.kind}/${final.mergedInto}`);
    return final ? [final, ...(next ? mergesFrom(next) : [])] : [];
  }

  /** What an edit replaced on the screen and, if its device discarded that, what that had replaced. */
  function typedOver(edit: SavedEdit, field: string): (Fields | undefined)[] {
    const beneath = journal
      .slice(0, journal.indexOf(edit))
      .filter((own) => own.discarded && own.device === edit.device && wrote(own, field))
      .findLast(({ entry }) => isSame(valueIn(entry, field), edit.before?.[field]));
    return [edit.before, ...(beneath ? typedOver(beneath, field) : [])];
  }

  function verdictOnValue(edit: SavedEdit, field: string): string {
    const { entry } = edit;
    const holdsIt = (fields?: Fields) => isSame(fields?.[field], valueIn(entry, field));
    const chain = mergesFrom(entry);
    if (holdsIt(chain.at(-1)?.record)) return 'stands';

    const later = after(edit).filter((each) => each.entry.kind === entry.kind);
    const ofRecord = later.filter((each) => recordKey(each.entry) === recordKey(entry));
    const deletes = ofRecord.filter(
      (each) => each.device === edit.device && each.entry.record.deleted,
    );
    if (chain.length === 0 && deletes.length > 0) return 'deleted before it was stored';
    if (refused.includes(edit) && deletes.some(({ before }) => holdsIt(before))) {
      return 'deleted before it was stored';
    }
    const isLast = !ofRecord.some((each) => wrote(each, field));
    const hasNoTwins = entry.kind === 'flight' || entry.kind === 'profile';
    if (isLast && hasNoTwins && isOrderKnown(entry)) return 'lost to an earlier edit';

    const sawIt = (each: SavedEdit) =>
      (each.device === edit.device && ofRecord.includes(each)) ||
      typedOver(each, field).some(holdsIt);
    if (later.some((each) => wrote(each, field) && sawIt(each))) return 'replaced';
    if (told.some(({ other }) => other.kind === entry.kind && holdsIt(other.record))) return 'told';
    const { record, conflicts = [] } = chain.at(-1) ?? {};
    if (record?.deleted && conflicts.some(({ lost }) => holdsIt(lost))) return 'told if restored';
    const isMergedOnOrder = chain.some((link) => editsOf(link).some(({ merged }) => merged));
    return isMergedOnOrder ? 'merged away' : 'lost unseen';
  }

  function verdictOnDelete(deletion: SavedEdit, final: SyncedRecord): string {
    const edits = editsOf(final);
    const { deleted } = final.record;
    if (isOrderKnown(final) && edits.at(-1)?.entry.record.deleted !== deleted) {
      return 'lost to an earlier edit';
    }
    const isAboutIt = (conflict: OpenConflict) => recordKey(conflict.kept) === recordKey(final);
    if (told.some((conflict) => isAboutIt(conflict) && isOverDeletion(conflict))) return 'told';
    if (!deleted) {
      const knewOfIt = (each: SavedEdit) => each.before?.deleted || each.device === deletion.device;
      return edits.some((each) => each !== deletion && knewOfIt(each)) ? 'replaced' : 'lost unseen';
    }
    const deleters = edits.filter(({ entry }) => entry.record.deleted).map(({ device }) => device);
    const wasSeen = (field: string) =>
      edits.some(
        ({ entry, device }) =>
          deleters.includes(device) && isSame(valueIn(entry, field), valueIn(final, field)),
      );
    return TRACED_FIELDS.flight.every(wasSeen) ? 'stands' : 'lost unseen';
  }

  const steadyTags = onServer.flatMap(({ kind, record }) =>
    kind === 'tag' && !record.deleted && STEADY_TAGS.includes(record.name) ? record.id : [],
  );

  function findingsOnFlight(final: SyncedRecord): Finding[] {
    const edits = editsOf(final);
    const deletion = edits.findLast(({ entry, discarded }) => entry.record.deleted && !discarded);
    const findings: Finding[] = deletion
      ? [{ verdict: verdictOnDelete(deletion, final), field: 'deleted', edit: deletion, final }]
      : [];
    for (const tagId of final.record.deleted ? [] : steadyTags) {
      const edit = edits.findLast(
        ({ entry, before }) => hasTag(entry.record, tagId) !== hasTag(before, tagId),
      );
      if (!edit || !isOrderKnown(final)) continue;
      const stands = hasTag(edit.entry.record, tagId) === hasTag(final.record, tagId);
      findings.push({ verdict: stands ? 'stands' : 'lost unseen', field: tagId, edit, final });
    }
    return findings;
  }

  const values = journal
    .filter(({ discarded }) => !discarded)
    .flatMap((edit) =>
      TRACED_FIELDS[edit.entry.kind]
        .filter((field) => wrote(edit, field))
        .map((field) => {
          const final = finals.get(recordKey(edit.entry));
          return { verdict: verdictOnValue(edit, field), field, edit, final };
        }),
    );
  return [...values, ...onServer.filter(({ kind }) => kind === 'flight').flatMap(findingsOnFlight)];
}
