import { newestFirst } from '../../flight/flight.service';
import { profileFieldsSchema } from '../../profile/profile.validation';
import type { KindedRecord, RecordKind, RecordOf } from '../../record/record.kinds';
import type { Logbook } from '../../record/record.types';
import { writeCsv } from '../../reports/csv.format';
import { repointRecord } from '../../sync/references.service';
import type { SyncedRecord } from '../../sync/sync.types';
import { CIVIL_COLUMNS } from './civilCsv.format';
import { OWN_COLUMNS, type ExportColumn } from './ownCsv.format';

type FlightRecords = Pick<Logbook, 'profile' | 'aircraft' | 'tags' | 'flights'>;

function flightsUnder(columns: readonly ExportColumn[], records: FlightRecords): string {
  const fleet = new Map(records.aircraft.map((each) => [each.id, each]));
  const tagNames = new Map(records.tags.map((tag) => [tag.id, tag.name]));
  const tagName = (id: string) => tagNames.get(id);
  const rows = records.flights.map((flight) => {
    const aircraft = fleet.get(flight.aircraftId);
    const simulates = fleet.get(aircraft?.simulatesId ?? '')?.designation;
    const named = { flight, aircraft, simulates, tagName, dutyRoles: records.profile.dutyRoles };
    return columns.map(([, cell]) => cell(named) ?? '');
  });
  return writeCsv([columns.map(([heading]) => heading), ...rows.reverse()]);
}

/** Every flight, oldest first, in the columns that the importer reads back. */
export const flightsAsCsv = (records: FlightRecords) => flightsUnder(OWN_COLUMNS, records);

export const flightsAsCivilCsv = (records: FlightRecords) => flightsUnder(CIVIL_COLUMNS, records);

/** The server's logbook as it will stand once a device's queued changes arrive, merges included. */
export function withQueuedRecords(saved: Logbook, queued: readonly SyncedRecord[]): Logbook {
  const byId = new Map(queued.map((each) => [each.record.id, each]));

  function overlaid<Kind extends RecordKind>(kind: Kind, held: readonly RecordOf<Kind>[]) {
    const records = new Map<string, KindedRecord['record']>(
      held.map((record) => [record.id, record]),
    );
    for (const { record } of queued.filter((each) => each.kind === kind)) {
      const rival = records.get(record.id);
      if (!rival || Date.parse(rival.updatedAt) <= Date.parse(record.updatedAt))
        records.set(record.id, record);
    }
    return [...records.values()]
      .filter((record) => !record.deleted)
      .map(
        (record) =>
          repointRecord({ kind, record } as SyncedRecord, (_, id) => byId.get(id) as never)
            .record as RecordOf<Kind>,
      );
  }

  const profile = queued.find(({ kind }) => kind === 'profile')?.record;
  return {
    profile: profile ? profileFieldsSchema.parse(profile) : saved.profile,
    aircraft: overlaid('aircraft', saved.aircraft),
    tags: overlaid('tag', saved.tags),
    requirements: overlaid('requirement', saved.requirements),
    broughtForward: overlaid('brought_forward', saved.broughtForward),
    flights: overlaid('flight', saved.flights).sort(newestFirst),
  };
}
