import { z } from 'zod';

import { instantSchema } from '../day/day.validation';
import { flightFieldsSchema } from '../flight/flight.validation';
import { RECORD_KINDS } from '../record/record.kinds';
import { restoreSchema } from './backup/backup.validation';
import { DATE_ORDERS } from './cells/date.reader';
import {
  importBroughtForwardSchema,
  importFlightSchema,
  rowCellSchema,
} from './imports.validation';
import { PASS_REASON_NAMES } from './passedOver.choices';
import { COLUMN_ROLE_NAMES } from './tables/columns.choices';

const rowSchema = z.object({
  status: z.enum(['new', 'duplicate', 'error']),
  reason: z
    .string()
    .optional()
    .describe('The error, what a duplicate matched, or what a new row’s day holds.'),
  flight: importFlightSchema.optional(),
  likelyTwin: z
    .boolean()
    .optional()
    .describe('A new row that is probably a saved flight, mis-keyed. Leave it out unless asked.'),
  differs: z
    .boolean()
    .optional()
    .describe('It has a field other than the saved flight’s that it matched.'),
  broughtForward: importBroughtForwardSchema
    .optional()
    .describe('An error row that can be confirmed as hours brought forward.'),
  source: z.int().describe('An index into sources.'),
  entry: z.int().describe('With `part`, names the row within its source in every preview.'),
  part: z.int(),
  line: z.int().describe('The line of a table, or the page of a PDF.'),
  joinedLines: z.array(z.int()).optional().describe('Given where several lines made the row.'),
  place: z.string(),
  warnings: z.array(z.string()).optional(),
  instrument: z
    .object({ atNight: z.boolean(), otherwise: flightFieldsSchema.shape.tenths })
    .optional()
    .describe('Whether hood and weather time was taken as night, and the hours the other way.'),
  hoist: z.boolean().optional().describe('The form counts hoist cycles on this flight.'),
  cells: z.array(rowCellSchema).optional().describe('What a correction of this row can change.'),
});

const sourceSchema = z.object({
  name: z.string(),
  format: z.string().optional().describe('What it was read as, such as ForeFlight.'),
  problem: z.string().optional().describe('Why nothing was read from it.'),
  rows: z.int().optional().describe('How many of the preview’s rows it gave.'),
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
      doubted: z.array(z.int()).optional().describe('The columns that `problem` asks about.'),
    })
    .optional(),
  totals: z
    .object({
      agreeing: z.int(),
      disagreeing: z.array(z.object({ place: z.string(), stated: z.int(), added: z.int() })),
    })
    .optional()
    .describe('The file’s own totals, against what its rows add up to.'),
});

export const importPreviewSchema = z.object({
  crewMembers: z.array(z.string()),
  chosenCrew: z.array(z.string()).describe('Whose rows these are. Empty until that is known.'),
  sources: z.array(sourceSchema),
  newAircraft: z.array(
    z.object({
      designation: z.string(),
      simulator: z.boolean(),
      civil: z.boolean().nullable(),
      joinTo: z.string().optional().describe('The aircraft that takes its flights instead.'),
    }),
  ),
  balance: z
    .object({
      file: z.int(),
      new: z.int(),
      duplicate: z.int(),
      unreadable: z.int(),
      catchUp: z.int(),
      passedOver: z.int(),
    })
    .describe('The files’ hours, without their totals, and the parts that add up to them.'),
  passedOver: z.array(
    z.object({
      source: z.int(),
      reason: z.enum(PASS_REASON_NAMES),
      lines: z.array(z.int()),
      place: z.string(),
      tenths: z.int(),
    }),
  ),
  restore: z
    .object({
      records: restoreSchema,
      adds: z.partialRecord(z.enum(RECORD_KINDS), z.int()),
    })
    .optional()
    .describe('What a whole export holds beside flights, and how much of it the logbook lacks.'),
  rows: z.array(rowSchema),
});

export const importResultSchema = z.object({
  imported: z.int(),
  skipped: z.int().describe('Flights that reached the logbook since the preview.'),
  tenths: z.int(),
});

export const importBatchSchema = z.object({
  id: z.string(),
  filename: z.string(),
  imported: z.int(),
  tenths: z.int(),
  remaining: z.int().describe('How many of its flights are still in the logbook.'),
  undone: z.boolean(),
  createdAt: instantSchema,
});

export type ImportRow = z.output<typeof rowSchema>;
export type PreviewSource = z.output<typeof sourceSchema>;
export type ImportPreview = z.output<typeof importPreviewSchema>;
export type ImportResult = z.output<typeof importResultSchema>;
export type ImportBatch = z.output<typeof importBatchSchema>;
