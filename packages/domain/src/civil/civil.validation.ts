import { z } from 'zod';

import { typedText } from '../text/text.validation';
import { CIVIL_FIGURES, CIVIL_ROLES } from './civil.choices';

const MAX_DUTY_ROLES = 100;
const ADDITION_RANGE = 'A sortie addition is from 0 to 5 tenths of an hour';

/** Where the pilot departs from the usual duty table. */
export const dutyRolesSchema = z
  .array(
    z.object({
      duty: typedText('Duty position', 30).min(1, 'Choose a duty position'),
      role: z.enum(CIVIL_ROLES, 'A role is pic, instructor, sic or total'),
    }),
  )
  .max(MAX_DUTY_ROLES, `Up to ${MAX_DUTY_ROLES} duties can be given a role`)
  .default([]);

export const sortieAdditionSchema = z
  .int(ADDITION_RANGE)
  .min(0, ADDITION_RANGE)
  .max(5, ADDITION_RANGE)
  .default(0);

/** Finds the flights behind a figure, by the duty table that it was worked out with. */
export const civilFilterSchema = z.object({
  figure: z.enum(CIVIL_FIGURES),
  dutyRoles: dutyRolesSchema,
});

export type DutyRoles = z.output<typeof dutyRolesSchema>;
export type CivilFilter = z.output<typeof civilFilterSchema>;
