import { CARRIED_COUNTS, CARRIED_TIMES } from '../broughtForward/broughtForward.choices';
import { MISSIONS } from '../flight/flight.choices';
import { categoryTenths } from '../hours/hours.service';
import { itemizeUnlogged } from '../reports/itemize.service';
import { aircraftTimeOf } from '../reports/totals.service';
import type { CarriedEntry } from '../reports/totals.types';
import type { CivilFigure } from './civil.choices';
import type { CivilTimes, ModelTimes } from './civil.types';
import type { DutyRoles } from './civil.validation';
import { roleOfDuty } from './dutyRoles.service';
import { civilTimesOf, noCivilTimes } from './flightTimes.service';

/** Totals cannot say how much of one figure was flown in another. */
const COMBINED: [figure: CivilFigure, condition: CivilFigure, role: CivilFigure][] = [
  ['crossCountryDual', 'crossCountry', 'dual'],
  ['crossCountrySolo', 'crossCountry', 'solo'],
  ['crossCountryPic', 'crossCountry', 'pic'],
  ['crossCountrySic', 'crossCountry', 'sic'],
  ['instrumentPic', 'instrument', 'pic'],
  ['nightDual', 'night', 'dual'],
  ['nightPic', 'night', 'pic'],
  ['nightSic', 'night', 'sic'],
  ['nightLandingsPic', 'nightLandings', 'pic'],
  ['nightLandingsSic', 'nightLandings', 'sic'],
];

function timeByRole(carried: CarriedEntry, dutyRoles: DutyRoles) {
  const time = { pic: 0, instructor: 0, sic: 0, total: 0, notItemized: 0 };
  for (const { key, aircraft } of itemizeUnlogged(carried, 'duty')) {
    time[key === null ? 'notItemized' : roleOfDuty(key, dutyRoles)] += aircraft;
  }
  return time;
}

/** What an entry adds to the flights that it covers, and the figures that it cannot fill. */
export function unloggedTimes(
  carried: CarriedEntry,
  dutyRoles: DutyRoles,
  isCivil: boolean,
): Pick<ModelTimes, 'unlogged' | 'unstated' | 'unloggedUntil'> {
  const { entry, totals, unlogged: hours } = carried;
  const logged = civilTimesOf(carried.flights, dutyRoles);
  const role = timeByRole(carried, dutyRoles);
  const unlogged: CivilTimes = {
    ...noCivilTimes(),
    total: hours.aircraft,
    pic: role.pic + role.instructor,
    picNotInstructing: role.pic,
    sic: role.sic,
    instructor: role.instructor,
    instrument: Math.min(
      hours.hood + hours.weather,
      categoryTenths(totals, 'instrument') - logged.instrument,
    ),
    weather: hours.weather,
    hood: hours.hood,
    night: hours.night,
    unaidedNight: hours.unaided_night,
    nvg: hours.nvg,
    combat: aircraftTimeOf(itemizeUnlogged(carried, 'mission'), MISSIONS.C),
    sim: hours.sim,
  };

  const unstated = new Set<CivilFigure>();
  const mark = (...figures: CivilFigure[]) => figures.forEach((figure) => unstated.add(figure));
  const stated = { ...entry.civilTenths, ...entry.civilCounts };
  for (const figure of [...CARRIED_TIMES, ...CARRIED_COUNTS]) {
    const amount = stated[figure];
    if (amount !== null) unlogged[figure] = Math.max(0, amount - logged[figure]);
    else if ((figure === 'nightLandings' ? hours.night : hours.aircraft) > 0) mark(figure);
  }
  if (hours.aircraft > 0) mark('approaches');
  if (hours.aircraft > 0 && !isCivil && entry.combatTenths === null) mark('combat');
  if (hours.sim > 0) mark('simDual', 'simInstrument', 'simSessions');
  if (role.notItemized > 0) mark('pic', 'picNotInstructing', 'sic', 'instructor');

  const mayHold = (figure: CivilFigure) => unlogged[figure] > 0 || unstated.has(figure);
  for (const [figure, ...both] of COMBINED) {
    if (both.some(mayHold) && both.every((each) => mayHold(each) || logged[each] > 0)) mark(figure);
  }
  return { unlogged, unstated, unloggedUntil: hours.aircraft > 0 ? entry.asOf : null };
}
