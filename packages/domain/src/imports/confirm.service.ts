import { aircraftKey, isSimulatorModel } from '../aircraft/aircraft.service';
import type { Aircraft } from '../aircraft/aircraft.validation';
import { formatDay } from '../day/day.format';
import type { Day } from '../day/day.types';
import { flightContextProblems, type Flight } from '../flight/flight.validation';
import type { KindedRecord } from '../record/record.kinds';
import type { Logbook } from '../record/record.types';
import type { RecordStamp } from '../record/record.validation';
import { tagKey } from '../tag/tag.service';
import type { Tag } from '../tag/tag.validation';
import { findDuplicates, type SavedFlown } from './duplicates.service';
import { groupedBy } from './grouping';
import { importHash } from './hash.service';
import type { Unreadable } from './imports.types';
import type { ImportFlight } from './imports.validation';

/** The revision of the oldest logbook that any of these flights was previewed against. */
export function previewedRevision(flights: readonly ImportFlight[]): number {
  return flights.reduce(
    (oldest, { previewed }) => Math.min(oldest, previewed?.revision ?? 0),
    Number.MAX_SAFE_INTEGER,
  );
}

/**
 * Leaves out the flights that have reached the logbook since their preview. What the preview saw,
 * the pilot has ruled on, so a ticked duplicate and a saved flight's true twin both stay.
 */
export function stillUnsaved(
  flights: readonly ImportFlight[],
  saved: readonly SavedFlown[],
): ImportFlight[] {
  const since = previewedRevision(flights);
  const seen = new Map(flights.map((flight) => [importHash(flight), flight.previewed?.twins ?? 0]));
  const arrivals = [...groupedBy(saved, importHash)].flatMap(([hash, twins]) =>
    twins
      .filter(({ revision }) => revision > since)
      .slice(0, Math.max(0, twins.length - (seen.get(hash) ?? 0))),
  );
  const { matches } = findDuplicates(flights, arrivals);
  return flights.filter((flight) => !matches.has(flight));
}

type RecordContext = Pick<Logbook, 'aircraft' | 'tags'> & {
  today: Day;
  tagColors: readonly string[];
  newStamp: () => RecordStamp;
};

/** The records to save: unknown aircraft and tags, then the flights. One bad flight stops them all. */
export function importedRecords(
  flights: readonly ImportFlight[],
  context: RecordContext,
): KindedRecord[] | Unreadable {
  const { today, tagColors, newStamp } = context;
  const fleet = new Map(context.aircraft.map((each) => [aircraftKey(each.designation), each]));
  const knownTags = new Map(context.tags.map((each) => [tagKey(each.name), each]));
  const records: KindedRecord[] = [];

  function createAircraft(
    designation: string,
    simulator = isSimulatorModel(designation),
  ): Aircraft {
    const record = { designation, simulator, archived: false, ...newStamp() };
    fleet.set(aircraftKey(designation), record);
    records.push({ kind: 'aircraft', record });
    return record;
  }

  function createTag(name: string): Tag {
    const color = tagColors[knownTags.size % tagColors.length] ?? '';
    const record = { name, color, archived: false, ...newStamp() };
    knownTags.set(tagKey(name), record);
    records.push({ kind: 'tag', record });
    return record;
  }

  for (const { aircraft: model, simulator, tags, previewed, ...fields } of flights) {
    const aircraft = fleet.get(aircraftKey(model)) ?? createAircraft(model, simulator);
    const [problem] = flightContextProblems(fields, { today, aircraft });
    if (problem)
      return { problem: `${problem.message} (${formatDay(fields.date)}). Nothing was imported.` };

    const tagIds = [
      ...new Set(tags.map((name) => (knownTags.get(tagKey(name)) ?? createTag(name)).id)),
    ];
    const record: Flight = {
      aircraftId: aircraft.id,
      tagIds,
      source: 'import',
      ...fields,
      ...newStamp(),
    };
    records.push({ kind: 'flight', record });
  }
  return records;
}
