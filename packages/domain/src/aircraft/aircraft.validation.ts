import { z } from 'zod';

import { recordShape, type FieldMerges } from '../record/record.validation';
import { typedText } from '../text/text.validation';
import { aircraftKey, findAircraftNamed } from './aircraft.service';

export const aircraftFieldsSchema = z.object({
  designation: typedText('Model', 40).refine(
    (designation) => aircraftKey(designation) !== '',
    'Enter the model, such as UH-60M',
  ),
  archived: z.boolean().default(false),
  simulator: z.boolean().default(false),
});

export const aircraftSchema = aircraftFieldsSchema.extend(recordShape);

export type AircraftFields = z.output<typeof aircraftFieldsSchema>;
export type Aircraft = z.output<typeof aircraftSchema>;

/** An aircraft's fields, with a model that none of `others` has. */
export function aircraftFormSchema(others: readonly Aircraft[], hasFlownHours = false) {
  return aircraftFieldsSchema.superRefine(({ designation, simulator }, context) => {
    const refuse = (field: keyof AircraftFields, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const taken = findAircraftNamed(others, designation);
    if (taken)
      refuse(
        'designation',
        `You already have ${taken.designation}${taken.archived ? ', archived' : ''}`,
      );
    if (simulator && hasFlownHours) {
      refuse('simulator', 'Its flights have day or night hours, so it cannot be a simulator');
    }
  });
}

export const AIRCRAFT_MERGES: FieldMerges<AircraftFields> = {
  designation: 'alone',
  archived: 'alone',
  simulator: 'alone',
};
