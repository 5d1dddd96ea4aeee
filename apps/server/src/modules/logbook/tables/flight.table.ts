import { importHash } from '@rotorbook/domain';

import { column, computed, instant, json, TIME_COLUMNS, type RecordTable } from './columns';

export const flightTable: RecordTable<'flight'> = {
  name: 'flights',
  fields: {
    aircraftId: column('aircraft_id', 'uuid'),
    ...TIME_COLUMNS,
    date: column('date', 'date'),
    tailNumber: column('tail_number'),
    mission: column('mission'),
    dutyPosition: column('duty_position'),
    crewSeat: column('crew_seat'),
    notes: column('notes'),
    source: column('source'),
    sortieId: column('sortie_id', 'uuid'),
    loggedAt: instant('logged_at'),
    slices: json('slices'),
    route: column('route'),
    counts: json('counts'),
    faaTenths: json('faa_tenths'),
    tagCounts: json('tag_counts'),
    tagIds: computed(`to_json(array(
        select tag_id from flight_tags
         where flight_tags.user_id = flights.user_id and flight_id = flights.id
         order by position))`),
  },
  derived: { column: 'import_hash', of: importHash },
};
