import type { CivilFigure } from './civil.choices';
import { civilCell, modelsIn, type AircraftGroup } from './civil.service';
import type { CivilCell, CivilSummary } from './civil.types';

type Need = [label: string, hours: number, figure: CivilFigure, group?: AircraftGroup];

export type AtpLine = CivilCell & { required: number; missing: number };
export type AtpProgress = { title: string; rule: string; crossCountry: string; lines: AtpLine[] };

const HELICOPTER: Need[] = [
  ['Total', 1200, 'total'],
  ['Cross-country', 500, 'crossCountry'],
  ['Night', 100, 'night'],
  ['Helicopter night', 15, 'night', 'helicopter'],
  ['Instrument', 75, 'instrument'],
  ['Instrument in flight', 50, 'instrument'],
  ['Helicopter instrument PIC', 25, 'instrumentPic', 'helicopter'],
  ['Helicopter', 200, 'total', 'helicopter'],
  ['Helicopter PIC', 75, 'pic', 'helicopter'],
];

const MULTI_ENGINE: Need = ['Multi-engine airplane', 50, 'total', 'multiEngineAirplane'];
const SINGLE_ENGINE: Need = ['Single-engine airplane', 50, 'total', 'singleEngineAirplane'];

const airplaneNeeds = (total: number, crossCountry: number, inClass: Need): Need[] => [
  ['Total', total, 'total'],
  ['Cross-country', crossCountry, 'crossCountry'],
  ['Night', 100, 'night'],
  ['Instrument', 75, 'instrument'],
  inClass,
  ['Airplane PIC', 250, 'pic', 'airplane'],
  ['Airplane cross-country PIC', 100, 'crossCountryPic', 'airplane'],
  ['Airplane night PIC', 25, 'nightPic', 'airplane'],
];

/** Hours against each ATP's aeronautical experience. No simulator time is counted. */
export function atpProgress({ models }: CivilSummary): AtpProgress[] {
  const lineOf = ([label, hours, figure, group]: Need): AtpLine => {
    const cell = civilCell(modelsIn(models, group), figure, label);
    return { ...cell, required: hours * 10, missing: Math.max(0, hours * 10 - cell.value) };
  };
  const mostFlownClass =
    lineOf(SINGLE_ENGINE).value > lineOf(MULTI_ENGINE).value ? SINGLE_ENGINE : MULTI_ENGINE;
  return [
    {
      title: 'Helicopter ATP',
      rule: '14 CFR 61.161',
      crossCountry: 'a landing over 25 nm away',
      lines: HELICOPTER.map(lineOf),
    },
    {
      title: 'Airplane ATP, military restricted',
      rule: '14 CFR 61.160',
      crossCountry: 'a flight of over 50 nm',
      lines: airplaneNeeds(750, 200, MULTI_ENGINE).map(lineOf),
    },
    {
      title: 'Airplane ATP',
      rule: '14 CFR 61.159',
      crossCountry: 'a flight of over 50 nm',
      lines: airplaneNeeds(1500, 500, mostFlownClass).map(lineOf),
    },
  ];
}
