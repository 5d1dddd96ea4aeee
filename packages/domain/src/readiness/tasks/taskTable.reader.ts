import type { TagMode } from '../../condition/condition.service';
import type { ListedTask, TaskCount } from './taskList.types';
import { readModes, takeSpan } from './taskWords.reader';

type Role = 'name' | 'count' | 'total' | 'mode' | 'span' | 'other';
export type TaskColumn = { heading: string; role: Role; modes: TagMode[] };

const ROLE_HEADINGS: [Role, RegExp][] = [
  ['total', /^totals?$/i],
  ['count', /^(count|required|reqd?|qty|quantity|minimum)$/i],
  ['mode', /^(modes?|conditions?|modes? of flight)$/i],
  ['span', /^(period|frequency|how often)$/i],
  ['name', /^(tasks?)?\s*(title|name|description|number|no|id|#)?$/i],
];

function readHeading(heading: string, index: number): TaskColumn {
  const words = heading.replace(/[.:*']/g, '');
  const modes = readModes(words.replace(/ (iterations?|required|count)$/i, ''));
  if (modes) return { heading, role: 'count', modes };
  // Only the first columns can go without a heading and still be the task's number and title.
  const role = (words || index < 2) && ROLE_HEADINGS.find(([, name]) => name.test(words))?.[0];
  return { heading, role: role || 'other', modes: [] };
}

/** The columns of a heading row, or null for any other row. */
export function readTaskHeadings(cells: readonly string[]): TaskColumn[] | null {
  const columns = cells.map(readHeading);
  const hasCounts = columns.some(({ role }) => role === 'count' || role === 'total');
  if (cells.length < 2 || !hasCounts || cells.some((cell) => /^\d+$/.test(cell))) return null;
  const isNamed = columns.some(({ role }) => role === 'name');
  return columns.map((column, index) =>
    !isNamed && index === 0 ? { ...column, role: 'name' } : column,
  );
}

/** `2`, `1 of 2`, or an X for once. Blank is none, and anything else is null. */
export function readCountCell(cell: string): Omit<TaskCount, 'modes'> | null {
  if (/^([-–—]*|n\/?a)$/i.test(cell)) return { count: 0, doneSoFar: 0 };
  if (/^[x✓✔]$/i.test(cell)) return { count: 1, doneSoFar: 0 };
  const found = /^(?:(\d{1,3}) of )?(\d{1,3})(?:[.,]0+)?$/.exec(cell);
  return found && { count: Number(found[2]), doneSoFar: Number(found[1] ?? 0) };
}

/** Reads a row under its headings, or says why it cannot. */
export function readTaskRow(
  cells: readonly string[],
  columns: readonly TaskColumn[],
): ListedTask | string {
  if (cells.slice(columns.length).some(Boolean)) return 'It has more cells than the heading row';
  const textOf = (wanted: Role) =>
    cells.filter((cell, index) => cell && columns[index]?.role === wanted).join(' ');

  const rowModes = textOf('mode') ? readModes(textOf('mode')) : [];
  if (!rowModes) return `“${textOf('mode')}” is not one mode, such as D, N or NG`;
  const { span, rest } = takeSpan(textOf('span'));
  if (rest) return `“${textOf('span')}” is neither semiannual nor yearly`;

  const counts: TaskCount[] = [];
  let total: TaskCount | undefined;
  for (const [index, { role, heading, modes }] of columns.entries()) {
    if (role !== 'count' && role !== 'total') continue;
    const times = readCountCell(cells[index] ?? '');
    if (!times) return `“${cells[index]}” under ${heading} is not a whole number`;
    const count = { ...times, modes: modes.length > 0 ? modes : rowModes };
    if (role === 'total') total = count;
    else counts.push(count);
  }
  // A total asks for something of its own only where it is more than the modes add up to.
  if (total && total.count > counts.reduce((sum, { count }) => sum + count, 0)) counts.push(total);
  return { name: textOf('name'), span, counts };
}
