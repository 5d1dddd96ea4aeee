/** What an hour in an Army duty counts as. An instructor is also pilot in command. */
export const CIVIL_ROLES = ['pic', 'instructor', 'sic', 'total'] as const;
export type CivilRole = (typeof CIVIL_ROLES)[number];

export const CIVIL_ROLE_LABELS: Record<CivilRole, string> = {
  pic: 'PIC',
  instructor: 'PIC and instructor',
  sic: 'SIC',
  total: 'Total time only',
};

/** In tenths of an hour for each military sortie. */
export const SORTIE_ADDITIONS = [0, 2, 3] as const;

export const CIVIL_LABELS = {
  total: 'Total',
  pic: 'PIC',
  picNotInstructing: 'PIC without instructing',
  sic: 'SIC',
  instructor: 'Instructor',
  dual: 'Instruction received',
  solo: 'Solo',
  crossCountry: 'Cross-country',
  crossCountryDual: 'Cross-country instruction received',
  crossCountrySolo: 'Cross-country solo',
  crossCountryPic: 'Cross-country PIC',
  crossCountrySic: 'Cross-country SIC',
  instrument: 'Instrument',
  instrumentPic: 'Instrument PIC',
  weather: 'Actual instrument',
  hood: 'Simulated instrument',
  night: 'Night',
  unaidedNight: 'Unaided night',
  nvg: 'NVG',
  nightDual: 'Night instruction received',
  nightPic: 'Night PIC',
  nightSic: 'Night SIC',
  combat: 'Combat',
  flights: 'Flights',
  approaches: 'Approaches',
  dayLandings: 'Day landings',
  nightLandings: 'Night landings',
  nightLandingsPic: 'Night landings PIC',
  nightLandingsSic: 'Night landings SIC',
  sim: 'Simulator',
  simDual: 'Simulator instruction received',
  simInstrument: 'Simulator instrument',
  simSessions: 'Simulator sessions',
} as const;

export type CivilFigure = keyof typeof CIVIL_LABELS;
export const CIVIL_FIGURES = Object.keys(CIVIL_LABELS) as CivilFigure[];

/** These are numbers of things. Every other figure is tenths of an hour. */
export const COUNTED_FIGURES: ReadonlySet<CivilFigure> = new Set([
  'flights',
  'approaches',
  'dayLandings',
  'nightLandings',
  'nightLandingsPic',
  'nightLandingsSic',
  'simSessions',
]);
