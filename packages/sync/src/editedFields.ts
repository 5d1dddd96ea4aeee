import {
  changedParts,
  copyParts,
  fieldNamesOf,
  fieldOfPart,
  isObject,
  omitFields,
  pickFields,
  readEdited,
  readKnown,
  sameValue,
  type Fields,
  type RecordKind,
} from '@rotorbook/domain';

const NEEDS_UPDATE = 'Update the app to change this.';

/** Throws the first rule that the fields break. */
export function validated(kind: RecordKind, stored: Fields, given: Fields): Fields {
  const read = readEdited(kind, stored, given);
  if ('problem' in read) throw new Error(read.problem);
  return read.record;
}

/** The record as this version reads it before and after an edit. One reading does for most edits. */
function readings(kind: RecordKind, shown: Fields, given: Fields) {
  const read = readEdited(kind, shown, given);
  if ('record' in read) {
    const typed: Fields = read.record;
    const stays = (name: string) => name in given || sameValue(typed[name], shown[name]);
    if (fieldNamesOf(kind).every(stays)) return { known: typed, typed };
  }
  const { known, unknown } = readKnown(kind, shown);
  if (!known && !unknown.every((name) => name in given)) throw new Error(NEEDS_UPDATE);
  return { known, typed: validated(kind, omitFields(shown, unknown), given) };
}

/** `shown` with the given fields in their stored spelling. What this version cannot read stays. */
function withGiven(kind: RecordKind, shown: Fields, given: Fields): Fields {
  const { known, typed } = readings(kind, shown, given);
  const edited = { ...shown };
  for (const name of fieldNamesOf(kind)) {
    const [value, old] = [typed[name], shown[name]];
    if (!(name in given) && sameValue(value, known?.[name])) continue;
    edited[name] = isObject(value) && isObject(old) ? { ...old, ...value } : value;
  }
  return edited;
}

type Typing = { fields: Fields; seen: Fields; isUndo?: boolean };

/**
 * What the pilot changed from `seen` to `fields`, laid on the record as it is shown now. Gives the
 * new fields, the parts that differ, and those of them that had changed since the pilot saw them.
 */
export function editFields(kind: RecordKind, shown: Fields, { fields, seen, isUndo }: Typing) {
  const touched = fieldNamesOf(kind).filter(
    (name) =>
      fields[name] !== undefined &&
      !sameValue(fields[name], seen[name] === undefined ? shown[name] : seen[name]),
  );
  if (touched.length === 0) return { edited: shown, parts: [], unseen: [] };

  const typed = withGiven(kind, shown, pickFields(fields, touched));
  const started = { ...shown, ...pickFields(seen, touched) };
  const syncedIn = changedParts(kind, started, shown);
  const wanted = changedParts(kind, started, typed).filter(
    (part) => !isUndo || !syncedIn.includes(part),
  );
  const edited = copyParts(kind, wanted, { from: typed, onto: shown });
  const changed = changedParts(kind, shown, edited);
  // A tag that is off only because it was just deleted must stay off if it is restored.
  const parts = [...new Set([...changed, ...wanted.filter((part) => part !== fieldOfPart(part))])];
  return { edited, parts, unseen: changed.filter((part) => syncedIn.includes(part)) };
}
