import { AIRCRAFT_CLASS_LABELS } from '../aircraft/aircraft.choices';
import { CIVIL_LABELS, type CivilFigure } from './civil.choices';
import { civilCell, modelsIn, type AircraftGroup } from './civil.service';
import type { CivilRow, CivilSummary, CivilTable } from './civil.types';

const COLUMNS: CivilFigure[] = [
  'total',
  'dual',
  'solo',
  'pic',
  'sic',
  'crossCountryDual',
  'crossCountrySolo',
  'crossCountryPic',
  'crossCountrySic',
  'instrument',
  'nightDual',
  'nightLandings',
  'nightPic',
  'nightSic',
  'nightLandingsPic',
  'nightLandingsSic',
  'flights',
];

/** What a device has in those columns. It has nothing in the others. */
const DEVICE_FIGURES: Partial<Record<CivilFigure, CivilFigure>> = {
  total: 'sim',
  dual: 'simDual',
  instrument: 'simInstrument',
  flights: 'simSessions',
};

const CLASS_COLUMNS: CivilFigure[] = ['total', 'pic', 'sic', 'dual'];

const hasTime = ({ cells }: CivilRow) => Boolean(cells[0]?.value);
const headingsOf = (columns: CivilFigure[]) => columns.map((figure) => CIVIL_LABELS[figure]);

function rowMaker({ models }: CivilSummary, columns: CivilFigure[]) {
  return (label: string, group: AircraftGroup): CivilRow => ({
    label,
    cells: columns.map((figure) => civilCell(modelsIn(models, group), figure)),
  });
}

/** The record of pilot time on FAA Form 8710-1. */
export function pilotTimeGrid(summary: CivilSummary): CivilTable {
  const row = rowMaker(summary, COLUMNS);
  const deviceRow = (label: string, group: AircraftGroup): CivilRow => ({
    label,
    cells: COLUMNS.map((column) => {
      const figure = DEVICE_FIGURES[column];
      const devices = modelsIn(summary.models, group);
      return figure ? civilCell(devices, figure, CIVIL_LABELS[column]) : null;
    }),
  });
  const ifInUse = [
    row('Other category', 'otherClass'),
    row('Class not set', 'unknownClass'),
    deviceRow('Military simulator', 'military'),
    deviceRow('Other simulator', 'notMilitary'),
  ].filter(hasTime);
  return {
    title: 'Record of pilot time',
    headings: headingsOf(COLUMNS),
    rows: [row('Airplanes', 'airplane'), row('Rotorcraft', 'helicopter'), ...ifInUse],
  };
}

export function classTotals(summary: CivilSummary): CivilTable {
  const row = rowMaker(summary, CLASS_COLUMNS);
  return {
    title: 'Class totals',
    headings: headingsOf(CLASS_COLUMNS),
    rows: [
      row(AIRCRAFT_CLASS_LABELS.airplane_single, 'singleEngineAirplane'),
      row(AIRCRAFT_CLASS_LABELS.airplane_multi, 'multiEngineAirplane'),
      row(AIRCRAFT_CLASS_LABELS.helicopter, 'helicopter'),
    ],
  };
}
