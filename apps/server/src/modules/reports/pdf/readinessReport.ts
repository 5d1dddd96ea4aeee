import {
  describeRequirement,
  formatDay,
  formatPace,
  formatProgress,
  formatRange,
  REQUIREMENT_KINDS,
  REQUIREMENT_KIND_LABELS,
  STATUS_LABELS,
  STATUSES,
  type AssessedRequirement,
  type Day,
  type Logbook,
  type Readiness,
  type RequirementKind,
} from '@rotorbook/domain';

import { drawFigures, drawEmptySection } from './blocks';
import { PAGE, type Paper } from './paper';
import { drawStatusMark } from './statusMark';
import { drawTable, type Table } from './table';
import type { Row } from './tableRows';

const dayCell = (day: Day | null) => (day ? formatDay(day) : '–');

function itemRow(paper: Paper, item: AssessedRequirement, logbook: Logbook): Row {
  const { period, missedPeriod } = item;
  const words = new Set([STATUS_LABELS[item.status], item.badge]);
  return {
    cells: [
      '',
      item.title,
      [...words].join(' · '),
      dayCell(item.lastDoneOn),
      dayCell(item.expiresOn),
    ],
    notes: [
      describeRequirement(item.requirement, logbook),
      missedPeriod && `${formatRange(missedPeriod)}: ${formatProgress(missedPeriod)} · Missed`,
      period && `${formatRange(period)}: ${formatProgress(period)} · ${formatPace(period)}`,
    ],
    mark: (y) => drawStatusMark(paper, item.status, PAGE.left + 8, y),
  };
}

function itemTable(kind: RequirementKind, rows: Row[]): Table {
  return {
    title: REQUIREMENT_KIND_LABELS[kind],
    columns: [
      { heading: '', width: 16 },
      { heading: 'Requirement', bold: true },
      { heading: 'Status', width: 124 },
      { heading: 'Last done', width: 64 },
      { heading: kind === 'semiannual_min' ? 'Period ends' : 'Expires', width: 60 },
    ],
    rows,
  };
}

export function drawReadiness(paper: Paper, readiness: Readiness, logbook: Logbook): void {
  const { status, counts, items } = readiness;
  drawFigures(paper, [
    { label: 'Overall status', value: STATUS_LABELS[status] },
    ...STATUSES.filter((each) => each !== 'grey' || counts.grey > 0).map((each) => ({
      label: `Items ${STATUS_LABELS[each].toLowerCase()}`,
      value: String(counts[each]),
    })),
  ]);
  if (items.length === 0) drawEmptySection(paper, 'No requirements have been set up.');
  for (const kind of REQUIREMENT_KINDS) {
    const rows = items
      .filter((item) => item.requirement.kind === kind)
      .map((item) => itemRow(paper, item, logbook));
    if (rows.length > 0) drawTable(paper, itemTable(kind, rows));
  }
}
