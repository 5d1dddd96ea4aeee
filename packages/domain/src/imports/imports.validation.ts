import { z } from 'zod';

import { aircraftFieldsSchema } from '../aircraft/aircraft.validation';
import { flightFieldsSchema, MAX_FLIGHT_TAGS } from '../flight/flight.validation';
import { idSchema } from '../record/record.validation';
import { tagFieldsSchema } from '../tag/tag.validation';
import { typedText } from '../text/text.validation';
import { DATE_ORDERS } from './cells/date.reader';
import { IMPORT_LIMITS, IMPORT_TOO_LONG } from './imports.limits';
import { COLUMN_ROLE_NAMES } from './tables/columns.choices';
import { columnsProblem } from './tables/columns.service';

export const MAX_FILENAME_LENGTH = 255;

/** A flight between preview and confirmation. Its aircraft and tags go by name, as they may not exist yet. */
export const importFlightSchema = z.lazy(() =>
  flightFieldsSchema.omit({ aircraftId: true, tagIds: true, source: true }).extend({
    aircraft: aircraftFieldsSchema.shape.designation,
    simulator: z
      .boolean()
      .optional()
      .describe('Whether an aircraft that has to be created is a simulator.'),
    tags: z
      .array(tagFieldsSchema.shape.name)
      .max(MAX_FLIGHT_TAGS, `A flight can carry up to ${MAX_FLIGHT_TAGS} tags`)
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
  }),
);

export const importConfirmationSchema = z.lazy(() =>
  z.object({
    batchId: idSchema('batchId must be a UUID'),
    filename: typedText('The file name', MAX_FILENAME_LENGTH),
    flights: z.array(importFlightSchema).max(IMPORT_LIMITS.rows, IMPORT_TOO_LONG),
  }),
);

/** The pilot's word on what a table's columns hold. `duty` stands in where a row has none. */
export const columnMatchSchema = z.lazy(() =>
  z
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
    }),
);

/** The assumptions that the pilot has overruled. */
export const importChoicesSchema = z.lazy(() =>
  z.object({
    dateOrders: z.array(z.object({ source: z.string(), order: z.enum(DATE_ORDERS) })).default([]),
    aircraft: z.array(z.object({ designation: z.string(), simulator: z.boolean() })).default([]),
    columns: z.array(columnMatchSchema).max(IMPORT_LIMITS.files).default([]),
  }),
);

export type ImportFlight = z.output<typeof importFlightSchema>;
export type ImportConfirmation = z.output<typeof importConfirmationSchema>;
export type ColumnMatch = z.output<typeof columnMatchSchema>;
export type ImportChoices = z.output<typeof importChoicesSchema>;
