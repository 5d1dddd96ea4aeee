import { BEHIND_PACE } from '../../readiness/readiness.format';
import { STATUSES } from '../../readiness/readiness.types';
import { isTask } from '../../requirement/requirement.service';
import { compareText } from '../../text/text.service';
import { NOT_ACCEPTED, UPDATING } from '../sets/set.format';
import { asRequirement, namesOfSetRequirement, unacceptedRequirements } from '../sets/set.service';
import type { AssignedSet, SetRequirement } from '../sets/set.validation';
import type { Board, BoardAviator, BoardCell, BoardQuery } from './board.validation';
import { type BoardEntry, type Heading, headingOf, TASK_LIST_HEADING } from './entries.service';

/** Aviators can name their own items anything, so only the commonest get a column each. */
const MAX_OWN_COLUMNS = { issued: 0, all: 60, tasks: 400 };
const REST_KEY = '~';

type Row = {
  person: Omit<BoardAviator, 'cells'>;
  entries: readonly BoardEntry[];
  sets: readonly AssignedSet[];
};

type Column = Board['columns'][number] & { cells: BoardCell[] };

/** Gives the grey entries of what an aviator has yet to accept, or holds by figures that have changed. */
function waitingEntries(view: BoardQuery['columns']): (row: Row) => BoardEntry[] {
  const headings = new Map<SetRequirement, Heading>();
  function headingFor(fields: SetRequirement): Heading {
    if (isTask(fields) && view !== 'tasks') return TASK_LIST_HEADING;
    const heading =
      headings.get(fields) ?? headingOf(asRequirement(fields), namesOfSetRequirement(fields), true);
    headings.set(fields, heading);
    return heading;
  }
  return ({ person, sets }) =>
    sets.flatMap((set) => {
      const unaccepted = unacceptedRequirements(set);
      const isUpdating = person.sets.find(({ id }) => id === set.id)?.standing === 'updating';
      return (isUpdating ? set.requirements : unaccepted)
        .filter((fields) => view !== 'tasks' || isTask(fields))
        .map((fields): BoardEntry => {
          const label = unaccepted.includes(fields) ? NOT_ACCEPTED : UPDATING;
          return [...headingFor(fields), null, 'grey', label, '', ''];
        });
    });
}

/** Lower is more urgent. */
export const urgencyOf = ({ status, label }: BoardCell) =>
  STATUSES.indexOf(status) * 2 - Number(label === BEHIND_PACE);

/** Where several of an aviator's requirements share a column, the most urgent shows. */
function onePerColumn(cells: readonly BoardCell[]): BoardCell[] {
  const kept = new Map<number, BoardCell>();
  for (const cell of cells) {
    const held = kept.get(cell.column);
    if (!held || urgencyOf(cell) < urgencyOf(held)) kept.set(cell.column, cell);
  }
  return [...kept.values()];
}

/** Lines aviators' entries up in columns. Those that get none share a last one, so nothing is hidden. */
export function assembleBoard(
  rows: readonly Row[],
  unitIds: readonly string[],
  view: BoardQuery['columns'],
): Board {
  const [issued, own] = [new Map<string, Column>(), new Map<string, Column>()];
  const waitingIn = waitingEntries(view);

  function place(
    [key, title, , status, label, figure, detail]: BoardEntry,
    isIssued: boolean,
  ): BoardCell {
    const columns = isIssued ? issued : own;
    const cell = { column: 0, status, label, figure, detail };
    if (!columns.get(key)?.cells.push(cell)) {
      columns.set(key, {
        key: isIssued ? key : `own ${key}`,
        title,
        issued: isIssued,
        cells: [cell],
      });
    }
    return cell;
  }

  const placed = rows.map((row) => ({
    person: row.person,
    cells: [
      ...row.entries.map((entry) => place(entry, unitIds.includes(entry[2] ?? ''))),
      ...waitingIn(row).map((entry) => place(entry, true)),
    ],
  }));

  const room = MAX_OWN_COLUMNS[view === 'issued' && issued.size === 0 ? 'all' : view];
  const commonest = [...own.values()].sort((a, b) => b.cells.length - a.cells.length);
  const columns = [...issued.values(), ...commonest.slice(0, room)].sort((a, b) =>
    compareText(a.key, b.key),
  );
  const rest = commonest.slice(room);
  for (const { title, cells } of rest) {
    for (const cell of cells) cell.detail = cell.detail ? `${title}: ${cell.detail}` : title;
  }
  if (rest.length > 0) {
    const title = room === 0 ? 'Own, most urgent' : 'Others, most urgent';
    columns.push({
      key: REST_KEY,
      title,
      issued: false,
      cells: rest.flatMap(({ cells }) => cells),
    });
  }
  columns.forEach(({ cells }, index) => cells.forEach((cell) => (cell.column = index)));

  return {
    columns: columns.map(({ cells, ...column }) => column),
    aviators: placed.map(({ person, cells }) => ({ ...person, cells: onePerColumn(cells) })),
  };
}
