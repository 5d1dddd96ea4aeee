import {
  describeRequirement,
  describeStartingPoint,
  describeTaskMode,
  formatCurrentThrough,
  formatDay,
  formatMeasured,
  formatPace,
  formatProgress,
  formatRange,
  formatShortage,
  formatStatusCounts,
  formatWeekly,
  isOnTaskList,
  linesNeedingAttention,
  REQUIREMENT_KIND_LABELS,
  REQUIREMENT_KINDS,
  STATUS_LABELS,
  TASK_LIST_TITLE,
  type AssessedRequirement,
  type Day,
  type Logbook,
  type PeriodProgress,
  type Readiness,
  type Status,
  type SummaryLine,
  type TaskListProgress,
} from '@rotorbook/domain';

import { drawEmptySection, drawFigures, drawParagraph } from './blocks';
import type { Paper } from './paper';
import { drawStatusMark } from './statusMark';
import { drawTable } from './table';
import type { Column, Row } from './tableRows';

type StatusRow = Row & { status: Status | null };
type StatusTable = { title: string; columns: Column[]; rows: StatusRow[] };

const dayCell = (day: Day | null) => (day ? formatDay(day) : '–');

function statusWords({ label, badge }: Pick<SummaryLine, 'label' | 'badge'>): string {
  return label === badge ? label : `${label} · ${badge}`;
}

function aircraftTable({ aircraft }: Readiness): StatusTable {
  return {
    title: 'By aircraft',
    columns: [
      { heading: 'Aircraft', width: 96, bold: true },
      { heading: 'Currency' },
      { heading: 'Last flown', width: 60 },
    ],
    rows: aircraft.map(({ aircraft: { designation }, status, modes, tracksDay, lastFlownOn }) => {
      const tracked = modes.map(({ name, item }) => `${name}: ${formatCurrentThrough(item)}`);
      const untracked = tracksDay ? [] : [`Day: ${STATUS_LABELS.grey}`];
      const currency = [...untracked, ...tracked].join(' · ');
      return { status, cells: [designation, currency, dayCell(lastFlownOn)] };
    }),
  };
}

function periodNote(period: PeriodProgress, outcome: string | null): string {
  const weekly = formatWeekly(period);
  const facts = [
    formatProgress(period),
    period.minTenths > 0 && outcome,
    weekly && `needs ${weekly}`,
    period.creditedTenths > 0 && `${formatMeasured(period.creditedTenths)} simulator credit`,
    period.minTenths > 0 && period.adjustedFor,
  ];
  return `${formatRange(period)}: ${facts.filter(Boolean).join(' · ')}`;
}

function requirementRow(item: AssessedRequirement, logbook: Logbook): StatusRow {
  const { requirement, status, period, missedPeriod } = item;
  const startingPoint = describeStartingPoint(requirement);
  return {
    status,
    cells: [item.title, statusWords(item), dayCell(item.lastDoneOn), dayCell(item.expiresOn)],
    notes: [
      describeRequirement(requirement, logbook),
      missedPeriod && periodNote(missedPeriod, formatShortage(missedPeriod)),
      period && periodNote(period, formatPace(period)),
      startingPoint && `Starting point, entered by the aviator: ${startingPoint}`,
      requirement.issuedBy && `Issued by ${requirement.issuedBy.unitName}`,
    ],
  };
}

function requirementColumns(expiry = 'Expires'): Column[] {
  return [
    { heading: 'Requirement', bold: true },
    { heading: 'Status', width: 150 },
    { heading: 'Last done', width: 64 },
    { heading: expiry, width: 60 },
  ];
}

function armyTables({ items }: Readiness, logbook: Logbook): StatusTable[] {
  return REQUIREMENT_KINDS.map((kind) => ({
    title: REQUIREMENT_KIND_LABELS[kind],
    columns: requirementColumns(kind === 'semiannual_min' ? 'Period ends' : undefined),
    rows: items
      .filter((item) => item.requirement.kind === kind && !item.civil && !isOnTaskList(item))
      .map((item) => requirementRow(item, logbook)),
  }));
}

function taskTable({ tasks, line, done, required }: TaskListProgress): StatusTable {
  const total = `${done} of ${required} · ${statusWords(line)}`;
  return {
    title: TASK_LIST_TITLE,
    columns: [
      { heading: 'Task', bold: true },
      { heading: 'Iterations', width: 214 },
      { heading: 'Period ends', width: 60 },
    ],
    rows: [
      { kind: 'total', status: line.status, cells: [line.advice, total, null] },
      ...tasks.map(({ title, status, owed, items }) => ({
        // A tick beside a task that is still owed would read as done.
        status: status === 'green' && owed > 0 ? null : status,
        cells: [
          title,
          items.map(describeTaskMode).join(', '),
          dayCell(items[0]?.expiresOn ?? null),
        ],
      })),
    ],
  };
}

function civilTable(readiness: Readiness, logbook: Logbook): StatusTable {
  return {
    title: 'Civil recency, which is no part of Army status',
    columns: requirementColumns(),
    rows: readiness.items.filter(({ civil }) => civil).map((item) => requirementRow(item, logbook)),
  };
}

function drawStatusTable(paper: Paper, { title, columns, rows }: StatusTable): void {
  drawTable(paper, {
    title,
    columns: [{ heading: '', width: 16 }, ...columns],
    rows: rows.map(({ status, cells, ...row }) => ({
      ...row,
      cells: ['', ...cells],
      mark: (y) => status && drawStatusMark(paper, status, paper.area.left + 8, y),
    })),
  });
}

export function drawReadiness(paper: Paper, readiness: Readiness, logbook: Logbook): void {
  const { status, items, lines, taskList } = readiness;
  const attention = linesNeedingAttention(readiness);
  drawFigures(paper, [
    { label: 'Overall status', value: attention[0]?.label ?? STATUS_LABELS[status] },
    { label: 'Need attention', value: String(attention.length) },
    { label: STATUS_LABELS.green, value: String(lines.length - attention.length) },
  ]);
  if (items.length === 0) return drawEmptySection(paper, 'No requirements have been set up.');

  drawParagraph(paper, `${formatStatusCounts(readiness)}, of what this aviator tracks.`);
  const tables = [
    aircraftTable(readiness),
    ...armyTables(readiness, logbook),
    taskList && taskTable(taskList),
    civilTable(readiness, logbook),
  ];
  for (const table of tables) if (table?.rows.length) drawStatusTable(paper, table);
}
