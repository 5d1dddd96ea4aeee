import {
  RECORD_KINDS,
  shiftDays,
  type Fields,
  type KindedRecord,
  type RecordKind,
} from '@rotorbook/domain';
import { restoringEdits, type Edit, type LogbookView } from '@rotorbook/sync';

import { recordsOfLogbook } from '../sample/logbookRecords';
import type { Random } from '../sample/random';

// Few names, so that devices often create the same one apart.
const MODELS = ['UH-60M', 'uh60m', 'CH-47F', 'AH-64E', 'UH-72A'];
const TAG_NAMES = ['Hoist', 'HOIST', 'Sling load', 'Dust'];
const REQUIREMENT_NAMES = ['Aircraft currency', 'NVG currency'];

/** These are deleted and restored but never renamed or merged, so their flights can be foretold. */
export const STEADY_TAGS = ['Deck', 'Mountain'];

/** No two edits give one of these fields the same value, so a value shows which edit it came from. */
export const TRACED_FIELDS: Record<RecordKind, string[]> = {
  profile: ['displayName', 'rank'],
  aircraft: [],
  tag: ['color'],
  requirement: ['windowDays', 'minTenths'],
  brought_forward: ['tenths'],
  flight: ['date', 'tenths', 'notes', 'route'],
};

type Moment = { random: Random; logbook: LogbookView; serial: number };

/** The ways to change a record of a kind. A new record takes them all. */
function choicesFor(kind: RecordKind, { random, logbook, serial }: Moment, old: Fields): Fields[] {
  const text = `edit ${serial}`;
  const aircraft = () => random.pick(logbook.aircraft);
  switch (kind) {
    case 'profile':
      return [{ displayName: text }, { rank: text }];
    case 'aircraft':
      return [{ designation: random.pick(MODELS) }, { simulator: random.chance(0.3) }];
    case 'tag': {
      const isSteady = STEADY_TAGS.includes(String(old.name));
      return [{ color: text }, isSteady ? { color: text } : { name: random.pick(TAG_NAMES) }];
    }
    case 'requirement':
      return [
        { name: random.pick(REQUIREMENT_NAMES) },
        { aircraftIds: [aircraft().id] },
        { windowDays: serial },
        { kind: 'currency', category: 'total', minTenths: serial },
      ];
    case 'brought_forward':
      return [{ aircraftId: aircraft().id, asOf: '2020-01-31', tenths: { day: serial } }];
    case 'flight': {
      const { id: aircraftId, simulator } = aircraft();
      const [day, night] = [1 + (serial % 100), 1 + Math.floor(serial / 100)];
      const slices = [
        { symbol: 'D', tenths: day },
        { symbol: 'N', tenths: night },
      ];
      const hours = simulator
        ? { tenths: { sim: 1 + (serial % 240) }, slices: [] }
        : { tenths: { day, night }, slices: random.chance(0.5) ? slices : [] };
      const carried = new Set(old.tagIds as string[] | undefined);
      const tags = logbook.tags.filter(({ id }) => carried.has(id) !== random.chance(0.4));
      // The server refuses a day that has yet to come.
      const date = shiftDays(random.chance(0.15) ? '2100-01-01' : '2026-01-01', -serial);
      return [
        { date },
        { aircraftId, ...hours },
        { notes: text, dutyPosition: 'PC' },
        { route: text },
        { tagIds: tags.map(({ id }) => id) },
      ];
    }
  }
}

const canMerge = ({ kind, record }: KindedRecord) =>
  kind === 'aircraft' || (kind === 'tag' && !STEADY_TAGS.includes(record.name));

/** Creates a record of any kind, or edits, deletes, merges or restores one that the device shows. */
export function randomEdits(moment: Moment): Edit[] {
  const { random, logbook } = moment;
  if (logbook.deleted.length > 0 && random.chance(0.08)) {
    return restoringEdits([random.pick(logbook.deleted)], logbook);
  }
  const kinds = [...RECORD_KINDS, 'flight', 'flight', 'flight'] as const;
  const kind = logbook.aircraft.length === 0 ? 'aircraft' : random.pick(kinds);
  const shown = recordsOfLogbook(logbook, new Date(0)).filter((each) => each.kind === kind);
  if (shown.length === 0 || random.chance(kind === 'flight' ? 0.1 : 0.3)) {
    return [{ kind, fields: Object.assign({}, ...choicesFor(kind, moment, {})) }];
  }

  const [picked, another] = [random.pick(shown), random.pick(shown)];
  const { id } = picked.record;
  if (kind !== 'profile' && random.chance(0.15)) return [{ kind, fields: { id }, deleted: true }];
  if (picked !== another && canMerge(picked) && canMerge(another) && random.chance(0.3)) {
    return [{ kind, fields: { id }, mergedInto: another.record.id }];
  }
  const choices = choicesFor(kind, moment, picked.record);
  return [{ kind, fields: { id, ...random.pick(choices), ...random.pick(choices) } }];
}
