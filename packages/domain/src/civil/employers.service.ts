import { formatDay } from '../day/day.format';
import { countOf } from '../text/text.format';
import type { CivilFigure } from './civil.choices';
import { civilCell, modelsIn, timeOf } from './civil.service';
import type { CivilCell, CivilRow, CivilSummary, CivilTable, ModelTimes } from './civil.types';

type Models = readonly ModelTimes[];

const MODEL_COLUMNS: CivilFigure[] = [
  'total',
  'pic',
  'picNotInstructing',
  'sic',
  'instructor',
  'night',
  'unaidedNight',
  'nvg',
  'weather',
  'hood',
  'crossCountry',
];

/** Total time as an airline that adds to each military sortie counts it. None while that is off. */
function withSortieAddition(models: Models, { sortieAdditionTenths }: CivilSummary): CivilCell[] {
  if (sortieAdditionTenths === 0) return [];
  const total = civilCell(models, 'total', 'With sortie addition');
  const { value: sorties, incomplete } = civilCell(modelsIn(models, 'military'), 'flights');
  const sortieAddition = sorties * sortieAdditionTenths;
  return [{ ...total, value: total.value + sortieAddition, sortieAddition, incomplete }];
}

function recentCells(models: Models): CivilCell[] {
  return (models[0]?.recent ?? []).map(({ months, from }, place) => ({
    ...civilCell(models, 'total', `Last ${months} months`),
    value: models.reduce((sum, { recent }) => sum + (recent[place]?.tenths ?? 0), 0),
    unlogged: 0,
    incomplete: models.some(({ unloggedUntil }) => unloggedUntil && unloggedUntil >= from),
    from,
  }));
}

/** Totals brought forward give only the day by which their hours were flown. */
function lastFlownWords(models: Models): string {
  const latest = (field: 'lastFlownOn' | 'unloggedUntil') =>
    models
      .map((model) => model[field] ?? '')
      .sort()
      .at(-1) ?? '';
  const [logged, carried] = [latest('lastFlownOn'), latest('unloggedUntil')];
  return logged >= carried ? formatDay(logged) : `by ${formatDay(carried)}`;
}

/**
 * A row for each model, whose note is the day that it was last flown, and one for them all. Past
 * `mostRows` the least flown share a row.
 */
export function modelTable(summary: CivilSummary, mostRows = Infinity): CivilTable {
  const flown = summary.models.filter((model) => timeOf(model, 'total') > 0);
  const cellsOf = (models: Models) => [
    ...MODEL_COLUMNS.map((figure) => civilCell(models, figure)),
    civilCell(models, 'flights', 'Sorties'),
    ...recentCells(models),
    ...withSortieAddition(models, summary),
  ];
  const row = (label: string, models: Models): CivilRow => ({
    label,
    note: lastFlownWords(models),
    cells: cellsOf(models),
  });

  const named = flown.length > mostRows ? flown.slice(0, mostRows - 1) : flown;
  const others = flown.slice(named.length);
  const rows = named.map((model) => row(model.aircraft.designation, [model]));
  if (others.length > 0) rows.push(row(countOf(others.length, 'other model'), others));
  if (flown.length > 1) rows.push({ ...row('All aircraft', flown), isTotal: true });
  return { title: 'By model', headings: cellsOf(flown).map(({ label }) => label), rows };
}

/** The few figures that every application starts with. */
export function headlineTimes({ models }: CivilSummary) {
  return {
    total: civilCell(models, 'total', 'Total flight time'),
    pic: civilCell(models, 'pic'),
    sic: civilCell(models, 'sic'),
    turbine: civilCell(modelsIn(models, 'turbine'), 'total', 'Turbine'),
    helicopter: civilCell(modelsIn(models, 'helicopter'), 'total', 'Helicopter'),
  };
}

type CivilList = { title: string; cells: CivilCell[] };

/** The whole career, in the three lists of a résumé. */
export function overallTimes(summary: CivilSummary): CivilList[] {
  const { models } = summary;
  const { total, pic, sic, turbine, helicopter } = headlineTimes(summary);
  const overall = (...figures: CivilFigure[]) => figures.map((each) => civilCell(models, each));
  return [
    {
      title: 'Pilot time',
      cells: [
        total,
        pic,
        ...overall('picNotInstructing'),
        sic,
        ...overall('instructor', 'dual', 'crossCountry', 'combat'),
        ...withSortieAddition(models, summary),
      ],
    },
    {
      title: 'Aircraft',
      cells: [
        helicopter,
        civilCell(modelsIn(models, 'multiEngineHelicopter'), 'total', 'Multi-engine helicopter'),
        civilCell(modelsIn(models, 'airplane'), 'total', 'Airplane'),
        civilCell(modelsIn(models, 'multiEngineAirplane'), 'total', 'Multi-engine airplane'),
        turbine,
        civilCell(modelsIn(models, 'turbine'), 'pic', 'Turbine PIC'),
        civilCell(models, 'sim', 'Simulator, not in total'),
      ],
    },
    {
      title: 'Conditions',
      cells: overall('night', 'unaidedNight', 'nvg', 'instrument', 'weather', 'hood'),
    },
  ];
}
