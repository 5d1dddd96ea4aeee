import type { Fields } from '../record/record.kinds';
import { fieldNamesOf } from '../record/record.merges';
import { pickFields } from '../record/values.service';
import { readEdited, type Problem } from './change.validation';
import { conflictsOver, withConflicts } from './conflict.service';
import {
  changedMembers,
  copyParts,
  differsIn,
  fieldOfPart,
  groupOfField,
  isSetField,
  valueOfPart,
} from './parts.service';
import type { StoredRecord } from './sync.types';
import type { SentChange } from './sync.validation';
import type { Ranking } from './timing.service';
import {
  isMergedByPilot,
  lastWriteOf,
  LIFE_PARTS,
  MERGE_PART,
  nextVersion,
  writesOf,
  writtenFields,
} from './writes.service';

export type Life = { deleted: boolean; mergedInto?: string };

export type Merge = {
  stored: StoredRecord;
  outcome: 'applied' | 'superseded';
  /** The stored record is just what the change would have made of it. */
  asSent: boolean;
  /** The record had a change that this one did not know of. */
  apart: boolean;
};

/** The members that a change writes: those that it names, or else those in which its list differs. */
function membersWritten(held: StoredRecord, change: SentChange, sent: Fields, field: string) {
  const { kind } = held;
  const [fields, writes] = [writtenFields(held), writesOf(held)];
  const named = change.members?.filter((part) => part.startsWith(`${field}/`)) ?? [];
  const isKnown = (part: string) =>
    (writes[part] ?? valueOfPart(kind, sent, part) ?? valueOfPart(kind, fields, part)) !==
    undefined;
  if (named.length > 0) return named.filter(isKnown);
  return changedMembers(kind, fields, sent, field);
}

function partsWritten(held: StoredRecord, change: SentChange, given: Fields, ranking: Ranking) {
  // A list made on an older copy cannot speak for members that were added or removed since.
  const isBehindOn = (part: string) => {
    const write = writesOf(held)[part];
    return change.basedOn && !change.members && write && ranking.against(write).apart;
  };
  return Object.keys(given).flatMap((field) =>
    isSetField(held.kind, field)
      ? membersWritten(held, change, given, field).filter((part) => !isBehindOn(part))
      : field,
  );
}

/**
 * A pilot's merge outranks an edit or delete made apart from it, even a later one. It has also joined
 * the hours brought forward, and undoing half of it could count those twice.
 */
function rankLife(held: StoredRecord, life: Life, ranking: Ranking) {
  const { wins, apart } = ranking.against(lastWriteOf(held, 'mergedInto'));
  const merges = Boolean(life.mergedInto);
  const wasMerged = Boolean(held.mergedInto) && isMergedByPilot(held);
  return { wins: apart && merges !== wasMerged ? merges : wins, apart };
}

/** 1.0.0 stored whole records, so only a part's value shows that such a write did not change it. */
function isAsSeen(held: StoredRecord, { seen }: SentChange, part: string): boolean {
  if (!seen) return false;
  const [writes, field] = [writesOf(held), fieldOfPart(part)];
  if (writes[part] ?? writes[field]) return false;
  const parts = part === field ? groupOfField(held.kind, field) : [part];
  return parts.every((each) => !differsIn(held.kind, writtenFields(held), seen, each));
}

/** Gives each part of a stored record to its latest write, and keeps what lost to an edit made apart. */
export function mergeChange(
  held: StoredRecord,
  change: SentChange,
  life: Life,
  ranking: Ranking,
): Merge | Problem {
  const { kind } = held;
  const before = writtenFields(held);
  const isDelete = life.deleted && !change.offeredBack;
  const given = isDelete ? {} : pickFields(change.record as Fields, fieldNamesOf(kind));
  const edited = isDelete ? { record: before } : readEdited(kind, before, given);
  if ('problem' in edited) return edited;

  const sent: Fields = { ...edited.record, deleted: life.deleted, mergedInto: life.mergedInto };
  const differs = (part: string) => differsIn(kind, before, sent, part);
  const rank = (part: string) => {
    if (LIFE_PARTS.includes(part)) return rankLife(held, life, ranking);
    if (isAsSeen(held, change, part)) return { wins: true, apart: false };
    return ranking.against(lastWriteOf(held, part));
  };
  const fieldParts = partsWritten(held, change, pickFields(sent, Object.keys(given)), ranking);
  const parts = [...fieldParts, ...LIFE_PARTS].filter(
    (part) => !change.offeredBack || differs(part),
  );
  const won = parts.filter((part) => rank(part).wins);
  const lost = parts.filter((part) => !won.includes(part) && differs(part));

  let after = copyParts(kind, won, { from: sent, onto: before });
  const asSent = !Object.keys(sent).some((field) => differsIn(kind, after, sent, field));
  if (!asSent && !isDelete) {
    const mixed = readEdited(kind, after, pickFields(after, ['tenths']));
    if ('problem' in mixed) return mixed;
    after = { ...after, ...mixed.record };
  }

  // A delete meets every edit that its device had not seen, whichever field that edit wrote.
  const missedAnEdit = () =>
    Object.values(writesOf(held)).some((write) => ranking.against(write).apart);
  const overwritten = won.filter(
    (part) => differs(part) && (rank(part).apart || (isDelete && missedAnEdit())),
  );
  const outranked = lost.filter((part) => rank(part).apart);
  const stillOpen = (held.conflicts ?? []).filter(
    (conflict) =>
      !ranking.followsOwnEditAt(Date.parse(conflict.madeAt)) ||
      !conflict.parts.every((part) => parts.includes(part)),
  );
  const conflicts = [
    ...stillOpen,
    ...conflictsOver(kind, overwritten, before, (part) => lastWriteOf(held, part)[0]),
    ...conflictsOver(kind, outranked, sent, () => ranking.madeAt),
  ];

  // A list with no base replaces the whole set, so it also outranks earlier additions still to come.
  const replacesSets = change.basedOn === undefined && !change.members && !change.offeredBack;
  const sets = Object.keys(given).filter(
    (field) => replacesSets && isSetField(kind, field) && rank(field).wins,
  );
  const merge = life.mergedInto && won.includes('mergedInto') ? [MERGE_PART] : [];
  const written = { parts: [...won, ...sets, ...merge], madeAt: ranking.madeAt };
  const next = written.parts.length > 0 ? nextVersion(held, after, written) : held;
  const tookAField = written.parts.some((part) => fieldOfPart(part) in given);
  const shows = after.deleted === life.deleted && (tookAField || lost.length === 0);
  return {
    stored: withConflicts(next, conflicts),
    outcome: shows ? 'applied' : 'superseded',
    asSent,
    apart: missedAnEdit(),
  };
}
