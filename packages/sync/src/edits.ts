import {
  blankProfile,
  changedParts,
  copyParts,
  fieldsOfParts,
  idAfterMerges,
  pickFields,
  PROFILE_ID,
  referencesOf,
  repointRecord,
  requirementKey,
  sameValue,
  type Fields,
  type KindedRecord,
  type RecordKind,
  type recordSchemas,
  type RecordStamp,
} from '@rotorbook/domain';
import type { z } from 'zod';

import { editFields, validated } from './editedFields';
import { partedHours, restOfSorties } from './followingEdits';
import { finderOf, recordKey } from './recordLists';
import { asWritten, type ShownRecord } from './shownRecords';
import type { NewChange } from './storage/outboxFormat';

/** All the fields of a new record, or the id of a stored one and those that change. */
export type FieldsOf<Kind extends RecordKind> = Partial<
  Omit<z.input<(typeof recordSchemas)[Kind]>, keyof RecordStamp>
> & { id?: string };

/** Any edit of a deleted record, but a delete, restores it. */
export type Edit = {
  [Kind in RecordKind]: {
    kind: Kind;
    fields: FieldsOf<Kind>;
    /** The values that the pilot started from, if not those that are shown now. */
    seen?: FieldsOf<Kind>;
    deleted?: boolean;
    /** The record that takes this one's place. */
    mergedInto?: string;
    /** It takes back a save, and so leaves alone whatever has been changed or deleted since. */
    isUndo?: boolean;
  };
}[RecordKind];

/** The whole records that a save made, and the edits that take back just what it changed. */
export type Saved = { records: KindedRecord[]; undo: Edit[] };

export type SavePlan = Saved & { changes: NewChange[] };

export type SaveContext = {
  current: readonly ShownRecord[];
  /** What this tab showed, which lacks whatever another tab has saved or synced a moment ago. */
  onScreen: readonly ShownRecord[];
  madeAt: Date;
  newId: () => string;
};

type Find = (kind: RecordKind, id: string) => ShownRecord | undefined;
type Planned = { saved: ShownRecord; changes: NewChange[]; undo?: Edit };

const baseOf = ({ basedOn, record }: ShownRecord) =>
  basedOn === undefined ? record.updatedAt : basedOn;

/** The live requirements that count the same under the same name. */
export function requirementsLike(added: KindedRecord, entries: Iterable<KindedRecord>) {
  if (added.kind !== 'requirement') return undefined;
  const key = requirementKey(added.record);
  const isLike = ({ kind, record }: KindedRecord) =>
    kind === 'requirement' && !record.deleted && requirementKey(record) === key;
  return [...entries].filter(isLike).map(({ record }) => record.id);
}

function planCreation({ kind, fields }: Edit, stamp: RecordStamp): Planned {
  const saved = { kind, record: validated(kind, fields, stamp), basedOn: null } as ShownRecord;
  return { saved, changes: [saved], undo: { kind, fields: { id: stamp.id }, deleted: true } };
}

/** A flight may hold a tag under the id that it had before a merge, and that one must go too. */
function partsUnderOldIds(entry: ShownRecord, parts: string[], find: Find): string[] {
  const written = { ...entry, record: asWritten(entry) } as KindedRecord;
  return referencesOf(written).tag.flatMap((oldId) => {
    const id = idAfterMerges('tag', oldId, find);
    const named = id === oldId ? [] : parts.filter((part) => part.includes(id));
    return named.map((part) => part.replace(id, oldId));
  });
}

