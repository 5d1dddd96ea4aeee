import { z } from 'zod';

import { daySchema } from '../../day/day.validation';
import { typedText } from '../../text/text.validation';
import { importFlightSchema, MAX_FILENAME_LENGTH } from '../imports.validation';
import { COMPARED_FIELDS, COMPARED_TIMES } from '../matching/differences.service';
import { importPreviewSchema } from '../replies.validation';

export const DIFFERENCE_KINDS = ['only_logbook', 'only_file', 'differs'] as const;
export type DifferenceKind = (typeof DIFFERENCE_KINDS)[number];

const MAX_REPORTED_DIFFERENCES = 1000;

const { date, aircraft, tailNumber, mission, dutyPosition, crewSeat, tenths, slices } =
  importFlightSchema.shape;
const briefFlightSchema = z.object({
  date,
  aircraft,
  tailNumber,
  mission,
  dutyPosition,
  crewSeat,
  tenths,
  slices,
});

const shownText = z.string().max(1000);

const differenceSchema = z.object({
  key: z.string().describe('The same in a later comparison, unless either side has changed.'),
  kind: z.enum(DIFFERENCE_KINDS),
  date: daySchema,
  logbook: z.array(briefFlightSchema.extend({ id: z.string() })),
  file: z.array(importFlightSchema),
  place: z.string().optional().describe('Where the file has it.'),
  fields: z
    .array(z.object({ field: z.enum(COMPARED_FIELDS), logbook: shownText, file: shownText }))
    .max(COMPARED_FIELDS.length),
});

const totalsSchema = z
  .array(
    z.object({
      category: z.enum(COMPARED_TIMES),
      logbook: z.int(),
      file: z.int().nullable().describe('Null for a kind of time that the file does not record.'),
    }),
  )
  .max(COMPARED_TIMES.length);

export const comparisonSchema = importPreviewSchema.omit({ balance: true, restore: true }).extend({
  from: daySchema,
  to: daySchema,
  agreeing: z.int().describe('How many of the logbook’s flights the file has just as they are.'),
  totals: totalsSchema,
  differences: z.array(differenceSchema),
  rows: importPreviewSchema.shape.rows.describe('Only the errors, which were not compared.'),
});

/** The differences on which the pilot holds to their logbook, for flight operations to look into. */
export const differencesReportSchema = z.object({
  filename: typedText('The file name', MAX_FILENAME_LENGTH),
  from: daySchema,
  to: daySchema,
  totals: totalsSchema,
  differences: z
    .array(
      differenceSchema
        .omit({ key: true })
        .extend({ logbook: z.array(briefFlightSchema), file: z.array(briefFlightSchema) }),
    )
    .max(
      MAX_REPORTED_DIFFERENCES,
      'The PDF can list up to 1,000 differences. Compare a shorter file.',
    ),
});

export type Difference = z.output<typeof differenceSchema>;
export type BriefFlight = z.output<typeof briefFlightSchema>;
export type Comparison = z.output<typeof comparisonSchema>;
export type DifferencesReport = z.output<typeof differencesReportSchema>;
