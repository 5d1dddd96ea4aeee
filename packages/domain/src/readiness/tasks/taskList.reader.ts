import Papa from 'papaparse';

import { MAX_REQUIREMENT_NAME, type PeriodSpan } from '../../requirement/requirement.choices';
import { formatModes } from '../../requirement/requirement.format';
import { tagKey } from '../../tag/tag.service';
import { formatCount } from '../../text/text.format';
import { NO_NUMBER, readTaskLine } from './taskLine.reader';
import type { ListedTask, TaskListReading } from './taskList.types';
import { readCountCell, readTaskHeadings, readTaskRow, type TaskColumn } from './taskTable.reader';
import { spanMentioned } from './taskWords.reader';

const MAX_LISTED_TASKS = 300;
const MAX_LIST_LENGTH = 100_000;
const MAX_LINE_LENGTH = 1000;

function shortened(text: string): string {
  const words = text.replace(/\s+/g, ' ').trim();
  if (words.length <= MAX_REQUIREMENT_NAME) return words;
  return `${words.slice(0, MAX_REQUIREMENT_NAME - 1).replace(/\s\S*$/, '')}…`;
}

/** Adds a line's counts to its task, which an earlier line may have begun, or says why it cannot. */
function addTask(tasks: Map<string, ListedTask>, read: ListedTask): string | undefined {
  const name = shortened(read.name);
  const added = read.counts.filter(({ count }) => count > 0);
  if (added.length === 0) return NO_NUMBER;
  if (name === '') return 'It has no task name';
  if (/^(sub|grand )?totals?:?$/i.test(name)) return 'It is a total';

  const key = `${read.span} ${tagKey(name)}`;
  const begun = tasks.get(key) ?? { name, span: read.span, counts: [] };
  const counts = [...begun.counts, ...added];
  const twice = counts
    .map(({ modes }) => formatModes(modes))
    .find((modes, index, all) => all.indexOf(modes) < index);
  if (twice) return `The task already has a number for ${twice}`;
  tasks.set(key, { ...begun, counts });
  return undefined;
}

const SECTION_NOTE = 'It is a heading, and the tasks under it are semiannual';

/** Only the stricter period is taken from a name or heading. The other is the pilot's to choose. */
function inSection(task: ListedTask, section: PeriodSpan | null): ListedTask {
  const isSemiannual = (task.span ?? spanMentioned(task.name) ?? section) === 'half_year';
  return isSemiannual ? { ...task, span: 'half_year' } : task;
}

const refused = (reason: string) => ({ tasks: [], leftOut: [{ text: 'The whole list', reason }] });

/**
 * Reads a task list: cells copied from a spreadsheet under a row of headings, or a task on each
 * line. Every line is a heading or a task, or is left out with a reason.
 */
export function readTaskList(text: string): TaskListReading {
  if (text.length > MAX_LIST_LENGTH) {
    return refused(`A list can be up to ${formatCount(MAX_LIST_LENGTH)} characters`);
  }
  const delimiter = text.includes('\t') ? '\t' : '';
  const { data: rows, meta } = Papa.parse<string[]>(text, { delimiter, skipEmptyLines: 'greedy' });

  const tasks = new Map<string, ListedTask>();
  const leftOut: TaskListReading['leftOut'] = [];
  const unreadColumns = new Set<string>();
  let columns: TaskColumn[] | null = null;
  let section: PeriodSpan | null = null;
  for (const row of rows) {
    const cells = row.map((cell) => cell.replace(/\s+/g, ' ').trim());
    const headings = readTaskHeadings(cells);
    columns = headings ?? columns;
    if (headings) continue;

    const line = row.join(meta.delimiter).replace(/[^\S\t]+/g, ' ');
    let read: ListedTask | string = 'It is too long to be one task';
    if (line.length <= MAX_LINE_LENGTH) {
      read = columns ? readTaskRow(cells, columns) : readTaskLine(line);
    }
    const reason: string | undefined =
      typeof read === 'string' ? read : addTask(tasks, inSection(read, section));
    const opens: PeriodSpan | null = reason === NO_NUMBER ? spanMentioned(line) : null;
    section = opens ?? section;
    if (reason) {
      leftOut.push({
        text: shortened(line),
        reason: opens === 'half_year' ? SECTION_NOTE : reason,
      });
    }
    columns?.forEach(({ role, heading }, index) => {
      const holdsCount = role === 'other' && readCountCell(cells[index] ?? '')?.count;
      if (holdsCount) unreadColumns.add(heading || String(index + 1));
    });
  }

  if (tasks.size > MAX_LISTED_TASKS) return refused(`A list can hold ${MAX_LISTED_TASKS} tasks`);
  const columnsLeftOut = [...unreadColumns].map((heading) => ({
    text: `Column ${heading}`,
    reason: 'Its heading is not a mode, such as D, N or NG',
  }));
  return { tasks: [...tasks.values()], leftOut: [...columnsLeftOut, ...leftOut] };
}
