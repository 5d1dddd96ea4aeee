import { z } from 'zod';

import { instantSchema } from '../day/day.validation';
import { flightFieldsSchema } from '../flight/flight.validation';
import { DATE_ORDERS } from './cells/date.reader';
import { importFlightSchema } from './imports.validation';
import { COLUMN_ROLE_NAMES } from './tables/columns.choices';

const rowSchema = z.lazy(() =>
  z.object({
    status: z.enum(['new', 'duplicate', 'error']),
    reason: z
      .string()
      .optional()
      .describe('The error, what a duplicate matched, or what a new row’s day holds.'),
    flight: importFlightSchema.optional(),
    source: z.int().describe('An index into sources.'),
    line: z.int().describe('The line of a table, or the page of a PDF.'),
    place: z.string(),
    warnings: z.array(z.string()).optional(),
    instrument: z
      .object({ atNight: z.boolean(), otherwise: flightFieldsSchema.shape.tenths })
      .optional()
      .describe('Whether hood and weather time was taken as night, and the hours the other way.'),
    hoist: z.boolean().optional().describe('The form counts hoist cycles on this flight.'),
  }),
);

const sourceSchema = z.lazy(() =>
  z.object({
    name: z.string(),
    problem: z.string().optional().describe('Why nothing was read from it.'),
    dateOrder: z
      .enum(DATE_ORDERS)
      .optional()
      .describe('Given where dates are all numbers, as 10/3/2025.'),
    columns: z
      .object({
        headings: z.array(z.string()),
        roles: z.array(z.enum(COLUMN_ROLE_NAMES).nullable()),
        duty: z.string(),
        samples: z.array(z.array(z.string())),
      })
      .optional(),
  }),
);

export const importPreviewSchema = z.lazy(() =>
  z.object({
    crewMembers: z.array(z.string()),
    chosenCrew: z.array(z.string()).describe('Whose rows these are. Empty until that is known.'),
    sources: z.array(sourceSchema),
    newAircraft: z.array(z.object({ designation: z.string(), simulator: z.boolean() })),
    rows: z.array(rowSchema),
  }),
);

export const importResultSchema = z.lazy(() =>
  z.object({
    imported: z.int(),
    skipped: z.int().describe('Flights that reached the logbook since the preview.'),
    tenths: z.int(),
  }),
);

export const importBatchSchema = z.lazy(() =>
  z.object({
    id: z.string(),
    filename: z.string(),
    imported: z.int(),
    tenths: z.int(),
    remaining: z.int().describe('How many of its flights are still in the logbook.'),
    undone: z.boolean(),
    createdAt: instantSchema,
  }),
);

export type ImportRow = z.output<typeof rowSchema>;
export type PreviewSource = z.output<typeof sourceSchema>;
export type ImportPreview = z.output<typeof importPreviewSchema>;
export type ImportResult = z.output<typeof importResultSchema>;
export type ImportBatch = z.output<typeof importBatchSchema>;
