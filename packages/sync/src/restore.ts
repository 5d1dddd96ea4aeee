import {
  findAircraftNamed,
  findTagNamed,
  referencesOf,
  type KindedRecord,
} from '@rotorbook/domain';

import type { Edit } from './edits';
import type { LogbookView } from './logbookView';

/** An aircraft or tag whose name has been taken since joins the one that has it now. */
function namesakeOf({ kind, record }: KindedRecord, logbook: LogbookView) {
  if (kind === 'aircraft') return findAircraftNamed(logbook.aircraft, record.designation);
  return kind === 'tag' ? findTagNamed(logbook.tags, record.name) : undefined;
}

/** The hours brought forward that a restored entry replaces, since an aircraft has only one. */
export function entriesReplacedBy({ kind, record }: KindedRecord, logbook: LogbookView) {
  if (kind !== 'brought_forward') return [];
  return logbook.broughtForward.filter(({ aircraftId }) => aircraftId === record.aircraftId);
}

/** Restores deleted records with what they cannot do without. A flight can do without a tag. */
export function restoringEdits(records: readonly KindedRecord[], logbook: LogbookView): Edit[] {
  const neededIds = records.flatMap((each) => {
    const { aircraft, tag } = referencesOf(each);
    return each.kind === 'flight' ? aircraft : [...aircraft, ...tag];
  });
  const needed = logbook.deleted.filter(({ record }) => neededIds.includes(record.id));
  return [...needed, ...records].flatMap((each): Edit[] => [
    ...entriesReplacedBy(each, logbook).map(({ id }) => ({
      kind: each.kind,
      fields: { id },
      deleted: true,
    })),
    { kind: each.kind, fields: { id: each.record.id }, mergedInto: namesakeOf(each, logbook)?.id },
  ]);
}
