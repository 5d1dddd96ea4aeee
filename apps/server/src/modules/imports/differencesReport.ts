import {
  describeFields,
  describeHours,
  flightParticulars,
  formatCount,
  formatDay,
  formatHours,
  formatRange,
  totalsTable,
  totalTenths,
  type BriefFlight,
  type DifferenceKind,
  type DifferencesReport,
} from '@rotorbook/domain';

import type { JobContext } from '../../workers/jobs';
import type { User } from '../account/account.types';
import { findLive } from '../logbook/logbook.queries';
import { todayOf } from '../logbook/logbook.service';
import { drawEmptySection, drawFigures, drawParagraph } from '../reports/pdf/blocks';
import { drawMasthead, stampPage } from '../reports/pdf/letterhead';
import { Paper } from '../reports/pdf/paper';
import { drawTable, type Table } from '../reports/pdf/table';

type Differences = DifferencesReport['differences'];

const TITLES: Record<DifferenceKind, string> = {
  only_logbook: 'Missing from the record',
  differs: 'Recorded differently',
  only_file: 'Recorded, but not in the logbook',
};

const DATE = { heading: 'Date', width: 66 };
const particulars = (flight: BriefFlight) => flightParticulars(flight).join(' · ');

function flightsTable(title: string, flights: readonly BriefFlight[]): Table {
  return {
    title,
    columns: [
      DATE,
      { heading: 'Flight' },
      { heading: 'Time', width: 200 },
      { heading: 'Hours', width: 44, figures: true, bold: true },
    ],
    rows: flights.map((flight) => ({
      cells: [
        formatDay(flight.date),
        particulars(flight),
        describeHours(flight),
        formatHours(totalTenths(flight.tenths)),
      ],
    })),
  };
}

function fieldsTable(differences: Differences): Table {
  return {
    title: TITLES.differs,
    columns: [
      DATE,
      { heading: 'Flight, as recorded' },
      { heading: 'The record has', width: 140 },
      { heading: 'The logbook has', width: 140, bold: true },
    ],
    rows: differences.map(({ date, file, fields }) => ({
      cells: [
        formatDay(date),
        file.map(particulars).join('; '),
        describeFields(fields, 'file'),
        describeFields(fields, 'logbook'),
      ],
    })),
  };
}

function drawBody(paper: Paper, { filename, differences, totals }: DifferencesReport): void {
  const ofKind = (kind: string) => differences.filter((each) => each.kind === kind);
  drawFigures(
    paper,
    Object.entries(TITLES).map(([kind, label]) => ({
      label,
      value: formatCount(ofKind(kind).length),
    })),
  );
  drawParagraph(
    paper,
    `For flight operations. The aviator’s logbook was compared with ${filename || 'the record'}, for military flights only. Please check each entry below against its DA Form 2408-12.`,
  );
  if (differences.length === 0) drawEmptySection(paper, 'There is nothing to correct.');

  const tables = [
    flightsTable(
      TITLES.only_logbook,
      ofKind('only_logbook').flatMap(({ logbook }) => logbook),
    ),
    fieldsTable(ofKind('differs')),
    flightsTable(
      TITLES.only_file,
      ofKind('only_file').flatMap(({ file }) => file),
    ),
    {
      title: 'Totals for these dates',
      columns: [
        { heading: 'Hours' },
        ...['Logbook', 'Record', 'Record is out by'].map((heading) => ({
          heading,
          width: 90,
          figures: true,
        })),
      ],
      rows: totalsTable(totals).map(({ label, logbook, file, gap }) => ({
        cells: [label, logbook, file, gap],
      })),
    },
  ];
  for (const table of tables) if (table.rows.length > 0) drawTable(paper, table);
}

export async function drawDifferences(
  context: JobContext,
  user: User,
  report: DifferencesReport,
): Promise<Uint8Array> {
  const [profile] = await findLive(context.db, user.id, 'profile');
  const letterhead = {
    title: 'Flight record differences',
    subject: `${profile?.rank ?? ''} ${profile?.displayName || user.email}`.trim(),
    dates: formatRange({ start: report.from, end: report.to }),
    madeOn: todayOf(context, user),
  };
  const paper = new Paper({
    Title: letterhead.title,
    Author: letterhead.subject,
    Creator: 'Rotorbook',
  });
  drawMasthead(paper, letterhead);
  drawBody(paper, report);
  return paper.finish((page, count) => stampPage(paper, letterhead, page, count));
}
