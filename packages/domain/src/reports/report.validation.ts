import { z } from 'zod';

import { daySchema } from '../day/day.validation';
import { flightSchema } from '../flight/flight.validation';
import { restoreSchema } from '../imports/backup/backup.validation';

export const REPORT_TYPES = ['summary', 'career', 'readiness', 'faa', 'logbook'] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

export const REPORT_TITLES: Record<ReportType, string> = {
  summary: 'Flight summary',
  career: 'Career totals',
  readiness: 'Readiness report',
  faa: 'Civil flight times',
  logbook: 'Pilot logbook',
};

export const REPORT_FAILED = 'Report could not be generated, try again';

export const reportRangeSchema = z
  .object({ from: daySchema, to: daySchema })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'The end date cannot be before the start date',
  });

export const reportRequestSchema = reportRangeSchema.safeExtend({
  type: z.enum(REPORT_TYPES, 'A report is summary, career, readiness, faa or logbook'),
  /** Prints each flight's tags and notes where flights are listed. Off by default: they are private. */
  withNotes: z.boolean().default(false),
});

export const reportLinkSchema = z.object({ url: z.string(), filename: z.string() });

export const exportedLogbookSchema = restoreSchema.extend({ flights: z.array(flightSchema) });

/** How far an account's import, report or export has come on the server. */
export const queuePlaceSchema = z.object({
  state: z.enum(['none', 'waiting', 'running']),
  /** The accounts that are served first. */
  ahead: z.int(),
});

export type QueuePlace = z.output<typeof queuePlaceSchema>;
export type ReportRange = z.output<typeof reportRangeSchema>;
export type ReportRequest = z.output<typeof reportRequestSchema>;
export type ReportLink = z.output<typeof reportLinkSchema>;
