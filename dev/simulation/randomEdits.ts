import { RECORD_KINDS, shiftDays, type Day, type KindedRecord } from '@rotorbook/domain';
import { LIST_OF_KIND, type Edit, type LogbookView } from '@rotorbook/sync';

import type { Random } from '../sample/random';

// Few names, so that devices often create the same one apart.
const MODELS = ['UH60M', 'CH47F', 'AH64E', 'UH72A'];
const TAG_NAMES = ['Hoist', 'HOIST', 'Sling load', 'Dust', 'Deck'];

type Moment = { random: Random; logbook: LogbookView; today: Day; serial: number };

/** The text by which a record shows which edit made it. */
export function markOf({ kind, record }: KindedRecord): string {
  switch (kind) {
    case 'profile':
      return record.displayName;
    case 'aircraft':
      return record.designation;
    case 'tag':
      return record.color;
    case 'requirement':
      return record.name;
    case 'brought_forward':
      return String(record.tenths.day);
    case 'flight':
      return `${record.notes} ${record.date} ${record.tenths.day}`;
  }
}

/** Hyphens and dashes are no part of an aircraft's name, so they can spell a number. */
const inDashes = (serial: number) => serial.toString(2).replaceAll('0', '-').replaceAll('1', '–');

function newFields({ random, logbook, today, serial }: Moment): Edit {
  const mark = `edit ${serial}`;
  const kind =
    logbook.aircraft.length === 0
      ? 'aircraft'
      : random.pick([...RECORD_KINDS, 'flight', 'flight'] as const);
  if (kind === 'profile') return { kind, fields: { displayName: mark } };
  if (kind === 'aircraft')
    return { kind, fields: { designation: random.pick(MODELS) + inDashes(serial) } };
  if (kind === 'tag') return { kind, fields: { name: random.pick(TAG_NAMES), color: mark } };

  const aircraftId = random.pick(logbook.aircraft).id;
  const tagIds = logbook.tags.filter(() => random.chance(0.5)).map(({ id }) => id);
  switch (kind) {
    case 'brought_forward':
      return { kind, fields: { aircraftId, asOf: '2020-01-31', tenths: { day: serial } } };
    case 'requirement': {
      const scope = { aircraftIds: [aircraftId], tagId: tagIds[0] };
      return {
        kind,
        fields: {
          kind: 'currency',
          name: mark,
          windowDays: 60,
          category: scope.tagId ? 'tag' : 'total',
          ...scope,
        },
      };
    }
    case 'flight': {
      // On a device whose clock is fast this may be a future day, which the server refuses.
      const date = shiftDays(today, -random.between(0, 20));
      const tenths = { day: random.between(1, 60) };
      return {
        kind,
        fields: { date, aircraftId, tagIds, tenths, dutyPosition: 'PC', notes: mark },
      };
    }
  }
}

/** Creates a record of any kind, or edits or deletes one that the device shows. */
export function randomEdit(moment: Moment): Edit {
  const { random, logbook } = moment;
  const edit = newFields(moment);
  if (edit.kind === 'profile') return edit;
  const shown = logbook[LIST_OF_KIND[edit.kind]];
  if (shown.length === 0 || random.chance(0.35)) return edit;
  const record = random.pick<{ id: string }>(shown);
  return (
    random.chance(0.25)
      ? { ...edit, fields: record, deleted: true }
      : { ...edit, fields: { ...edit.fields, id: record.id } }
  ) as Edit;
}
