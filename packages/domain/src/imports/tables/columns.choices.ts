/** What a table's column can hold: its label, and the headings that mean it, surest first. */
export const COLUMN_ROLES = {
  date: {
    label: 'Date',
    headings: 'flt date, flight date, date flown, date of flight, date, mission date, log date',
  },
  aircraft: {
    label: 'Aircraft model',
    headings:
      'acft mds, mds, model, aircraft model, acft model, aircraft type, acft type, ac type, designation, airframe, aircraft, acft, ac, make model, helicopter, type',
  },
  tail: {
    label: 'Tail number',
    headings:
      'tail number, serial number, tail, serial, aircraft tail, aircraft tail number, aircraft serial, aircraft serial number, acft serial, acft serial number, aircraft number, acft number, ac number, registration, reg, aircraft id, ident, sn',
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
  weather: { label: 'Weather hours', headings: 'weather, wx, w, imc, actual instrument, actual' },
  hood: { label: 'Hood hours', headings: 'hood, hooded, h, simulated instrument' },
  nvg: {
    label: 'NVG hours',
    headings:
      'nvg, nvgs, ng, goggles, night goggles, night vision goggles, night vision goggle, night nvg',
  },
  nvs: { label: 'NVS hours', headings: 'nvs, ns, night system, night vision system, night nvs' },
  sim: {
    label: 'Simulator hours',
    headings: 'sim, simulator, flight simulator, ground simulator, simulated flight, synthetic',
  },
  total: {
    label: 'Total hours',
    detail: 'If the file has only a total, match it as Day hours',
    headings: 'total, total flight, duration',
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
    headings: 'flt begin, takeoff, departure time, start time, begin',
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
  simulator: { label: 'Is a simulator', detail: 'Yes or No', headings: 'aircraft is simulator' },
  sortie: { label: 'Sortie ID', headings: 'sortie id' },
} as const;

export type ColumnRole = keyof typeof COLUMN_ROLES;

/** One for each column of a table, and null for a column that is left out. */
export type ColumnRoles = (ColumnRole | null)[];

export const COLUMN_ROLE_NAMES = Object.keys(COLUMN_ROLES) as ColumnRole[];

/** The four cells of a slice. The form as a table repeats them across the row. */
export const SLICE_ROLES: ColumnRoles = ['duty', 'condition', 'hours', 'seat'];

/** A table with a column for each kind of time has at least one of these. */
export const CATEGORY_ROLES: ColumnRoles = ['day', 'night', 'unaided', 'sim'];
