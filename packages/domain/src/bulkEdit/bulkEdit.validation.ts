import { z } from 'zod';

import { flightFieldsSchema } from '../flight/flight.validation';
import { typedHoursSchema } from '../hours/hours.validation';
import { idSchema } from '../record/record.validation';

const { dutyPosition, mission, aircraftId } = flightFieldsSchema.shape;

const civilTime = z.enum(['crossCountry', 'dual']);

/** One field, and its value as it was typed or chosen. */
export const bulkChangeSchema = z.discriminatedUnion('field', [
  z.discriminatedUnion('extent', [
    z.object({ field: civilTime, extent: z.enum(['whole', 'none']) }),
    z.object({
      field: civilTime,
      extent: z.literal('hours'),
      value: z.string().trim().min(1, 'Enter the hours').pipe(typedHoursSchema),
    }),
  ]),
  z.object({
    field: z.enum(['dayLandings', 'nightLandings']),
    value: z
      .string()
      .trim()
      .regex(/^\d{1,3}$/, 'Enter a number of landings')
      .transform(Number),
  }),
  z.object({ field: z.literal('dutyPosition'), value: dutyPosition }),
  z.object({ field: z.literal('mission'), value: mission.unwrap().min(1, 'Choose a mission') }),
  z.object({ field: z.literal('aircraftId'), value: aircraftId }),
  z.object({ field: z.enum(['addTag', 'removeTag']), value: idSchema('Choose a tag') }),
]);

export type BulkChange = z.output<typeof bulkChangeSchema>;
export type BulkField = BulkChange['field'];

/** `extent` says how much of each flight a civil time is. Other fields ignore it. */
export type BulkDraft = { field: BulkField; extent: 'whole' | 'hours' | 'none'; value: string };
