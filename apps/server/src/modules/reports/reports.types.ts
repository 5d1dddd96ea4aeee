import type {
  CareerSummary,
  CivilSummary,
  Day,
  DayRange,
  Logbook,
  Readiness,
  ReportType,
} from '@rotorbook/domain';

export type ReportOrder = {
  type: ReportType;
  range: DayRange;
  withNotes: boolean;
  logbook: Logbook;
  /** Stands in for the name until the aviator has given one. */
  email: string;
  today: Day;
};

/** All that is needed to draw one report. Its logbook holds only the flights that it shows. */
export type ReportJob = ReportOrder &
  (
    | { type: 'summary' }
    | { type: 'career'; career: CareerSummary; civil: CivilSummary }
    | { type: 'faa' | 'logbook'; civil: CivilSummary }
    | { type: 'readiness'; readiness: Readiness }
  );

export type CivilJob = ReportOrder & { civil: CivilSummary };
