import { aircraftKey } from '../aircraft/aircraft.service';
import type { Fields } from '../record/record.kinds';
import { isUnset } from '../record/values.service';
import { requirementKey } from '../requirement/requirement.service';
import { tagKey } from '../tag/tag.service';
import { readRecord } from './change.validation';
import { conflictsOver, withConflicts } from './conflict.service';
import type { WorkingSet } from './workingSet.service';
import { changedParts, copyParts, groupOfField, valueOfPart } from './parts.service';
import type { StoredRecord } from './sync.types';
import { lastWriteOf, nextVersion, writtenFields } from './writes.service';

// Twins are two records of one thing, as when each of two devices adds the same aircraft.

type TwinKind = 'aircraft' | 'tag' | 'requirement' | 'brought_forward';
type Twin = StoredRecord<TwinKind>;

export type TwinContext = {
  workingSet: WorkingSet;
  /** The records as they were before the push. */
  before: WorkingSet;
  /** What each new requirement's change gave as `besides`. */
  besides: ReadonlyMap<string, readonly string[]>;
};

/** Twins may differ in these without disagreeing. */
const IMMATERIAL = ['designation', 'name', 'createdOn', 'joinedAircraftId'];

/** Of twins in use and out of it, or flown and simulated, the first hides and refuses no hours. */
const ON_ONLY_IF_BOTH = ['archived', 'simulator'];

function keyOf({ kind, record }: Twin): string {
  if (kind === 'aircraft') return aircraftKey(record.designation);
  if (kind === 'tag') return tagKey(record.name);
  return kind === 'requirement' ? requirementKey(record) : record.aircraftId;
}

const disagreements = (a: Twin, b: Twin) =>
  changedParts(a.kind, a.record, b.record).filter((part) => !IMMATERIAL.includes(part));

/** Hours brought forward for another model, which the pilot merged into this one. */
function isOfOtherModel(entry: Twin, workingSet: WorkingSet): boolean {
  if (entry.kind !== 'brought_forward') return false;
  const [written, now] = [writtenFields(entry).aircraftId, entry.record.aircraftId].map((id) =>
    aircraftKey(workingSet.find('aircraft', String(id))?.record.designation ?? ''),
  );
  return written !== now;
}

/** The survivor takes what only its twin has set, and the later of what both have. */
function absorb(survivor: Twin, twin: Twin, workingSet: WorkingSet): StoredRecord {
  const { kind } = survivor;
  const [mine, theirs]: [Fields, Fields] = [survivor.record, twin.record];
  const madeAtOf = (side: Twin) => (part: string) => lastWriteOf(side, part)[0];
  const lacks = (side: Fields, part: string) =>
    groupOfField(kind, part).length === 1 && isUnset(valueOfPart(kind, side, part));
  const twinWins = (part: string) => {
    if (ON_ONLY_IF_BOTH.includes(part)) return !theirs[part];
    if (lacks(mine, part) || lacks(theirs, part)) return lacks(mine, part);
    return !isOfOtherModel(twin, workingSet) && madeAtOf(twin)(part) > madeAtOf(survivor)(part);
  };
  const taking = (parts: string[]) =>
    copyParts(kind, parts, { from: theirs, onto: writtenFields(survivor) });

  const differing = disagreements(survivor, twin);
  const won = differing.filter(twinWins);
  const parts = 'problem' in readRecord(kind, taking(won)) ? [] : won;
  const madeAt = Math.max(0, ...parts.map(madeAtOf(twin)));
  const next =
    parts.length > 0 ? nextVersion(survivor, taking(parts), { parts, madeAt }) : survivor;

  const told = differing.filter(
    (part) => part !== 'archived' && !lacks(mine, part) && !lacks(theirs, part),
  );
  const [overwritten, outranked] = [
    told.filter((part) => parts.includes(part)),
    told.filter((part) => !parts.includes(part)),
  ];
  return withConflicts(next, [
    ...(survivor.conflicts ?? []),
    ...conflictsOver(kind, overwritten, mine, madeAtOf(survivor)),
    ...conflictsOver(kind, outranked, theirs, madeAtOf(twin)),
  ]);
}

/** A pilot may keep two like requirements on purpose, so only one that was added unawares is merged. */
function survivorFor(twin: Twin, earlier: Twin[], { before, besides }: TwinContext) {
  if (twin.kind !== 'requirement') return earlier[0];
  const held = before.find(twin.kind, twin.record.id);
  if (held) return earlier.find(({ record }) => record.id === held.mergedInto);

  const seen = besides.get(twin.record.id);
  const same = earlier.find((other) => disagreements(other, twin).length === 0);
  if (!seen) return twin.asWritten && same;
  return same ?? earlier.find(({ record }) => !seen.includes(record.id));
}

/**
 * Of those with one key, the one that had it before the push stays; failing that, the first. The sum
 * that a merge made comes before both, so that the entries which it replaces keep their own hours.
 */
export function mergeTwins(kind: TwinKind, context: TwinContext): void {
  const { workingSet, before } = context;
  const rankOf = (each: Twin) => {
    if (each.kind === 'brought_forward' && each.record.joinedAircraftId) return -1;
    const earlier = before.find(kind, each.record.id);
    const hadKey = earlier?.record.deleted === false && keyOf(earlier) === keyOf(each);
    return (isOfOtherModel(each, workingSet) ? 2 : 0) + (hadKey ? 0 : 1);
  };
  const byKey = new Map<string, Twin[]>();
  for (const each of workingSet.live(kind)) {
    byKey.set(keyOf(each), [...(byKey.get(keyOf(each)) ?? []), each]);
  }

  for (const alike of byKey.values()) {
    const kept: Twin[] = [];
    for (const twin of alike.sort((a, b) => rankOf(a) - rankOf(b))) {
      const survivor = survivorFor(twin, kept, context);
      if (!survivor) {
        kept.push(twin);
        continue;
      }
      const merged = absorb(survivor, twin, workingSet) as Twin;
      kept[kept.indexOf(survivor)] = merged;
      workingSet.put(merged);
      const life = { deleted: true, mergedInto: survivor.record.id };
      workingSet.put(nextVersion(twin, { ...writtenFields(twin), ...life }));
    }
  }
}
