import { dutyTimeKind } from '../broughtForward/broughtForward.service';
import type { BroughtForward } from '../broughtForward/broughtForward.validation';
import type { CivilFigure } from '../civil/civil.choices';
import { civilCell, summarizeCivil } from '../civil/civil.service';
import { MISSIONS, wordKey } from '../flight/flight.choices';
import { addTenths, tenthsOf } from '../hours/hours.service';
import type { Logbook } from '../record/record.types';
import { summarizeCareer } from '../reports/career.service';
import { aircraftTimeOf } from '../reports/totals.service';

/**
 * The one entry that two merged aircraft share, followed by the others, deleted. An entry stands in
 * for its aircraft's flights up to its date, so it takes in those that newly fall under it, and the
 * career's totals stay as they were.
 */
export function joinBroughtForward(
  logbook: Logbook,
  fromId: string,
  intoId: string,
): BroughtForward[] {
  const ofEither = ({ aircraftId }: { aircraftId: string }) =>
    [fromId, intoId].includes(aircraftId);
  const entries = logbook.broughtForward.filter(ofEither);
  const kept = entries.find(({ aircraftId }) => aircraftId === intoId) ?? entries[0];
  if (!kept) return [];

  const asOf = entries.reduce((latest, each) => (each.asOf > latest ? each.asOf : latest), '');
  const both = { ...logbook, flights: logbook.flights.filter(ofEither), broughtForward: entries };
  const career = summarizeCareer(both, asOf);
  const tenths = addTenths(tenthsOf(), career.totals);
  // An entry without sim hours covers no simulator flight, and so takes in none.
  if (entries.every((entry) => entry.tenths.sim === 0)) tenths.sim = 0;

  // What no entry stated is left to be read from the flights, as it was before.
  const statedDuties = entries.flatMap(({ duties }) =>
    duties.map((duty) => wordKey(duty.dutyPosition)),
  );
  const duties = career.duty
    .filter(({ key }) => key !== null && statedDuties.includes(wordKey(key)))
    .map((row) => ({ dutyPosition: row.label, tenths: row[dutyTimeKind(tenths)] }));
  const missionTime = (field: 'combatTenths' | 'imminentDangerTenths', mission: string) =>
    entries.some((entry) => entry[field] !== null) ? aircraftTimeOf(career.mission, mission) : null;

  const { models } = summarizeCivil(both, asOf, asOf);
  const civilFigures = <Field extends 'civilTenths' | 'civilCounts'>(field: Field) => {
    const stated = entries
      .flatMap((entry) => Object.entries(entry[field]))
      .filter(([, amount]) => amount !== null)
      .map(([figure]) => [figure, civilCell(models, figure as CivilFigure).value]);
    return { ...kept[field], ...Object.fromEntries(stated) };
  };

  const joined: BroughtForward = {
    ...kept,
    aircraftId: intoId,
    asOf,
    tenths,
    duties,
    combatTenths: missionTime('combatTenths', MISSIONS.C),
    imminentDangerTenths: missionTime('imminentDangerTenths', MISSIONS.D),
    civilTenths: civilFigures('civilTenths'),
    civilCounts: civilFigures('civilCounts'),
  };
  const others = entries.filter((entry) => entry !== kept);
  return [joined, ...others.map((entry) => ({ ...entry, deleted: true }))];
}
