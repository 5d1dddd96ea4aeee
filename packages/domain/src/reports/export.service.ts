import { newestFirst } from '../flight/flight.service';
import { EXPORT_HEADINGS, exportCells } from '../imports/export.format';
import type { KindedRecord } from '../record/record.kinds';
import type { RecordStamp } from '../record/record.validation';
import { writeCsv } from './csv.format';
import type { FlightRecords } from './report.validation';

/** Every flight, oldest first, in the columns that the importer reads back. */
export function flightsAsCsv({ aircraft, tags, flights }: FlightRecords): string {
  const aircraftById = new Map(aircraft.map((each) => [each.id, each]));
  const tagNames = new Map(tags.map((tag) => [tag.id, tag.name]));
  const rows = flights.map((flight) =>
    exportCells(
      flight,
      aircraftById.get(flight.aircraftId),
      flight.tagIds.flatMap((id) => tagNames.get(id) ?? []),
    ),
  );
  return writeCsv([EXPORT_HEADINGS, ...rows.reverse()]);
}

function overlay<Each extends RecordStamp>(saved: readonly Each[], queued: Each[]): Each[] {
  const records = new Map(saved.map((record) => [record.id, record]));
  for (const record of queued) {
    const rival = records.get(record.id);
    if (rival && Date.parse(rival.updatedAt) > Date.parse(record.updatedAt)) continue;
    records.set(record.id, record);
  }
  return [...records.values()].filter((record) => !record.deleted);
}

/** The server's records as they will stand once a device's queued changes arrive. */
export function withQueuedRecords(
  saved: FlightRecords,
  queued: readonly KindedRecord[],
): FlightRecords {
  const aircraft = queued.flatMap((each) => (each.kind === 'aircraft' ? each.record : []));
  const tags = queued.flatMap((each) => (each.kind === 'tag' ? each.record : []));
  const flights = queued.flatMap((each) => (each.kind === 'flight' ? each.record : []));
  return {
    aircraft: overlay(saved.aircraft, aircraft),
    tags: overlay(saved.tags, tags),
    flights: overlay(saved.flights, flights).sort(newestFirst),
  };
}
