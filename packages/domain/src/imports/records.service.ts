import { aircraftKey } from '../aircraft/aircraft.service';
import type { Aircraft } from '../aircraft/aircraft.validation';
import { newAircraftFields } from '../aircraft/knownModels.service';
import { broughtForwardSchema } from '../broughtForward/broughtForward.validation';
import { formatDay } from '../day/day.format';
import type { Day } from '../day/day.types';
import { wordKey } from '../flight/flight.choices';
import { flightContextProblems, type Flight } from '../flight/flight.validation';
import { loggedAfter, sortieTenths } from '../flight/sortie.service';
import type { KindedRecord } from '../record/record.kinds';
import type { Logbook } from '../record/record.types';
import { tagKey } from '../tag/tag.service';
import { restoredRecords, type Stamper } from './backup/restore.service';
import { groupedBy } from './grouping';
import type { Unreadable } from './imports.types';
import type {
  ImportBroughtForward,
  ImportConfirmation,
  ImportFlight,
  NamedAircraft,
} from './imports.validation';

export type RecordContext = {
  logbook: Omit<Logbook, 'flights'>;
  today: Day;
  tagColors: readonly string[];
  stamp: Stamper;
};

export type Catalog = ReturnType<typeof catalogOf>;

/** Finds aircraft and tags by name. Those that the logbook lacks are added to `created`. */
export function catalogOf(
  { logbook, tagColors, stamp }: Omit<RecordContext, 'today'>,
  created: KindedRecord[] = [],
) {
  const fleet = new Map(logbook.aircraft.map((each) => [aircraftKey(each.designation), each]));
  const tags = new Map(logbook.tags.map((each) => [tagKey(each.name), each]));
  for (const { kind, record } of created.filter((each) => !each.record.deleted)) {
    if (kind === 'aircraft') fleet.set(aircraftKey(record.designation), record);
    if (kind === 'tag') tags.set(tagKey(record.name), record);
  }

  function aircraftOf({
    aircraft: designation,
    simulator,
    aircraftFacts,
  }: NamedAircraft): Aircraft {
    const known = fleet.get(aircraftKey(designation));
    if (known) return known;
    const { simulates, ...facts } = aircraftFacts ?? {};
    const record: Aircraft = { ...newAircraftFields(designation), ...facts, ...stamp() };
    record.simulator = simulator ?? record.simulator;
    fleet.set(aircraftKey(designation), record);
    if (simulates) record.simulatesId = aircraftOf({ aircraft: simulates }).id;
    created.push({ kind: 'aircraft', record });
    return record;
  }

  function tagIdOf(name: string): string {
    const known = tags.get(tagKey(name));
    if (known) return known.id;
    const record = {
      name,
      color: tagColors[tags.size % tagColors.length] ?? '',
      archived: false,
      ...stamp(),
    };
    tags.set(tagKey(name), record);
    created.push({ kind: 'tag', record });
    return record.id;
  }

  function flightOf(flight: ImportFlight): Flight {
    const {
      aircraft,
      simulator,
      aircraftFacts,
      tags: names,
      tagCounts,
      previewed,
      id,
      ...fields
    } = flight;
    return {
      aircraftId: aircraftOf(flight).id,
      tagIds: [...new Set([...names, ...tagCounts.map(({ tag }) => tag)].map(tagIdOf))],
      tagCounts: tagCounts.map(({ tag, ...count }) => ({ tagId: tagIdOf(tag), ...count })),
      source: 'import',
      ...fields,
      ...stamp(id),
    };
  }

  return { created, aircraftOf, tagIdOf, flightOf };
}

/** Oldest first, as they were flown. Many logbooks list the newest first, but never a sortie's parts. */
function inLoggingOrder(flights: readonly ImportFlight[]): readonly ImportFlight[] {
  const isNewestFirst = (flights[0]?.date ?? '') > (flights.at(-1)?.date ?? '');
  return isNewestFirst
    ? [...groupedBy(flights, (flight) => flight.sortieId ?? flight).values()].reverse().flat()
    : flights;
}

/** An aircraft has one entry of hours brought forward, so its catch-up rows are added up. */
function catchUpEntries(
  rows: readonly ImportBroughtForward[],
  catalog: Catalog,
  { logbook, stamp }: RecordContext,
) {
  const byAircraft = groupedBy(rows, (row) => catalog.aircraftOf(row).id);
  for (const { aircraftId } of logbook.broughtForward) byAircraft.delete(aircraftId);
  return [...byAircraft].map(([aircraftId, own]) => {
    const byDuty = groupedBy(
      own.flatMap(({ duties }) => duties),
      ({ dutyPosition }) => wordKey(dutyPosition),
    );
    return broughtForwardSchema.safeParse({
      ...stamp(),
      aircraftId,
      asOf: own
        .map(({ asOf }) => asOf)
        .sort()
        .at(-1),
      tenths: sortieTenths(own),
      duties: [...byDuty.values()].map((same) => ({
        ...same[0],
        tenths: same.reduce((sum, { tenths }) => sum + tenths, 0),
      })),
    });
  });
}

/** The records to save: the flights, and whatever else comes with them. One bad flight stops them all. */
export function importedRecords(
  {
    flights: rows,
    broughtForward = [],
    restore,
  }: Pick<ImportConfirmation, 'flights' | 'broughtForward' | 'restore'>,
  context: RecordContext,
): { flights: Flight[]; others: KindedRecord[] } | Unreadable {
  const { logbook, today, stamp } = context;
  const catalog = catalogOf(context, restore && restoredRecords(restore, logbook, stamp));
  // An aircraft's own rows say more of it than a simulator's mention does.
  for (const row of rows) if (!row.simulator) catalog.aircraftOf(row);
  // A new tag is spelled as the file first has it.
  for (const { tags } of rows) tags.forEach(catalog.tagIdOf);

  const flights: Flight[] = [];
  for (const row of inLoggingOrder(rows)) {
    const [problem] = flightContextProblems(row, { today, aircraft: catalog.aircraftOf(row) });
    if (problem)
      return { problem: `${problem.message} (${formatDay(row.date)}). Nothing was imported.` };
    const flight = catalog.flightOf(row);
    flight.loggedAt = loggedAfter(
      row.loggedAt ?? flight.updatedAt,
      row.loggedAt ? 0 : flights.length,
    );
    flights.push(flight);
  }
  for (const { data, error } of catchUpEntries(broughtForward, catalog, context)) {
    if (!data) return { problem: `${error.issues[0]?.message}. Nothing was imported.` };
    catalog.created.push({ kind: 'brought_forward', record: data });
  }
  return { flights, others: catalog.created };
}
