import { z } from 'zod';

import { aircraftFieldsSchema } from '../aircraft/aircraft.validation';
import { broughtForwardFieldsSchema } from '../broughtForward/broughtForward.validation';
import { flightFieldsSchema, MAX_FLIGHT_TAGS, MAX_NOTES_LENGTH } from '../flight/flight.validation';
import { checkAgainstHours, tagCountsSchema } from '../flight/flightDetail.validation';
import { idSchema } from '../record/record.validation';
import { tagFieldsSchema } from '../tag/tag.validation';
import { typedText } from '../text/text.validation';
import { restoreSchema } from './backup/backup.validation';
import { DATE_ORDERS } from './cells/date.reader';
import { IMPORT_LIMITS, IMPORT_TOO_LONG } from './imports.limits';
import { COLUMN_ROLE_NAMES } from './tables/columns.choices';
import { columnsProblem } from './tables/columns.service';

export const MAX_FILENAME_LENGTH = 255;
const MAX_CATCH_UP_ROWS = 2000;
const MAX_REPLACED_BATCHES = 50;

/** An aircraft by name, as it may not exist yet, with what it is if it has to be created. */
const namedAircraftSchema = z.object({
  aircraft: aircraftFieldsSchema.shape.designation,
  simulator: z
    .boolean()
    .optional()
    .describe('Whether an aircraft that has to be created is a simulator.'),
  aircraftFacts: aircraftFieldsSchema
    .pick({ civil: true, class: true, engine: true, engines: true })
    .extend({ simulates: aircraftFieldsSchema.shape.designation.nullable().default(null) })
    .optional()
    .describe('What the file says of an aircraft that has to be created, beyond its model.'),
});

/** A flight between preview and confirmation. Its tags go by name too. */
export const importFlightSchema = flightFieldsSchema
  .omit({ aircraftId: true, tagIds: true, source: true })
  .extend({
    ...namedAircraftSchema.shape,
    id: idSchema().optional().describe('Its id in the Rotorbook export that it came from.'),
    tags: z
      .array(tagFieldsSchema.shape.name)
      .max(MAX_FLIGHT_TAGS, `A flight can carry up to ${MAX_FLIGHT_TAGS} tags`)
      .default([]),
    tagCounts: z
      .array(
        tagCountsSchema
          .unwrap()
          .element.omit({ tagId: true })
          .extend({ tag: tagFieldsSchema.shape.name }),
      )
      .default([]),
    previewed: z
      .object({
        id: idSchema(),
        row: z.int().min(0).max(IMPORT_LIMITS.rows),
        revision: z.int().min(0),
        twins: z.int().min(0),
      })
      .optional()
      .describe(
        'The preview and row that it came from, and what that preview saw of the logbook. Without it, any saved match skips the flight.',
      ),
  })
  .superRefine(checkAgainstHours);

/** A catch-up row, as hours brought forward. */
export const importBroughtForwardSchema = namedAircraftSchema.extend({
  asOf: broughtForwardFieldsSchema.shape.asOf,
  tenths: broughtForwardFieldsSchema.shape.tenths,
  duties: broughtForwardFieldsSchema.shape.duties,
});

export const importConfirmationSchema = z.object({
  batchId: idSchema('batchId must be a UUID'),
  filename: typedText('The file name', MAX_FILENAME_LENGTH),
  flights: z.array(importFlightSchema).max(IMPORT_LIMITS.rows, IMPORT_TOO_LONG),
  broughtForward: z.array(importBroughtForwardSchema).max(MAX_CATCH_UP_ROWS).optional(),
  restore: restoreSchema.optional().describe('The preview’s `restore.records`.'),
  replaces: z
    .array(idSchema())
    .max(MAX_REPLACED_BATCHES)
    .optional()
    .describe('Batches that got no answer. Each is undone if it arrived, and ignored if it does.'),
});

/** The pilot's word on what a table's columns hold. `duty` stands in where a row has none. */
export const columnMatchSchema = z
  .object({
    headings: z.array(z.string()).max(IMPORT_LIMITS.columns),
    roles: z.array(z.enum(COLUMN_ROLE_NAMES).nullable()).max(IMPORT_LIMITS.columns),
    duty: typedText('Duty position', 30),
  })
  .superRefine((match, context) => {
    const message =
      match.roles.length === match.headings.length
        ? columnsProblem(match)
        : 'Give one role for each heading.';
    if (message) context.addIssue({ code: 'custom', path: ['roles'], message });
  });

/** One cell of a row. `slice` counts from 0, for the cells of which each slice has its own. */
export const rowCellSchema = z.object({
  role: z.enum(COLUMN_ROLE_NAMES),
  slice: z.int().min(0).optional(),
  text: z.string().max(MAX_NOTES_LENGTH),
});

/** The assumptions that the pilot has overruled. Of two choices about one thing, the later holds. */
export const importChoicesSchema = z.object({
  dateOrders: z.array(z.object({ source: z.string(), order: z.enum(DATE_ORDERS) })).default([]),
  aircraft: z
    .array(
      z.object({
        designation: z.string(),
        simulator: z.boolean().optional(),
        civil: z.boolean().nullish(),
        joinTo: z.string().optional(),
      }),
    )
    .default([]),
  columns: z.array(columnMatchSchema).max(IMPORT_LIMITS.files).default([]),
  corrections: z
    .array(z.object({ source: z.string(), entry: z.int(), cells: z.array(rowCellSchema) }))
    .default([]),
});

export type NamedAircraft = z.output<typeof namedAircraftSchema>;
export type ImportFlight = z.output<typeof importFlightSchema>;
export type ImportBroughtForward = z.output<typeof importBroughtForwardSchema>;
export type ImportConfirmation = z.output<typeof importConfirmationSchema>;
export type ColumnMatch = z.output<typeof columnMatchSchema>;
export type RowCell = z.output<typeof rowCellSchema>;
export type ImportChoices = z.output<typeof importChoicesSchema>;
