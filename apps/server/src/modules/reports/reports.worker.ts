import { REPORT_TITLES } from '@rotorbook/domain';

import { careerReport } from './pdf/careerReport';
import { drawMasthead, stampPage } from './pdf/letterhead';
import { Paper } from './pdf/paper';
import { readinessReport } from './pdf/readinessReport';
import { summaryReport } from './pdf/summaryReport';
import type { ReportJob } from './reports.types';

const BODIES = { summary: summaryReport, career: careerReport, readiness: readinessReport };

export default function drawReport(job: ReportJob): Promise<Uint8Array> {
  const { rank, displayName } = job.logbook.profile;
  const body = BODIES[job.type];
  const letterhead = {
    title: REPORT_TITLES[job.type],
    aviator: `${rank} ${displayName || job.email}`.trim(),
    dates: body.dates(job),
    madeOn: job.today,
  };
  const paper = new Paper({
    Title: `${letterhead.title} · ${letterhead.dates}`,
    Author: letterhead.aviator,
    Creator: 'Rotorbook',
  });
  drawMasthead(paper, letterhead);
  body.draw(paper, job);
  return paper.finish((page, count) => stampPage(paper, letterhead, page, count));
}
