import type { Fields, RecordKind } from '../record/record.kinds';
import { pickFields, sameValue } from '../record/values.service';
import { differsIn, fieldOfPart, fieldsOfParts, groupOfField, isSetField } from './parts.service';
import type { Conflict, StoredRecord } from './sync.types';
import { LIFE_PARTS, writtenFields } from './writes.service';

const MAX_RECORD_CONFLICTS = 50;

/** One for each field, group or set in which `loser` lost a part, so that each can be taken alone. */
export function conflictsOver(
  kind: RecordKind,
  lostParts: readonly string[],
  loser: Fields,
  madeAtOf: (part: string) => number,
): Conflict[] {
  const byField = new Map<string | undefined, Conflict>();
  for (const part of lostParts) {
    const field = fieldOfPart(part);
    const fields = LIFE_PARTS.includes(field) ? LIFE_PARTS : groupOfField(kind, field);
    const members = lostParts.filter((other) => fieldOfPart(other) === field);
    const parts = isSetField(kind, field) ? members : fields;
    byField.set(fields[0], {
      id: `${fields[0]}-${madeAtOf(part)}`,
      parts,
      lost: pickFields(loser, fieldsOfParts(parts)),
      madeAt: new Date(madeAtOf(part)).toISOString(),
    });
  }
  return [...byField.values()];
}

/**
 * Keeps each losing edit for as long as the record holds another value. Two that lost the same value
 * both stay, since a device's later edit withdraws only its own.
 */
export function withConflicts(stored: StoredRecord, all: readonly Conflict[]): StoredRecord {
  if (all.length === 0 && !stored.conflicts) return stored;
  const fields = writtenFields(stored);
  const isRepeated = (conflict: Conflict, place: number) =>
    all.slice(place + 1).some((later) => sameValue(later, conflict));
  const open = all
    .filter((conflict, place) => !isRepeated(conflict, place))
    .filter(({ parts, lost }) => parts.some((part) => differsIn(stored.kind, lost, fields, part)))
    .slice(-MAX_RECORD_CONFLICTS);
  if (sameValue(open, stored.conflicts ?? [])) return stored;
  return { ...stored, conflicts: open.length > 0 ? open : undefined };
}