function planChange(
  edit: Edit,
  stamp: RecordStamp,
  entry: ShownRecord,
  onScreen: ShownRecord,
  find: Find,
): Planned {
  const { kind, mergedInto, isUndo } = edit;
  const shown = entry.record;
  const seen: Fields = edit.seen ?? onScreen.record;
  if (isUndo && shown.deleted !== seen.deleted) return { saved: entry, changes: [] };

  const fields = stamp.deleted ? {} : edit.fields;
  const { edited, parts, unseen } = editFields(kind, shown, { fields, seen, isUndo });
  // Only a pilot who has seen that a record is merged can delete it or merge it elsewhere instead.
  const mayRemerge = !entry.mergedInto || (edit.seen && seen.deleted);
  const lifeChanges =
    shown.deleted !== stamp.deleted || (mergedInto !== entry.mergedInto && mayRemerge);
  if (parts.length === 0 && !lifeChanges) return { saved: entry, changes: [] };

  const written = [...parts, ...partsUnderOldIds(entry, parts, find)];
  // A field that is written only along with its group keeps naming the aircraft or tag that it did.
  const untouched = written.filter((part) => sameValue(edited[part], (shown as Fields)[part]));
  const from = { ...edited, ...pickFields(entry.asWritten ?? {}, untouched) };
  const record = { ...copyParts(kind, written, { from, onto: asWritten(entry) }), ...stamp };
  const saved = { kind, record, mergedInto, basedOn: baseOf(entry) } as ShownRecord;

  const missedNews = stamp.deleted
    ? changedParts(kind, onScreen.record, shown).length > 0
    : shown.deleted && !seen.deleted;
  const blind =
    unseen.length > 0 || missedNews ? [{ ...saved, parts: unseen, overUnseen: true }] : [];
  const rest = written.filter((part) => !unseen.includes(part));
  const changes = rest.length === 0 && blind[0] ? blind : [...blind, { ...saved, parts: rest }];

  const names = fieldsOfParts(parts);
  const undo = {
    kind,
    // The server keeps no tombstone of a record that it never took, so Undo may need all of it.
    fields: stamp.deleted ? shown : { ...pickFields(shown, names), id: shown.id },
    seen: { ...edited, deleted: stamp.deleted },
    isUndo: true,
    deleted: shown.deleted,
    mergedInto: entry.mergedInto,
  } as Edit;
  return { saved, changes, undo };
}

/** Writes no field, but keeps a record from a delete that was made earlier elsewhere. */
function keptAlive(entry: ShownRecord, updatedAt: string): NewChange {
  const record = { ...asWritten(entry), updatedAt };
  return { kind: entry.kind, record, parts: [], basedOn: baseOf(entry) } as unknown as NewChange;
}

/** The changes that a save queues. Throws the first rule that any edit breaks. */
export function planSave(edits: readonly Edit[], context: SaveContext): SavePlan {
  const ids = edits.map(({ fields }) => fields.id);
  const findCurrent = finderOf(context.current, ids);
  const findOnScreen =
    context.onScreen === context.current ? findCurrent : finderOf(context.onScreen, ids);
  const savedNow = new Map<string, ShownRecord>();
  const find: Find = (kind, id) => savedNow.get(`${kind}/${id}`) ?? findCurrent(kind, id);
  const requirements = context.current.filter(({ kind }) => kind === 'requirement');
  const updatedAt = context.madeAt.toISOString();

  function planEdit(edit: Edit): Planned | undefined {
    const { kind } = edit;
    const id = kind === 'profile' ? PROFILE_ID : (edit.fields.id ?? context.newId());
    const stamp = { id, updatedAt, deleted: Boolean(edit.deleted || edit.mergedInto) };
    const blank = kind === 'profile' ? { ...blankProfile(), basedOn: null } : undefined;
    const found = find(kind, id) ?? findOnScreen(kind, id) ?? blank;
    if (!found) return stamp.deleted ? undefined : planCreation(edit, stamp);

    const entry = repointRecord(found, find);
    const earlier = findOnScreen(kind, id) ?? blank ?? found;
    const isStale = earlier !== found && !savedNow.has(recordKey(entry));
    return planChange(edit, stamp, entry, isStale ? earlier : entry, find);
  }

  const plan: SavePlan = { changes: [], records: [], undo: [] };
  function add(planned: Planned | undefined): void {
    if (!planned) return;
    const { saved, changes, undo } = planned;
    for (const change of changes) {
      const besides = change.parts ? undefined : requirementsLike(change, requirements);
      plan.changes.push({ ...change, besides });
    }
    if (saved.kind === 'requirement') requirements.push(saved);
    savedNow.set(recordKey(saved), saved);
    const { kind, record } = repointRecord(saved, find);
    plan.records.push({ kind, record } as KindedRecord);
    if (undo) plan.undo.push(undo);
  }

  for (const edit of edits) {
    const wasMerged = edit.kind === 'aircraft' && find(edit.kind, edit.fields.id ?? '')?.mergedInto;
    add(planEdit(edit));
    if (wasMerged) for (const each of partedHours(context.current, find)) add(planEdit(each));
  }
  for (const { entry, edit } of restOfSorties(plan, context.current, findCurrent)) {
    const stamp = { id: entry.record.id, updatedAt, deleted: false };
    const planned = planChange(edit, stamp, entry, entry, find);
    if (planned.undo) add(planned);
    else plan.changes.push(keptAlive(entry, updatedAt));
  }
  for (const change of plan.changes) {
    if (change.kind === 'flight' && change.parts) change.withSortie = true;
  }
  plan.undo.reverse();
  return plan;
}
