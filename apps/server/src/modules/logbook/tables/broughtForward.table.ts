import { column, hours, json, TIME_COLUMNS, type RecordTable } from './columns';

export const broughtForwardTable: RecordTable<'brought_forward'> = {
  name: 'brought_forward',
  fields: {
    aircraftId: column('aircraft_id', 'uuid'),
    ...TIME_COLUMNS,
    asOf: column('as_of', 'date'),
    duties: json('duties'),
    combatTenths: hours('combat_hrs'),
    imminentDangerTenths: hours('imminent_danger_hrs'),
    civilTenths: json('civil_tenths'),
    civilCounts: json('civil_counts'),
    joinedAircraftId: column('joined_aircraft_id', 'uuid'),
  },
};
