import { aircraftKey, isSimulatorModel } from '../aircraft/aircraft.service';
import type { Aircraft } from '../aircraft/aircraft.validation';
import { newAircraftFields } from '../aircraft/knownModels.service';
import { formatDay } from '../day/day.format';
import type { Day } from '../day/day.types';
import { flightContextProblems, type Flight } from '../flight/flight.validation';
import type { KindedRecord } from '../record/record.kinds';
import type { Logbook } from '../record/record.types';
import type { RecordStamp } from '../record/record.validation';
import { tagKey } from '../tag/tag.service';
import type { Tag } from '../tag/tag.validation';
import type { Unreadable } from './imports.types';
import type { ImportFlight } from './imports.validation';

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
    const record = { ...newAircraftFields(designation), simulator, ...newStamp() };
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
