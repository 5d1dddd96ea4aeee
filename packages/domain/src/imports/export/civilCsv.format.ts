import { aircraftKey } from '../../aircraft/aircraft.service';
import { roleTenthsOf } from '../../civil/dutyRoles.service';
import type { Flight } from '../../flight/flight.validation';
import type { FaaField } from '../../flight/flightDetail.choices';
import { formatHours } from '../../hours/hours.format';
import { tagNamesOf, type ExportColumn, type NamedFlight } from './ownCsv.format';

const hoursText = (tenths: number) => (tenths ? formatHours(tenths) : '');

const hours = (heading: string, tenthsOf: (flight: Flight) => number): ExportColumn => [
  heading,
  ({ flight }) => hoursText(tenthsOf(flight)),
];

const roleTime = (heading: string, field: FaaField): ExportColumn => [
  heading,
  ({ flight, dutyRoles }) => hoursText(roleTenthsOf(flight, dutyRoles)[field]),
];

const count = (heading: string, countOf: (flight: Flight) => number): ExportColumn => [
  heading,
  ({ flight }) => String(countOf(flight) || ''),
];

/** MyFlightbook needs a tail. There one that starts with `SIM` is a simulator, and `#` is none. */
function tailOf({ flight, aircraft }: NamedFlight): string {
  const model = aircraftKey(aircraft?.designation ?? '').replace(/\W/g, '');
  if (flight.tenths.sim > 0) return `SIM${model}`.slice(0, 10);
  return flight.tailNumber || `#${model}`.slice(0, 10);
}

/** What a civil logbook has no column for goes into its comments. */
function commentsOf(named: NamedFlight): string {
  const { flight, aircraft } = named;
  const duty = aircraft?.civil ? '' : flight.dutyPosition;
  const labels = [flight.mission, duty, ...tagNamesOf(named)].filter(Boolean).join(', ');
  return [labels, flight.notes].filter(Boolean).join('. ');
}

/** The headings that MyFlightbook's importer documents, which other civil logbooks read too. */
export const CIVIL_COLUMNS: ExportColumn[] = [
  ['Date', ({ flight }) => flight.date],
  ['Tail Number', tailOf],
  ['Model', ({ aircraft }) => aircraft?.designation],
  ['Total Flight Time', ({ flight }) => formatHours(flight.tenths.day + flight.tenths.night)],
  count('Approaches', ({ counts }) => counts.approaches),
  ['Hold', ({ flight }) => (flight.counts.holds ? 'Yes' : '')],
  count('Landings', ({ counts }) => counts.dayLandings + counts.nightLandings),
  // It refuses night landings on a flight that has no night time.
  count('FS Night Landings', ({ counts, tenths }) => (tenths.night ? counts.nightLandings : 0)),
  roleTime('X-Country', 'crossCountry'),
  hours('Night', ({ tenths }) => tenths.night),
  hours('IMC', ({ tenths }) => tenths.weather),
  hours('Simulated Instrument', ({ tenths }) => tenths.hood),
  hours('Ground Simulator', ({ tenths }) => tenths.sim),
  roleTime('Dual Received', 'dual'),
  roleTime('CFI', 'instructor'),
  roleTime('SIC', 'sic'),
  roleTime('PIC', 'pic'),
  ['Route', ({ flight }) => flight.route],
  ['Comments', commentsOf],
  roleTime('Solo Time', 'solo'),
  hours('Night Vision Time (Goggles)', ({ tenths }) => tenths.nvg),
  hours('Night Vision Time (FLIR)', ({ tenths }) => tenths.nvs),
];
