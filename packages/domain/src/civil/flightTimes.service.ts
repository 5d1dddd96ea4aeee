import { MISSIONS } from '../flight/flight.choices';
import { oncePerSortie } from '../flight/sortie.service';
import { categoryTenths } from '../hours/hours.service';
import type { SummedFlight } from '../reports/totals.types';
import { CIVIL_FIGURES } from './civil.choices';
import type { CivilTimes } from './civil.types';
import type { CivilFilter, DutyRoles } from './civil.validation';
import { roleTenthsOf } from './dutyRoles.service';

const NO_TIMES = Object.fromEntries(CIVIL_FIGURES.map((figure) => [figure, 0])) as CivilTimes;

export const noCivilTimes = (): CivilTimes => ({ ...NO_TIMES });

function addSimulated(sum: CivilTimes, { tenths, slices, faaTenths }: SummedFlight): void {
  sum.sim += tenths.sim;
  sum.simDual += faaTenths.dual ?? 0;
  for (const slice of slices) {
    if (slice.symbol === 'H' || slice.symbol === 'W') sum.simInstrument += slice.tenths;
  }
}

/** A figure that combines two times, such as night PIC, is the lesser of them on each flight. */
function addFlown(sum: CivilTimes, flight: SummedFlight, dutyRoles: DutyRoles): void {
  const { tenths, counts } = flight;
  const { night } = tenths;
  const { pic, sic, instructor, dual, solo, crossCountry } = roleTenthsOf(flight, dutyRoles);
  const flown = tenths.day + night;
  sum.total += flown;
  sum.pic += pic;
  sum.picNotInstructing += Math.max(0, pic - instructor);
  sum.sic += sic;
  sum.instructor += instructor;
  sum.dual += dual;
  sum.solo += solo;
  sum.approaches += counts.approaches;
  sum.dayLandings += counts.dayLandings;
  sum.nightLandings += counts.nightLandings;
  if (sic > pic) sum.nightLandingsSic += counts.nightLandings;
  else if (pic > 0) sum.nightLandingsPic += counts.nightLandings;
  if (flight.mission === MISSIONS.C) sum.combat += flown;

  if (crossCountry > 0) {
    sum.crossCountry += crossCountry;
    sum.crossCountryDual += Math.min(crossCountry, dual);
    sum.crossCountrySolo += Math.min(crossCountry, solo);
    sum.crossCountryPic += Math.min(crossCountry, pic);
    sum.crossCountrySic += Math.min(crossCountry, sic);
  }
  if (night > 0) {
    sum.night += night;
    sum.unaidedNight += categoryTenths(tenths, 'unaided_night');
    sum.nvg += tenths.nvg;
    sum.nightDual += Math.min(night, dual);
    sum.nightPic += Math.min(night, pic);
    sum.nightSic += Math.min(night, sic);
  }
  if (tenths.hood + tenths.weather > 0) {
    const instrument = categoryTenths(tenths, 'instrument');
    sum.instrument += instrument;
    sum.instrumentPic += Math.min(instrument, pic);
    sum.weather += tenths.weather;
    sum.hood += tenths.hood;
  }
}

export function civilTimesOf(flights: readonly SummedFlight[], dutyRoles: DutyRoles): CivilTimes {
  const sum = noCivilTimes();
  const [isNewFlight, isNewSession] = [oncePerSortie(), oncePerSortie()];
  for (const flight of flights) {
    if (flight.tenths.sim > 0) {
      addSimulated(sum, flight);
      if (isNewSession(flight)) sum.simSessions += 1;
    } else {
      addFlown(sum, flight, dutyRoles);
      if (isNewFlight(flight)) sum.flights += 1;
    }
  }
  return sum;
}

export function civilFigureOf(flights: readonly SummedFlight[], filter: CivilFilter): number {
  return civilTimesOf(flights, filter.dutyRoles)[filter.figure];
}
