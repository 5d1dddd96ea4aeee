import type { ImportEntry } from '../imports.types';
import { DURATION_ROLES, type ColumnRole } from '../tables/columns.choices';
import { headingKey, headingKeys } from '../tables/headings.reader';
import { tidyPostFlight } from './postFlight.reader';

/** What sets one kind of table apart. Its other columns are read through the shared headings. */
export type TableFormat = {
  name: string;
  /** The headings that it is known by, in any order. */
  signature: string;
  /**
   * A `logbook` program writes one flight a row and nothing else. Official `records` also have
   * titles and totals. A `person` may also paste a row twice or leave a column's meaning open.
   */
  writtenBy: 'logbook' | 'records' | 'person';
  headings?: Partial<Record<ColumnRole, string>>;
  ownHeadingsOnly?: boolean;
  dayFirst?: boolean;
  /** Rewrites a row's cells in the usual spelling. */
  tidy?: (entry: ImportEntry) => void;
};

function tidyMinutes({ cells }: ImportEntry): void {
  for (const role of DURATION_ROLES) {
    const minutes = role && Number(/^(\d+)([.,]0+)?$/.exec(cells[role] ?? '')?.[1]);
    if (role && minutes)
      cells[role] = `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
  }
}

const PILOTLOG = {
  writtenBy: 'logbook',
  ownHeadingsOnly: true,
  dayFirst: true,
  tidy: tidyMinutes,
  headings: {
    date: 'mcc_DATE, PILOTLOG_DATE',
    aircraft: 'AC_MODEL',
    tail: 'AC_REG',
    aircraftClass: 'AC_CLASS',
    engine: 'AC_ENGTYPE',
    inSimulator: 'AC_ISSIM',
    catchUp: 'IS_PREVEXP',
    from: 'AF_DEP',
    to: 'AF_ARR',
    total: 'TIME_TOTAL',
    sim: 'TIME_TOTALSIM',
    night: 'TIME_NIGHT',
    weather: 'TIME_ACTUAL',
    hood: 'TIME_HOOD',
    pic: 'TIME_PIC',
    sic: 'TIME_SIC',
    instructor: 'TIME_INSTRUCTOR',
    dual: 'TIME_DUAL',
    crossCountry: 'TIME_XC',
    dayLandings: 'LDG_DAY',
    nightLandings: 'LDG_NIGHT',
    approaches: 'APP_1',
    holds: 'HOLDING',
    notes: 'REMARKS',
  },
} satisfies Partial<TableFormat>;

/** Its text is taken as it stands, and a blank civil time stays blank. */
export const OWN_FORMAT: TableFormat = {
  name: 'Rotorbook flights',
  signature: 'Aircraft Is Simulator',
  writtenBy: 'person',
  headings: {
    id: 'ID',
    slices: 'Slices',
    tagCounts: 'Tag Counts',
    civil: 'Aircraft Is Civil',
    engines: 'Engines',
    simulates: 'Simulates',
    loggedAt: 'Logged At',
  },
};

const SPREADSHEET: TableFormat = { name: 'Spreadsheet', signature: '', writtenBy: 'person' };

const FORMATS: TableFormat[] = [
  OWN_FORMAT,
  {
    name: 'ForeFlight',
    signature: 'AircraftID, TypeCode, TotalTime',
    writtenBy: 'logbook',
    headings: {
      total: 'TotalTime',
      inSimulator: 'equipType (FAA), EquipmentType',
      aircraftClass: 'aircraftClass (FAA), Class',
      dayLandings: 'DayLandingsFullStop',
      nightLandings: 'NightLandingsFullStop',
      notes: 'PilotComments',
    },
    tidy({ cells }) {
      cells.notes &&= cells.notes.replace(/^"([^]*)"$/, '$1').replace(/""/g, '"');
    },
  },
  {
    name: 'MyFlightbook',
    signature: 'Tail Number, Total Flight Time, Ground Simulator, X-Country',
    writtenBy: 'logbook',
    headings: { total: 'Total Flight Time', tail: 'Tail Number', notes: 'Comments' },
    tidy({ cells }) {
      cells.aircraft &&= cells.aircraft.replace(/,.*/, '');
      cells.tail &&= cells.tail.replace(/^#.*/, '');
    },
  },
  {
    name: 'LogTen',
    signature: 'flight_flightDate, flight_totalTime',
    writtenBy: 'logbook',
    ownHeadingsOnly: true,
    headings: {
      date: 'flight_flightDate',
      aircraft: 'aircraftType_model',
      typeCode: 'aircraftType_type',
      tail: 'aircraft_aircraftID',
      aircraftClass: 'aircraftType_selectedAircraftClass',
      engine: 'aircraftType_selectedEngineType',
      inSimulator: 'aircraftType_selectedCategory',
      from: 'flight_from',
      route: 'flight_route',
      to: 'flight_to',
      total: 'flight_totalTime',
      sim: 'flight_simulator',
      night: 'flight_night',
      nvg: 'flight_nightVisionGoggle',
      weather: 'flight_actualInstrument',
      hood: 'flight_simulatedInstrument',
      pic: 'flight_pic',
      sic: 'flight_sic',
      instructor: 'flight_dualGiven',
      dual: 'flight_dualReceived',
      solo: 'flight_solo',
      crossCountry: 'flight_crossCountry',
      dayLandings: 'flight_dayLandings',
      nightLandings: 'flight_nightLandings',
      approaches: 'flight_selectedApproach1',
      holds: 'flight_holds',
      notes: 'flight_remarks',
    },
  },
  {
    name: 'LogTen',
    signature: 'Aircraft ID, Aircraft Type, Total Time, Dual Rcvd, Sim Inst, Actual Inst',
    writtenBy: 'logbook',
    headings: { total: 'Total Time' },
  },
  {
    name: 'Logbook Pro',
    signature: 'AIRCRAFT MAKE & MODEL, AIRCRAFT IDENT, DURATION, APPROACHES & TYPE',
    writtenBy: 'logbook',
    headings: { total: 'DURATION', weather: 'INSTRUMENT' },
  },
  { name: 'mccPILOTLOG', signature: 'mcc_DATE, TIME_TOTAL', ...PILOTLOG },
  { name: 'CrewLounge', signature: 'PILOTLOG_DATE, TIME_TOTAL', ...PILOTLOG },
  {
    name: 'Garmin Pilot',
    signature: 'Aircraft ID, Total Duration, PIC Duration',
    writtenBy: 'logbook',
    headings: { total: 'Total Duration' },
  },
  {
    name: 'PostFlight',
    signature: 'hour_breakdown, total_flight_hours',
    writtenBy: 'logbook',
    headings: {
      total: 'total_flight_hours',
      breakdown: 'hour_breakdown',
      typeCode: 'custom_aircraft_type',
      duty: 'pilot_role',
      to: 'destinations',
    },
    tidy: tidyPostFlight,
  },
  { name: 'CAFRS, detailed', signature: 'ACFT_MDS, FS_ID', writtenBy: 'records' },
  { name: 'CAFRS, short', signature: 'ACFT, DUTY, CONDITION', writtenBy: 'records' },
  { name: 'DA Form 2408-12 as a table', signature: 'DS, FS, HR', writtenBy: 'person' },
];

export function formatOf(headings: readonly string[]): TableFormat {
  const keys = new Set(headings.map(headingKey));
  const isIt = ({ signature }: TableFormat) => headingKeys(signature).every((key) => keys.has(key));
  return FORMATS.find(isIt) ?? SPREADSHEET;
}
