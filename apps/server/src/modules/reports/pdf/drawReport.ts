import { formatDay, formatRange, REPORT_TITLES } from '@rotorbook/domain';

import { drawCareer } from './careerReport';
import { drawFaa } from './faaReport';
import { drawRangeAnnex } from './hoursSections';
import { drawMasthead, stampPage } from './letterhead';
import { drawLogbook } from './logbookReport';
import { Paper } from './paper';
import { drawReadiness } from './readinessReport';
import { drawSummary } from './summaryReport';
import type { ReportJob } from '../reports.types';

/** Status is always today's, whatever the range: a past day's green would mislead its reader. */
function datesOf({ type, range, today }: ReportJob): string {
  if (type === 'readiness') return `Status on ${formatDay(today)}`;
  if (type === 'summary' || type === 'logbook') return formatRange(range);
  return `Through ${formatDay(range.end < today ? range.end : today)}`;
}

function drawBody(paper: Paper, job: ReportJob): void {
  if (job.type === 'summary') return drawSummary(paper, job);
  if (job.type === 'faa') return drawFaa(paper, job.civil);
  if (job.type === 'logbook') return drawLogbook(paper, job);
  if (job.type === 'career') drawCareer(paper, job.career, job.civil);
  if (job.type === 'readiness') drawReadiness(paper, job.readiness, job.logbook);
  drawRangeAnnex(paper, job);
}

export function drawReport(job: ReportJob): Promise<Uint8Array> {
  const { rank, displayName } = job.logbook.profile;
  const letterhead = {
    title: REPORT_TITLES[job.type],
    subject: `${rank} ${displayName || job.email}`.trim(),
    dates: datesOf(job),
    madeOn: job.today,
  };
  const info = {
    Title: `${letterhead.title} · ${letterhead.dates}`,
    Author: letterhead.subject,
    Creator: 'Rotorbook',
  };
  const paper = new Paper(info, job.type === 'logbook' ? 'landscape' : 'portrait');
  drawMasthead(paper, letterhead);
  drawBody(paper, job);
  return paper.finish((page, count) => stampPage(paper, letterhead, page, count));
}
