import type { Day, DayRange, Logbook, ReportType } from '@rotorbook/domain';

import type { Paper } from './pdf/paper';

/** All that a worker needs to draw one report. */
export type ReportJob = {
  type: ReportType;
  range: DayRange;
  withNotes: boolean;
  logbook: Logbook;
  /** Stands in for the name until the aviator has given one. */
  email: string;
  today: Day;
};

/** What one type of report puts under the shared letterhead. */
export type ReportBody = {
  dates(job: ReportJob): string;
  draw(paper: Paper, job: ReportJob): void;
};
