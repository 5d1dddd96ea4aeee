import { FAA_FIELDS } from '../../flight/flightDetail.choices';
import { TIME_FIELDS } from '../../hours/hours.types';

/** What a table's column can hold: its label, and the headings that mean it, surest first. */
export const COLUMN_ROLES = {
  date: {
    label: 'Date',
    headings: 'flt date, flight date, date flown, date of flight, date, mission date, log date',
  },
  aircraft: {
    label: 'Aircraft model',
    headings:
      'acft mds, mds, model, aircraft model, acft model, aircraft type, acft type, ac type, designation, airframe, aircraft, acft, ac, make model, make and model, aircraft make model, aircraft make and model, type of aircraft, helicopter, type',
  },
  tail: {
    label: 'Tail number',
    headings:
      'tail number, serial number, tail, serial, aircraft tail, aircraft tail number, aircraft serial, aircraft serial number, acft serial, acft serial number, aircraft number, acft number, ac number, registration, aircraft registration, aircraft reg, ac reg, reg, aircraft ident, aircraft id, ident, sn',
  },
  mission: {
    label: 'Mission',
    headings:
      'mission, mission type, mission symbol, mission id, mi id, mission code, msn, msn id, msn type, mi',
  },
  duty: {
    label: 'Duty position',
    headings:
      'duty position, duty, duty symbol, ds id, duty pos, duty code, crew duty, ds, role, position',
  },
  seat: {
    label: 'Seat',
    headings: 'seat, crew seat, seat position, seat id, crew position, crew station, s',
  },
  day: { label: 'Day hours', headings: 'day, d' },
  daySystem: {
    label: 'Day system hours',
    detail: 'They come on top of day hours',
    headings: 'day system',
  },
  night: {
    label: 'Night hours',
    detail: 'NVG and NVS time is part of it',
    headings: 'night, nite',
  },
  unaided: {
    label: 'Unaided night hours',
    detail: 'NVG, NVS, hood and weather time come on top',
    headings: 'unaided night, night unaided, unaided, n',
  },
  weather: {
    label: 'Weather hours',
    headings: 'weather, wx, w, imc, actual instrument, actual inst, actual imc, actual',
  },
  hood: {
    label: 'Hood hours',
    headings: 'hood, hooded, h, simulated instrument, sim instrument, sim inst, simulated imc',
  },
  nvg: {
    label: 'NVG hours',
    headings:
      'nvg, nvgs, ng, goggles, night goggles, night vision goggles, night vision goggle, night vision time goggles, night nvg, goggle, anvis',
  },
  nvs: {
    label: 'NVS hours',
    headings: 'nvs, ns, night system, night vision system, night vision time flir, night nvs',
  },
  sim: {
    label: 'Simulator hours',
    headings:
      'sim, simulator, flight simulator, ground simulator, simulated flight, synthetic, synthetic training, sim ftd, ftd, fstd, fstd total',
  },
  total: {
    label: 'Total hours',
    detail: 'With no Day column, what is not night is day',
    headings:
      'total, total flight, total time of flight, total duration of flight, duration, flight duration, block',
  },
  runningTotal: {
    label: 'Subtotal or running total',
    detail: 'Checked against the rows above it',
    headings: 'subtotal, running total, cumulative, cumulative total, total to date',
  },
  condition: {
    label: 'Condition symbol',
    detail: 'D, DS, N, NG, NS, H or W',
    headings:
      'fs, fs id, flight symbol, condition, flight condition, condition symbol, flt cond, cond, conditions, mode',
  },
  hours: {
    label: 'Condition’s hours',
    detail: 'The time flown under the symbol beside it',
    headings: 'hr, hrs, hours, time flown, hours flown, hrs flown, time',
  },
  blockHours: {
    label: 'Aircraft’s flight time',
    detail: 'Checked against your own time',
    headings: 'flt hrs, flight hours, flight hrs, flight time, flt time',
  },
  takeoff: {
    label: 'Takeoff time',
    headings: 'flt begin, takeoff, takeoff time, departure time, start time, begin',
  },
  flightNumber: {
    label: 'Flight number',
    headings: 'flight, flight number, flt, flt number, sortie, leg',
  },
  name: {
    label: 'Crew member’s name',
    headings:
      'name, crew member, crew member name, crew name, aviator, aviator name, pilot name, pers name, person name, personnel name, soldier name, member name, full name, name last first, name last first mi, last name, surname',
  },
  hoist: { label: 'Hoist cycles', headings: 'hoist cyc, hoist cycles' },
  tags: { label: 'Tags', headings: 'tags, tag, labels' },
  notes: {
    label: 'Notes',
    headings: 'notes, note, remarks, remark, comments, comment, pilot comments',
  },
  from: {
    label: 'From',
    headings:
      'from, departure, origin, dep, departure airport, departure place, route of flight from, loc from',
  },
  route: { label: 'Route', headings: 'route, route of flight, via, loc intm' },
  to: {
    label: 'To',
    headings:
      'to, destination, arrival, dest, arr, arrival airport, arrival place, route of flight to, loc to',
  },
  pic: { label: 'PIC hours', headings: 'pic, pilot in command' },
  sic: { label: 'SIC hours', headings: 'sic, second in command, copilot' },
  instructor: {
    label: 'Instructor hours',
    headings:
      'dual given, cfi, instructor, flight instructor, as flight instructor, instruction given',
  },
  dual: {
    label: 'Instruction received',
    headings: 'dual received, dual rcvd, dual recd, instruction received, dual',
  },
  solo: { label: 'Solo hours', headings: 'solo' },
  crossCountry: { label: 'Cross-country hours', headings: 'cross country, x country, xc' },
  dayLandings: {
    label: 'Day landings',
    headings: 'day landings, landings day, day ldg, day ldgs, ldg day, ldgs day, fs day landings',
  },
  nightLandings: {
    label: 'Night landings',
    headings:
      'night landings, landings night, night ldg, night ldgs, ldg night, ldgs night, fs night landings',
  },
  landings: {
    label: 'All landings',
    detail: 'Day and night landings are part of them',
    headings: 'all landings, total landings, landings, ldgs, ldg',
  },
  approaches: {
    label: 'Approaches',
    detail: 'Several columns add up',
    headings: 'approaches, instrument approaches, inst app, approaches type, approach',
  },
  holds: { label: 'Holds', headings: 'holds, hold, holding, holding patterns' },
  nvgOperations: { label: 'NVG operations', headings: 'nvg operations, nvg ops' },
  typeCode: {
    label: 'Type code',
    detail: 'Names the aircraft unless its model is a military one',
    headings: 'type code, icao type',
  },
  aircraftClass: { label: 'Aircraft class', headings: 'aircraft class, category class, class' },
  engine: { label: 'Engine type', headings: 'engine type' },
  simulatorModel: {
    label: 'Simulator’s model',
    headings: 'sim type, simulator type, simulator model, fstd type, device',
  },
  inSimulator: {
    label: 'Flown in a simulator',
    detail: 'Yes or No',
    headings: 'is simulator, is sim, in simulator',
  },
  simulator: { label: 'Is a simulator', detail: 'Yes or No', headings: 'aircraft is simulator' },
  sortie: { label: 'Sortie ID', headings: 'sortie id' },

  // Only a known format has these, under headings of its own.
  catchUp: { label: 'Is earlier time', headings: '' },
  breakdown: { label: 'Slices with seats', headings: '' },
  slices: { label: 'Slices', headings: '' },
  tagCounts: { label: 'Tag counts', headings: '' },
  civil: { label: 'Is civil', headings: '' },
  engines: { label: 'Engines', headings: '' },
  simulates: { label: 'Simulates', headings: '' },
  loggedAt: { label: 'Logged at', headings: '' },
  id: { label: 'Flight ID', headings: '' },
} as const;

export type ColumnRole = keyof typeof COLUMN_ROLES;

/** One for each column of a table, and null for a column that is left out. */
export type ColumnRoles = (ColumnRole | null)[];

export const COLUMN_ROLE_NAMES = Object.keys(COLUMN_ROLES) as ColumnRole[];

/** The four cells of a slice. The form as a table repeats them across the row. */
export const SLICE_ROLES: ColumnRoles = ['duty', 'condition', 'hours', 'seat'];

/** The kinds of time that add up to a flight. */
export const CATEGORY_ROLES: ColumnRoles = ['day', 'night', 'unaided', 'sim'];

/** The columns that each hold one kind of time. */
export const TIME_ROLES: ColumnRoles = [...TIME_FIELDS, 'daySystem', 'unaided'];

/** The columns that hold a flight's own hours. */
export const HOURS_ROLES: ColumnRoles = [...TIME_ROLES, 'hours', 'total'];

/** A civil logbook has these in place of a duty position. */
export const PILOT_ROLES = ['pic', 'sic', 'instructor', 'dual'] as const;

/** Every column that holds a length of time. */
export const DURATION_ROLES: ColumnRoles = [
  ...HOURS_ROLES,
  ...FAA_FIELDS,
  'blockHours',
  'runningTotal',
];
