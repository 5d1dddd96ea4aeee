import { groupByLabel, type LabelKind } from '../label.service';
import { sortBySurname } from '../order.service';
import { rosterStatusLabel } from '../roster.format';
import { type ItemTone, itemTone, rosterStatus } from '../roster.service';
import { ROSTER_STATUSES } from '../roster.validation';
import { urgencyOf } from './board.service';
import type { Board, BoardAviator, BoardCell } from './board.validation';

export type BoardColumn = Board['columns'][number] & { index: number };

export type BoardLayout = {
  columns: BoardColumn[];
  /** One with no name, when the board is not grouped. */
  groups: { name: string; people: BoardAviator[] }[];
};

const cellIn = ({ cells }: BoardAviator, { index }: BoardColumn) =>
  cells.find(({ column }) => column === index);

/** A cell as it is drawn, or nothing where the aviator has no such requirement. */
export function shownCell(
  aviator: BoardAviator,
  column: BoardColumn,
): (BoardCell & { tone: ItemTone }) | undefined {
  const cell = cellIn(aviator, column);
  if (!cell) return undefined;
  const tone = itemTone(aviator, cell);
  return { ...cell, tone, label: tone === 'unconfirmed' ? rosterStatusLabel(tone) : cell.label };
}

/**
 * Orders and groups a board, without the columns that none of its aviators has. `sort` is `status`
 * or a column's key, and puts the most urgent first. Otherwise the order is by surname.
 */
export function layOutBoard(
  { columns, aviators }: Board,
  { group, sort }: { group?: LabelKind; sort?: string } = {},
): BoardLayout {
  const used = new Set<number>();
  for (const { cells } of aviators) for (const { column } of cells) used.add(column);
  const hasIssued = columns.some(({ issued }) => issued);
  const shown = columns
    .map((column, index) => {
      const isOwn = hasIssued && column.key.startsWith('own ');
      return { ...column, index, title: isOwn ? `${column.title} (own)` : column.title };
    })
    .filter(({ index }) => used.has(index));

  const sortedBy = shown.find(({ key }) => key === sort);
  const rankOf = (aviator: BoardAviator) => {
    if (sort === 'status') return ROSTER_STATUSES.indexOf(rosterStatus(aviator));
    const cell = sortedBy && cellIn(aviator, sortedBy);
    return cell ? urgencyOf(cell) : Number.MAX_SAFE_INTEGER;
  };
  const people = sortBySurname(aviators).sort((a, b) => rankOf(a) - rankOf(b));
  return { columns: shown, groups: group ? groupByLabel(people, group) : [{ name: '', people }] };
}
