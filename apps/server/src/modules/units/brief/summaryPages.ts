import {
  type BoardLayout,
  countRoster,
  describeUnjudgedAviators,
  dueDayOf,
  formatCount,
  formatDay,
  formatMeasured,
  formatShortage,
  type ItemTone,
  type RosterAviator,
  type RosterStatus,
  rosterStatusLabel,
  type Shortfall,
  shortfallsByHorizon,
  shownCell,
  UNCONFIRMED_MEANING,
} from '@rotorbook/domain';
import { drawFigures, drawHeading, drawParagraph } from '../../reports/pdf/blocks';
import type { Paper } from '../../reports/pdf/paper';
import { drawTable, type Table } from '../../reports/pdf/table';
import { batchesOf } from '../batches';
import { TONE_NAMES } from './boardPages';

const COUNTED: RosterStatus[] = ['green', 'amber', 'red', 'grey', 'unconfirmed'];
/** A row is never split across pages, so a long list of names takes several. */
const NAMES_IN_A_ROW = 40;

function countTable(
  title: string,
  heading: string,
  tones: readonly ItemTone[],
  rows: [name: string, counts: Partial<Record<ItemTone, number>>][],
): Table {
  return {
    title,
    size: 8,
    columns: [
      { heading, bold: true },
      ...tones.map((tone) => ({ heading: TONE_NAMES[tone], width: 80, figures: true })),
    ],
    rows: rows.map(([name, counts]) => ({
      cells: [name, ...tones.map((tone) => (counts[tone] ? formatCount(counts[tone]) : '–'))],
    })),
  };
}

export function drawCounts(
  paper: Paper,
  aviators: readonly RosterAviator[],
  { columns, groups }: BoardLayout,
): void {
  const counts = countRoster(aviators);
  drawFigures(paper, [
    { label: 'Aviators', value: formatCount(aviators.length) },
    ...COUNTED.map((status) => ({
      label: status === 'red' ? TONE_NAMES.red : rosterStatusLabel(status),
      value: formatCount(counts[status]),
    })),
  ]);
  const cautions = [
    counts.unconfirmed > 0 && UNCONFIRMED_MEANING,
    describeUnjudgedAviators(aviators),
  ];
  drawParagraph(
    paper,
    ['Each aviator is counted under their worst requirement.', ...cautions]
      .filter(Boolean)
      .join(' '),
  );

  const people = groups.flatMap((group) => group.people);
  const byRequirement = columns.map((column): [string, Partial<Record<ItemTone, number>>] => {
    const tally: Partial<Record<ItemTone, number>> = {};
    for (const aviator of people) {
      const tone = shownCell(aviator, column)?.tone;
      if (tone) tally[tone] = (tally[tone] ?? 0) + 1;
    }
    return [column.title, tally];
  });
  if (groups.length > 1) {
    drawTable(
      paper,
      countTable(
        'Aviators by group',
        'Group',
        COUNTED,
        groups.map((group) => [group.name, countRoster(group.people)]),
      ),
    );
  }
  if (columns.length > 0) {
    drawTable(
      paper,
      countTable(
        'Aviators by requirement',
        'Requirement',
        ['green', 'behind', ...COUNTED.slice(1)],
        byRequirement,
      ),
    );
  }
}

/** `CW2 Dana Okafor (3.0 h by 31 Mar)`. */
function nameWithDue({ aviator, item }: Shortfall): string {
  const { period, missedPeriod, badge } = item;
  const day = dueDayOf(item) && formatDay(dueDayOf(item), aviator.day);
  if (missedPeriod) return `${aviator.name} (${formatShortage(missedPeriod)} on ${day})`;
  if (period)
    return `${aviator.name} (${formatMeasured(period.remainingTenths, period.measure)} by ${day})`;
  return `${aviator.name} (${item.kind === 'semiannual_min' ? item.advice : day || badge.toLowerCase()})`;
}

/** What is red now and what falls due in the next 90 days, by requirement, with names. */
export function drawOutlook(paper: Paper, aviators: readonly RosterAviator[]): void {
  paper.turnPage();
  for (const { title, shortfalls } of shortfallsByHorizon(aviators)) {
    const byTitle = new Map<string, string[]>();
    for (const shortfall of shortfalls) {
      const { title: requirement } = shortfall.item;
      if (!byTitle.get(requirement)?.push(nameWithDue(shortfall)))
        byTitle.set(requirement, [nameWithDue(shortfall)]);
    }
    const rows = [...byTitle].flatMap(([requirement, names]) =>
      [...batchesOf(names, NAMES_IN_A_ROW)].map((some, part) => ({
        cells: [
          ...(part === 0 ? [requirement, formatCount(names.length)] : ['', '']),
          some.join(' · '),
        ],
      })),
    );
    const columns = [
      { heading: 'Requirement', width: 150, bold: true },
      { heading: 'Aviators', width: 44 },
      { heading: 'Who and when' },
    ];
    if (rows.length > 0) drawTable(paper, { title, size: 8, columns, rows });
    else {
      drawHeading(paper, title, 20);
      drawParagraph(paper, 'Nothing.');
    }
  }
}
